import type { ColorRole } from '../../theme';

export type Tone = 'neutral' | 'gold' | 'primary' | 'error';

export const TONE_COLORS: Record<Tone, { background: ColorRole; foreground: ColorRole }> = {
  neutral: { background: 'surfaceContainer', foreground: 'onSurfaceVariant' },
  gold: { background: 'secondaryContainer', foreground: 'onSecondaryContainer' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
};
