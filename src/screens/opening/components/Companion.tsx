import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Stack } from '../../../components/atoms/Stack';
import { ScoreRing } from '../../../components/molecules/ScoreRing';
import { ZodiacArtwork } from '../../../components/molecules/ZodiacArtwork';
import {
  findDifferingLunarBranch,
  listCompanionKeys,
  type DailyFortune,
} from '../../../features/fortune';
import { getTermId } from '../../../features/glossary';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { FortuneSubject } from '../../../hooks/useFortuneSubject';
import { useServices } from '../../../hooks/useServices';
import { useTerms } from '../../../hooks/useTerms';
import { SpeechBubble } from './SpeechBubble';
import { useCompanionMotion } from './useCompanionMotion';

type Props = { subject: FortuneSubject; fortune: DailyFortune; ringSize: number };

const ARTWORK_TO_RING_RATIO = 0.62;

/** The animal of the year pillar. Each tap plays the next reaction and shows the next remark. */
export function Companion({ subject, fortune, ringSize }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const { getTermName } = useTerms();
  const { triggerHaptic } = useServices();
  const artworkSize = Math.round(ringSize * ARTWORK_TO_RING_RATIO);
  const { style, playReaction } = useCompanionMotion(artworkSize);
  const [tapCount, setTapCount] = useState(0);

  const remarkKeys = listCompanionKeys(fortune);
  const remark =
    tapCount === 0 ? null : t(`companion.${remarkKeys[(tapCount - 1) % remarkKeys.length]}`);
  useAnnouncement(remark);

  const [{ branch }] = subject.chart.pillars;
  const lunarBranch = findDifferingLunarBranch(subject.chart, subject.profile.birthDate);
  const introduction =
    lunarBranch === null
      ? t('opening.companionHint')
      : t('opening.lunarAnimal', { animal: getTermName(getTermId('branch', lunarBranch)) });

  function handlePress(): void {
    triggerHaptic('impact');
    playReaction(tapCount);
    setTapCount(tapCount + 1);
  }

  return (
    <Stack gap="none" align="center">
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={t('opening.companion', {
          animal: getTermName(getTermId('branch', branch)),
        })}
        onPress={handlePress}
      >
        <ScoreRing score={fortune.total} size={ringSize}>
          <Animated.View style={style}>
            <ZodiacArtwork branch={branch} size={artworkSize} />
          </Animated.View>
        </ScoreRing>
      </Pressable>
      <SpeechBubble text={remark ?? introduction} />
    </Stack>
  );
}
