import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER, spacing, useTheme } from '../../theme';
import { Stack } from '../atoms/Stack';

type Props = {
  children: ReactNode;
  /** Content that stays below the scrolling area and above the keyboard. */
  footer?: ReactNode;
};

/** The background, safe areas and keyboard avoidance of a screen. */
export function ScreenFrame({ children, footer }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors.surface }]}
    >
      <View
        style={[
          styles.frame,
          { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
        ]}
      >
        {children}
        {footer ? (
          <Stack gap="xs" style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  footer: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.md },
});

/** Props for the ScrollView, FlatList or SectionList inside a ScreenFrame. */
export const SCREEN_SCROLL_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  showsVerticalScrollIndicator: false,
} satisfies ScrollViewProps;
