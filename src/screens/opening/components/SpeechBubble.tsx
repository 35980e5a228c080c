import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { radius, spacing, useTheme } from '../../../theme';

type Props = { text: string };

/** The height of a two-line bubble. Reserving it prevents a layout shift when the text changes. */
const RESERVED_HEIGHT = 68;

export function SpeechBubble({ text }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.pointer, { borderBottomColor: colors.surfaceContainer }]} />
      <View style={[styles.bubble, { backgroundColor: colors.surfaceContainer }]}>
        <AppText variant="bodySmall" align="center">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: RESERVED_HEIGHT,
    maxWidth: '100%',
    alignItems: 'center',
    paddingTop: spacing.xxs,
  },
  pointer: { borderWidth: spacing.xs, borderTopWidth: 0, borderColor: 'transparent' },
  bubble: {
    maxWidth: '100%',
    borderRadius: radius.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
