import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/organisms/Screen';
import { computeYearlyFortune } from '../../features/fortune';
import { useFortuneSubject } from '../../hooks/useFortuneSubject';
import { useTerms } from '../../hooks/useTerms';
import { PeriodDetail } from './components/PeriodDetail';

export type FortuneYearParams = { solarYear: number };

export function FortuneYearScreen({ route }: StaticScreenProps<FortuneYearParams>): ReactElement {
  const { getTermName } = useTerms();
  const subject = useFortuneSubject();
  const { solarYear } = route.params;
  return (
    <Screen eyebrow={getTermName('concept.annual_pillar')} title={String(solarYear)}>
      {subject && (
        <PeriodDetail fortune={computeYearlyFortune(subject.chart, solarYear, subject.loveStar)} />
      )}
    </Screen>
  );
}
