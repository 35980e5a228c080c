import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServices } from '../../hooks/useServices';
import { darkColors, lightColors, SCREEN_GUTTER, spacing } from '../../theme';
import { HeroTheme } from '../atoms/HeroTheme';

type Props = {
  children: ReactNode;
  /** Content that stays below the scrolling area. With large text it scrolls, to leave children room. */
  footer: ReactNode;
};

const GRADIENT_COLORS = [lightColors.heroStart, lightColors.heroEnd, darkColors.heroEnd];

/** A full screen that is dark in both schemes and spaces its children evenly. */
export function HeroScreen({ children, footer }: Props): ReactElement {
  const { Gradient } = useServices().components;
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const footerView = <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>;
  return (
    <HeroTheme>
      <View style={styles.screen}>
        <StatusBar barStyle="light-content" />
        <Gradient colors={GRADIENT_COLORS} start={{ x: 0.3, y: 0 }} end={{ x: 0.7, y: 1 }} />
        <ScrollView style={{ marginTop: insets.top }} contentContainerStyle={styles.content}>
          {children}
          {hasLargeText && footerView}
        </ScrollView>
        {!hasLargeText && <View style={styles.pinned}>{footerView}</View>}
      </View>
    </HeroTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: lightColors.heroStart },
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.sm,
  },
  footer: { paddingVertical: spacing.sm },
  pinned: { paddingHorizontal: SCREEN_GUTTER },
});
