import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingKey } from '../../theme';

type Props = ViewProps & {
  gap?: SpacingKey;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space along the parent's main axis. */
  isFlexible?: boolean;
};

/** Lays out its children vertically. */
export function Stack({
  gap = 'sm',
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: Props): ReactElement {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...viewProps} />;
}

/** Lays out its children horizontally. */
export function Row({
  align = 'center',
  canWrap = false,
  style,
  ...stackProps
}: Props & { canWrap?: boolean }): ReactElement {
  return (
    <Stack align={align} style={[styles.row, canWrap && styles.wrapping, style]} {...stackProps} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
