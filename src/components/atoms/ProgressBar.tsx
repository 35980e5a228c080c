import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type ColorRole } from '../../theme';

type Props = { value: number; maxValue: number; label: string; color?: ColorRole };

export function ProgressBar({ value, maxValue, label, color = 'primary' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={Math.round(value)}
      style={[styles.bar, { backgroundColor: colors.surfaceContainerHighest }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${(100 * value) / maxValue}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.xs, borderRadius: radius.pill } });
