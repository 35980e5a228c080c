import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { radius, SCREEN_GUTTER, shadows, spacing, useTheme } from '../../theme';
import { Glyph } from '../atoms/Glyph';
import { HeroTheme } from '../atoms/HeroTheme';

type Props = {
  children: ReactNode;
  /** One character, drawn faintly in the top right corner. */
  watermark?: string;
};

export function HeroCard({ children, watermark }: Props): ReactElement {
  const { colors } = useTheme();
  const { Gradient } = useServices().components;
  return (
    <HeroTheme>
      <View style={[styles.card, shadows.hero, { backgroundColor: colors.heroStart }]}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
          <Gradient
            colors={[colors.heroStart, colors.heroEnd]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
          />
          {watermark !== undefined && (
            <Glyph size="watermark" allowFontScaling={false} style={styles.watermark}>
              {watermark}
            </Glyph>
          )}
        </View>
        {children}
      </View>
    </HeroTheme>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, padding: SCREEN_GUTTER, gap: spacing.md },
  background: { borderRadius: radius.hero, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -spacing.xxxl, right: -spacing.lg, opacity: 0.06 },
});
