import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FortuneHero } from '../../../components/organisms/FortuneHero';
import { LuckyPair } from '../../../components/organisms/LuckyPair';
import { AREAS, computeDailyFortune, getTone } from '../../../features/fortune';
import type { FortuneSubject } from '../../../hooks/useFortuneSubject';
import { AdviceCard } from './AdviceCard';
import { AreaCard } from './AreaCard';
import { ExplanationCard } from './ExplanationCard';
import { TimingCard } from './TimingCard';

type Props = {
  subject: FortuneSubject;
  date: string;
  /** Starts with the factors of the total expanded. */
  isExplained?: boolean;
};

export function DayDetail({ subject, date, isExplained }: Props): ReactElement {
  const { t } = useTranslation('fortune');
  const fortune = computeDailyFortune(subject.chart, date, subject.loveStar);
  const { headline, passages } = fortune.textKeys;
  return (
    <>
      <FortuneHero
        fortune={fortune}
        title={t(`tones.${getTone(fortune.total)}`)}
        summary={t(`headlines.${headline}`)}
      />
      <ExplanationCard fortune={fortune} isInitiallyExpanded={isExplained} />
      <AdviceCard fortune={fortune} />
      {AREAS.map(area => (
        <AreaCard
          key={area}
          fortune={fortune}
          area={area}
          passage={t(`passages.${passages[area]}`)}
        />
      ))}
      <LuckyPair fortune={fortune} />
      <TimingCard fortune={fortune} />
    </>
  );
}
