import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/molecules/Notice';
import type { AlmanacDay } from '../../../features/almanac';
import { useUserClash } from '../hooks/useUserClash';

type Props = { day: AlmanacDay };

/** Renders only on a day that clashes with the user. */
export function UserClashNotice({ day }: Props): ReactElement | null {
  const clash = useUserClash();
  return clash?.branches.includes(day.clashBranch) ? (
    <Notice tone="primary" icon={Zap} message={clash.label} />
  ) : null;
}
