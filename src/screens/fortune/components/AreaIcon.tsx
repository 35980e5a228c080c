import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Coins from 'lucide-react-native/icons/coins';
import Heart from 'lucide-react-native/icons/heart';
import Leaf from 'lucide-react-native/icons/leaf';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/atoms/Icon';
import type { Area } from '../../../features/fortune';
import type { ColorRole } from '../../../theme';

type Props = { area: Area; size?: 'smallIcon' | 'icon' };

const AREA_ICONS: Record<Area, LucideIcon> = {
  love: Heart,
  career: Briefcase,
  wealth: Coins,
  health: Leaf,
  social: Users,
};

export const AREA_COLORS: Record<Area, ColorRole> = {
  love: 'fire',
  career: 'water',
  wealth: 'secondary',
  health: 'wood',
  social: 'metal',
};

export function AreaIcon({ area, size }: Props): ReactElement {
  return <Icon icon={AREA_ICONS[area]} color={AREA_COLORS[area]} size={size} />;
}
