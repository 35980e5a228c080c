import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { HeroTheme } from '../../components/atoms/HeroTheme';
import { Stack } from '../../components/atoms/Stack';
import { LuckyPair } from '../../components/organisms/LuckyPair';
import { computeDailyFortune } from '../../features/fortune';
import { useFortuneSubject } from '../../hooks/useFortuneSubject';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { darkColors, lightColors, SCREEN_GUTTER, spacing } from '../../theme';
import { AnimatedScore } from './components/AnimatedScore';
import { Companion } from './components/Companion';
import { Greeting } from './components/Greeting';
import { HideControl } from './components/HideControl';

type Props = { onContinue: () => void };

const GRADIENT_COLORS = [lightColors.heroStart, lightColors.heroEnd, darkColors.heroEnd];
const MIN_TALL_HEIGHT = 720;
const RING_SIZE_LIMITS = { min: 112, max: 240 };
/** The height of everything but the ring, at the default font size. */
const RESERVED_HEIGHTS = { short: 460, tall: 600 };

export function OpeningScreen({ onContinue }: Props): ReactElement | null {
  const { t } = useTranslation('fortune');
  const { Gradient } = useServices().components;
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const today = useToday();
  const subject = useFortuneSubject();
  if (!subject) {
    return null;
  }

  const fortune = computeDailyFortune(subject.chart, today, subject.loveStar);
  const isTall = safeHeight >= MIN_TALL_HEIGHT;
  const freeHeight = safeHeight - (isTall ? RESERVED_HEIGHTS.tall : RESERVED_HEIGHTS.short);
  const ringSize = Math.min(RING_SIZE_LIMITS.max, Math.max(RING_SIZE_LIMITS.min, freeHeight));
  return (
    <HeroTheme>
      <View style={styles.screen}>
        <StatusBar barStyle="light-content" />
        <Gradient colors={GRADIENT_COLORS} start={{ x: 0.3, y: 0 }} end={{ x: 0.7, y: 1 }} />
        <ScrollView style={{ marginTop: insets.top }} contentContainerStyle={styles.content}>
          <Greeting name={subject.profile.name} fortune={fortune} isLarge={isTall} />
          <Companion key={today} subject={subject} fortune={fortune} ringSize={ringSize} />
          <Stack gap="none" align="center">
            <AnimatedScore score={fortune.total} isLarge={isTall} />
            <AppText
              variant={isTall ? 'body' : 'bodySmall'}
              color="onSurfaceVariant"
              align="center"
            >
              {t(`headlines.${fortune.textKeys.headline}`)}
            </AppText>
          </Stack>
          <LuckyPair fortune={fortune} />
        </ScrollView>
        <Stack gap={isTall ? 'md' : 'xs'} style={[styles.footer, { marginBottom: insets.bottom }]}>
          <Button
            variant="gold"
            size={isTall ? 'large' : 'medium'}
            label={t('opening.continue')}
            onPress={onContinue}
          />
          <HideControl today={today} onHidden={onContinue} />
        </Stack>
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
  footer: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.sm },
});
