import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { radius, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';

type Props = { icon: LucideIcon; size?: 'medium' | 'large' };

const DIAMETERS = { medium: 40, large: 64 };

/** An icon in a tinted circle. */
export function IconBadge({ icon, size = 'medium' }: Props): ReactElement {
  const { colors } = useTheme();
  const diameter = DIAMETERS[size];
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: diameter,
        height: diameter,
        borderRadius: radius.pill,
        backgroundColor: colors.primaryContainer,
      }}
    >
      <Icon icon={icon} color="primary" size={size === 'large' ? 'largeIcon' : 'icon'} />
    </Stack>
  );
}
