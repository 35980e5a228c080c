import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { getCalendarDay, listSolarMonths, parseDayNumber } from '../../../features/calendar';
import { analyzeTransit, type Chart } from '../../../features/chart';
import { useToday } from '../../../hooks/useToday';
import { createMonthPeriod, createYearPeriod } from '../transitPeriods';
import { TransitSummary } from './TransitSummary';

type Props = { chart: Chart; onOpenTimeline: () => void };

/** The current annual and monthly pillars, read against the chart. */
export function InfluencesCard({ chart, onOpenTimeline }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { solarYear, monthIndex } = getCalendarDay(parseDayNumber(useToday()));
  const months = useMemo(() => listSolarMonths(solarYear), [solarYear]);
  return (
    <Card>
      <SectionTitle title={t('luck.influences')} />
      {[createYearPeriod(months), createMonthPeriod(months[monthIndex])].map(period => (
        <TransitSummary
          key={period.kind}
          period={period}
          transit={analyzeTransit(chart, period.pillar)}
        />
      ))}
      <Button variant="secondary" size="medium" label={t('luck.open')} onPress={onOpenTimeline} />
    </Card>
  );
}
