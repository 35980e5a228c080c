import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Stack } from '../../components/atoms/Stack';
import { HeroScreen } from '../../components/organisms/HeroScreen';
import { LuckyPair } from '../../components/organisms/LuckyPair';
import { computeDailyFortune } from '../../features/fortune';
import { useFortuneSubject } from '../../hooks/useFortuneSubject';
import { useSafeAreaHeight } from '../../hooks/useSafeAreaHeight';
import { useToday } from '../../hooks/useToday';
import { AnimatedScore } from './components/AnimatedScore';
import { Companion } from './components/Companion';
import { Greeting } from './components/Greeting';
import { HideControl } from './components/HideControl';

type Props = { onContinue: () => void };

const MIN_TALL_HEIGHT = 720;
const RING_SIZE_LIMITS = { min: 112, max: 240 };
/** The height of everything but the ring, at the default font size. */
const RESERVED_HEIGHTS = { short: 460, tall: 600 };

export function OpeningScreen({ onContinue }: Props): ReactElement | null {
  const { t } = useTranslation('fortune');
  const safeHeight = useSafeAreaHeight();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const subject = useFortuneSubject();
  if (!subject) {
    return null;
  }

  const fortune = computeDailyFortune(subject.chart, today, subject.loveStar);
  const isTall = safeHeight >= MIN_TALL_HEIGHT * fontScale;
  const freeHeight = safeHeight - RESERVED_HEIGHTS[isTall ? 'tall' : 'short'] * fontScale;
  const ringSize = Math.min(RING_SIZE_LIMITS.max, Math.max(RING_SIZE_LIMITS.min, freeHeight));
  const footer = (
    <Stack gap={isTall ? 'md' : 'xs'}>
      <Button
        variant="gold"
        size={isTall ? 'large' : 'medium'}
        label={t('opening.continue')}
        onPress={onContinue}
      />
      <HideControl today={today} onHidden={onContinue} />
    </Stack>
  );
  return (
    <HeroScreen footer={footer}>
      <Greeting name={subject.profile.name} fortune={fortune} isLarge={isTall} />
      <Companion key={today} subject={subject} fortune={fortune} ringSize={ringSize} />
      <Stack gap="none" align="center">
        <AnimatedScore score={fortune.total} isLarge={isTall} />
        <AppText variant={isTall ? 'body' : 'bodySmall'} color="onSurfaceVariant" align="center">
          {t(`headlines.${fortune.textKeys.headline}`)}
        </AppText>
      </Stack>
      <LuckyPair fortune={fortune} />
    </HeroScreen>
  );
}
