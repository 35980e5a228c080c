import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/atoms/AppText';
import { Disclaimer } from '../../components/molecules/Disclaimer';
import { Screen } from '../../components/organisms/Screen';
import { ALMANAC_RANGE, getAlmanacDay } from '../../features/almanac';
import { useFormatters } from '../../hooks/useFormatters';
import { LIST_KINDS } from './activityLists';
import { DateStepper } from './components/DateStepper';
import { ActivityCard } from './components/day/ActivityCard';
import { ClashCard } from './components/day/ClashCard';
import { DayHero } from './components/day/DayHero';
import { HoursCard } from './components/day/HoursCard';
import { ScoreRow } from './components/day/ScoreRow';
import { SymbolsCard } from './components/day/SymbolsCard';
import { TermsCard } from './components/day/TermsCard';
import { useAlmanacText } from './hooks/useAlmanacText';

export type AlmanacDayParams = { date: string };

export function AlmanacDayScreen({ route }: StaticScreenProps<AlmanacDayParams>): ReactElement {
  const { t } = useTranslation('almanac');
  const { formatDate } = useFormatters();
  const { formatLunarYear } = useAlmanacText();
  const [date, setDate] = useState(route.params.date);
  const day = getAlmanacDay(date);

  return (
    <Screen
      eyebrow={`${formatDate(date, 'longWeekday')} · ${formatLunarYear(day.lunarDate)}`}
      title={formatDate(date)}
      actions={<DateStepper unit="day" date={date} range={ALMANAC_RANGE} onChange={setDate} />}
    >
      <DayHero day={day} />
      <ScoreRow date={date} />
      {LIST_KINDS.map(kind => (
        <ActivityCard key={kind} kind={kind} activities={day[kind]} />
      ))}
      <ClashCard day={day} />
      <TermsCard day={day} />
      <HoursCard dayBranch={day.dayPillar.branch} />
      <SymbolsCard symbols={day.symbols} />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('day.calendarNote')}
      </AppText>
      <Disclaimer />
    </Screen>
  );
}
