import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/organisms/Screen';
import type { SolarMonth } from '../../features/calendar';
import { computeMonthlyFortune } from '../../features/fortune';
import { useFortuneSubject } from '../../hooks/useFortuneSubject';
import { useMonthFormatter } from '../../hooks/useMonthFormatter';
import { useTerms } from '../../hooks/useTerms';
import { PeriodDetail } from './components/PeriodDetail';

export type FortuneMonthParams = { month: SolarMonth };

export function FortuneMonthScreen({ route }: StaticScreenProps<FortuneMonthParams>): ReactElement {
  const { getTermName } = useTerms();
  const formatMonth = useMonthFormatter();
  const subject = useFortuneSubject();
  const { month } = route.params;
  return (
    <Screen eyebrow={getTermName('concept.monthly_pillar')} title={formatMonth(month)}>
      {subject && (
        <PeriodDetail fortune={computeMonthlyFortune(subject.chart, month, subject.loveStar)} />
      )}
    </Screen>
  );
}
