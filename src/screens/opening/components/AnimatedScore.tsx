import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../../components/atoms/AppText';
import { motion } from '../../../theme';

type Props = { score: number; isLarge: boolean };

/** Counts up to score. A screen reader receives only the final value. */
export function AnimatedScore({ score, isLarge }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const [displayedScore, setDisplayedScore] = useState(0);
  const animatedScore = useSharedValue(0);
  useEffect(() => {
    animatedScore.set(withTiming(score, motion.hero));
  }, [animatedScore, score]);
  useAnimatedReaction(
    () => Math.round(animatedScore.get()),
    roundedScore => scheduleOnRN(setDisplayedScore, roundedScore),
  );
  return (
    <AppText
      aria-label={t('scoreLabel', { name: t('areas.total'), score })}
      variant={isLarge ? 'display' : 'title'}
      color="secondary"
    >
      {displayedScore}
    </AppText>
  );
}
