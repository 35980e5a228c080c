import type { StaticScreenProps } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Disclaimer } from '../../components/molecules/Disclaimer';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ListScreen } from '../../components/organisms/ListScreen';
import { findEventDates, listExcludedDates } from '../../features/almanac';
import { EventDateCard } from './components/results/EventDateCard';
import { ExcludedDayCard } from './components/results/ExcludedDayCard';
import { NoMatchState } from './components/results/NoMatchState';
import { ResultsCalendar } from './components/results/ResultsCalendar';
import { ResultsHero } from './components/results/ResultsHero';
import { ShareButton } from './components/results/ShareButton';
import { useResolvedDraft } from './hooks/useResolvedDraft';
import { createQuery, type SearchDraft } from './searchDraft';
import { toggleItem } from './toggleItem';

const SECTIONS = ['ranked', 'calendar', 'excluded'] as const;
type Section = (typeof SECTIONS)[number];

export function DateResultsScreen({ route }: StaticScreenProps<SearchDraft>): ReactElement {
  const { t } = useTranslation('almanac');
  const draft = useResolvedDraft(route.params);
  const eventDates = useMemo(() => findEventDates(createQuery(draft)), [draft]);
  const excludedDates = useMemo(() => listExcludedDates(createQuery(draft)), [draft]);
  const rankedDates = eventDates.map(eventDate => eventDate.date);
  const hasMatches = rankedDates.length > 0;
  const [section, setSection] = useState<Section>('ranked');
  const [selectedDate, setSelectedDate] = useState(rankedDates[0] ?? draft.range.startDate);
  const [shortlist, setShortlist] = useState<string[]>([]);
  const datesBySection = { ranked: rankedDates, calendar: [selectedDate], excluded: excludedDates };

  function renderDate(date: string): ReactElement {
    const rankIndex = rankedDates.indexOf(date);
    if (rankIndex === -1) {
      return <ExcludedDayCard draft={draft} date={date} />;
    }
    return (
      <EventDateCard
        draft={draft}
        eventDate={eventDates[rankIndex]}
        rank={rankIndex + 1}
        isShortlisted={shortlist.includes(date)}
        onToggleShortlist={() => setShortlist(toggleItem(shortlist, date))}
      />
    );
  }

  return (
    <ListScreen
      eyebrow={t(`event.${draft.eventType}`)}
      title={t('results.title')}
      data={datesBySection[section]}
      keyExtractor={date => date}
      renderItem={({ item }) => renderDate(item)}
      initialNumToRender={4}
      windowSize={7}
      ListEmptyComponent={
        section === 'ranked' ? (
          <NoMatchState draft={draft} />
        ) : (
          <EmptyState icon={CalendarCheck} message={t('results.noneExcluded')} />
        )
      }
      ListFooterComponent={Disclaimer}
      footer={
        hasMatches && <ShareButton draft={draft} eventDates={eventDates} shortlist={shortlist} />
      }
    >
      <ChipGroup
        role="tab"
        layout="scroll"
        label={t('results.title')}
        options={SECTIONS.map(value => ({ value, label: t(`results.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'ranked' && hasMatches && (
        <ResultsHero
          draft={draft}
          matchCount={rankedDates.length}
          dayCount={rankedDates.length + excludedDates.length}
        />
      )}
      {section === 'calendar' && (
        <ResultsCalendar draft={draft} selectedDate={selectedDate} onSelect={setSelectedDate} />
      )}
    </ListScreen>
  );
}
