import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTone, type Tone } from '../../features/fortune';
import { radius, sizes, spacing, useTheme, type ColorRole } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Stack } from '../atoms/Stack';

type Props = { score: number };

const BADGE_COLORS: Record<Tone, { fill: ColorRole; border: ColorRole; text: ColorRole }> = {
  high: { fill: 'secondaryContainer', border: 'secondaryContainer', text: 'onSecondaryContainer' },
  steady: { fill: 'surfaceContainerHighest', border: 'surfaceContainerHighest', text: 'onSurface' },
  low: { fill: 'surfaceBright', border: 'outlineVariant', text: 'onSurfaceVariant' },
};

/** A fortune score in a circle. A low score is outlined and never red, so that it does not alarm. */
export function ScoreBadge({ score }: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, border, text } = BADGE_COLORS[getTone(score)];
  return (
    <Stack
      align="center"
      justify="center"
      style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <AppText variant="bodyStrong" color={text}>
        {score}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
