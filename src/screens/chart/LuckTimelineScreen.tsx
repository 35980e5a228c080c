import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/atoms/AppText';
import { DeferredContent } from '../../components/atoms/DeferredContent';
import { Notice } from '../../components/molecules/Notice';
import { UnknownTimeNotice } from '../../components/organisms/chart/UnknownTimeNotice';
import { Screen } from '../../components/organisms/Screen';
import { splitDate } from '../../features/calendar';
import { findLuckCycle, listSolarYears } from '../../features/chart';
import type { Profile } from '../../features/records';
import { useChart } from '../../hooks/useChart';
import { useChartProfile } from '../../hooks/useChartProfile';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { PeriodPicker, type PeriodOption } from './components/PeriodPicker';
import { TransitCard } from './components/TransitCard';
import { YearTimeline } from './components/YearTimeline';

type Props = StaticScreenProps<{ profileId: string; cycleIndex?: number }>;

/** The index of the period from birth to the first cycle. */
const BEFORE_CYCLES_INDEX = -1;

export function LuckTimelineScreen({ route }: Props): ReactElement | null {
  const profile = useChartProfile(route.params.profileId);
  return profile ? <LuckTimeline profile={profile} initialIndex={route.params.cycleIndex} /> : null;
}

function LuckTimeline({
  profile,
  initialIndex,
}: {
  profile: Profile;
  initialIndex?: number;
}): ReactElement {
  const { t } = useTranslation('chart');
  const { formatDate } = useFormatters();
  const today = useToday();
  const chart = useChart(profile);
  const currentCycle = findLuckCycle(chart, today);
  const startedCycleCount = chart.luckCycles.filter(cycle => cycle.startDate <= today).length;
  const [selectedIndex, setSelectedIndex] = useState(
    initialIndex ?? BEFORE_CYCLES_INDEX + startedCycleCount,
  );

  const luckStartDate = chart.luckCycles[0].startDate;
  const selectedCycle =
    selectedIndex === BEFORE_CYCLES_INDEX ? null : chart.luckCycles[selectedIndex];
  const { startDate, endDate } = selectedCycle ?? {
    startDate: profile.birthDate,
    endDate: luckStartDate,
  };
  const options: PeriodOption[] = [
    {
      value: BEFORE_CYCLES_INDEX,
      label: t('luck.birth'),
      caption: String(splitDate(profile.birthDate).year),
      pillar: null,
      isCurrent: today < luckStartDate,
    },
    ...chart.luckCycles.map((cycle, cycleIndex) => ({
      value: cycleIndex,
      label: t('luck.age', { age: cycle.startAge }),
      caption: String(splitDate(cycle.startDate).year),
      pillar: cycle,
      isCurrent: cycle === currentCycle,
    })),
  ];

  return (
    <Screen eyebrow={t('title', { name: profile.name })} title={t('luck.title')}>
      <UnknownTimeNotice profile={profile} />
      <PeriodPicker
        title={t('luck.cycles')}
        options={options}
        value={selectedIndex}
        onChange={setSelectedIndex}
      />
      {selectedCycle ? (
        <TransitCard
          chart={chart}
          period={{ kind: 'luck_cycle', pillar: selectedCycle, startDate, endDate }}
        />
      ) : (
        <Notice tone="neutral" message={t('luck.beforeCycles')} />
      )}
      <DeferredContent>
        <YearTimeline
          key={startDate + endDate}
          chart={chart}
          solarYears={listSolarYears(startDate, endDate)}
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`luck.${chart.luckDirection}`, { date: formatDate(luckStartDate) })}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('luck.datesNote')}
        </AppText>
      </DeferredContent>
    </Screen>
  );
}
