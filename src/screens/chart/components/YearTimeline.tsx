import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCalendarDay, listSolarMonths, parseDayNumber } from '../../../features/calendar';
import type { Chart } from '../../../features/chart';
import { getYearPillar, type Pillar } from '../../../features/cycle';
import { getTermId } from '../../../features/glossary';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTerms } from '../../../hooks/useTerms';
import { useToday } from '../../../hooks/useToday';
import { createMonthPeriod, createYearPeriod } from '../transitPeriods';
import { PeriodPicker, type PeriodOption } from './PeriodPicker';
import { TransitCard } from './TransitCard';

type Props = { chart: Chart; solarYears: number[] };

/** The years of one luck cycle and the months of the selected year. It opens on today if it can. */
export function YearTimeline({ chart, solarYears }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { formatDate } = useFormatters();
  const { getTermName } = useTerms();
  const today = getCalendarDay(parseDayNumber(useToday()));
  const includesToday = solarYears.includes(today.solarYear);
  const [selectedYear, setSelectedYear] = useState(includesToday ? today.solarYear : solarYears[0]);
  const [selectedMonthIndex, setSelectedMonthIndex] = useState(
    includesToday ? today.monthIndex : 0,
  );
  const months = useMemo(() => listSolarMonths(selectedYear), [selectedYear]);

  function describePillar(pillar: Pillar): Pick<PeriodOption, 'pillar' | 'caption'> {
    return { pillar, caption: getTermName(getTermId('branch', pillar.branch)) };
  }

  const yearOptions = solarYears.map(solarYear => ({
    ...describePillar(getYearPillar(solarYear)),
    value: solarYear,
    label: String(solarYear),
    isCurrent: solarYear === today.solarYear,
  }));
  const monthOptions = months.map(({ pillar, monthIndex, startDate }) => ({
    ...describePillar(pillar),
    value: monthIndex,
    label: formatDate(startDate, 'dayMonth'),
    isCurrent: selectedYear === today.solarYear && monthIndex === today.monthIndex,
  }));

  return (
    <>
      <PeriodPicker
        title={t('luck.years')}
        options={yearOptions}
        value={selectedYear}
        onChange={setSelectedYear}
      />
      <TransitCard chart={chart} period={createYearPeriod(months)} />
      <PeriodPicker
        title={t('luck.months')}
        options={monthOptions}
        value={selectedMonthIndex}
        onChange={setSelectedMonthIndex}
      />
      <TransitCard chart={chart} period={createMonthPeriod(months[selectedMonthIndex])} />
    </>
  );
}
