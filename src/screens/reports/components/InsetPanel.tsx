import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../../theme';

type Props = { children: ReactNode };

/** A panel in the page colour inside a card. */
export function InsetPanel({ children }: Props): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.panel, { backgroundColor: colors.surface }]}>{children}</View>;
}

const styles = StyleSheet.create({ panel: { padding: spacing.sm, borderRadius: spacing.md } });
