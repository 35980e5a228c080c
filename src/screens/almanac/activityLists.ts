import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';

import type { ColorRole } from '../../theme';

export const LIST_KINDS = ['dos', 'avoids'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const LIST_ICONS: Record<ListKind, { icon: LucideIcon; color: ColorRole }> = {
  dos: { icon: CircleCheck, color: 'wood' },
  avoids: { icon: CircleX, color: 'fire' },
};
