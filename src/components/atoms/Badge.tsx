import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { TONE_COLORS, type Tone } from './tones';

type Props = { label: string; tone?: Tone };

/** A status label that is not interactive. */
export function Badge({ label, tone = 'neutral' }: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
  },
});
