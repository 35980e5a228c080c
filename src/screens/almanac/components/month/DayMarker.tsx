import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { useTheme, type ColorRole } from '../../../../theme';

export type MarkerKind = 'suitable' | 'clash';

type Props = { kind: MarkerKind; color: ColorRole };

export const MARKER_SIZE = 10;

/** The mark of a suitable or a clashing day. Its shape carries the meaning without colour. */
export function DayMarker({ kind, color }: Props): ReactElement {
  const markerColor = useTheme().colors[color];
  return kind === 'suitable' ? (
    <Check size={MARKER_SIZE} color={markerColor} strokeWidth={4} />
  ) : (
    <Zap size={MARKER_SIZE} color={markerColor} fill={markerColor} />
  );
}
