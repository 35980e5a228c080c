import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { SectionTitle } from '../../components/molecules/SectionTitle';
import { Screen } from '../../components/organisms/Screen';
import {
  ALMANAC_RANGE,
  clampDate,
  createSearchRange,
  EVENT_TYPES,
  findEventDates,
  type EventType,
} from '../../features/almanac';
import { useToday } from '../../hooks/useToday';
import { FiltersCard } from './components/search/FiltersCard';
import { ParticipantsCard } from './components/search/ParticipantsCard';
import { RangeCard } from './components/search/RangeCard';
import { useResolvedDraft } from './hooks/useResolvedDraft';
import { createQuery, type SearchDraft } from './searchDraft';

export type DateSearchParams = { eventType: EventType } | undefined;

const DEFAULT_MONTH_COUNT = 12;

export function DateSearchScreen({ route }: StaticScreenProps<DateSearchParams>): ReactElement {
  const { t } = useTranslation(['almanac', 'common']);
  const { navigate } = useNavigation();
  const today = useToday();
  const [enteredDraft, setEnteredDraft] = useState<SearchDraft>(() => ({
    eventType: route.params?.eventType ?? 'wedding',
    range: createSearchRange(clampDate(today, ALMANAC_RANGE), DEFAULT_MONTH_COUNT),
    participants: [],
    filters: [],
  }));
  const draft = useResolvedDraft(enteredDraft);
  const matchCount = useMemo(() => findEventDates(createQuery(draft)).length, [draft]);

  function updateDraft(changes: Partial<SearchDraft>): void {
    setEnteredDraft(current => ({ ...current, ...changes }));
  }

  return (
    <Screen
      eyebrow={t('common:tabs.almanac')}
      title={t('search.title')}
      footer={
        <Button
          label={
            matchCount > 0 ? t('search.submit', { count: matchCount }) : t('search.submitEmpty')
          }
          onPress={() => navigate('DateResults', draft)}
        />
      }
    >
      <AppText color="onSurfaceVariant">{t('search.subtitle')}</AppText>
      <Card>
        <SectionTitle title={t('search.event')} />
        <ChipGroup
          label={t('search.event')}
          options={EVENT_TYPES.map(value => ({ value, label: t(`event.${value}`) }))}
          value={draft.eventType}
          onChange={eventType => updateDraft({ eventType })}
        />
      </Card>
      <ParticipantsCard
        participants={draft.participants}
        onChange={participants => updateDraft({ participants })}
      />
      <RangeCard range={draft.range} onChange={range => updateDraft({ range })} />
      <FiltersCard filters={draft.filters} onChange={filters => updateDraft({ filters })} />
    </Screen>
  );
}
