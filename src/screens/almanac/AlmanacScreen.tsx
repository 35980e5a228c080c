import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { Chip } from '../../components/atoms/Chip';
import { DeferredContent } from '../../components/atoms/DeferredContent';
import { Row } from '../../components/atoms/Stack';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Disclaimer } from '../../components/molecules/Disclaimer';
import { Screen } from '../../components/organisms/Screen';
import {
  ALMANAC_RANGE,
  clampDate,
  EVENT_TYPES,
  getAlmanacDay,
  isFavoredDay,
  type EventType,
} from '../../features/almanac';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { DateStepper } from './components/DateStepper';
import { DaySummary } from './components/month/DaySummary';
import { MonthGrid } from './components/month/MonthGrid';
import { ObservanceList } from './components/month/ObservanceList';
import { useAlmanacText } from './hooks/useAlmanacText';
import { useUserClash } from './hooks/useUserClash';

/** On a narrower screen, "September 2027" wraps beside the month buttons. */
const MIN_LONG_TITLE_WIDTH = 390;

export function AlmanacScreen(): ReactElement {
  const { t } = useTranslation('almanac');
  const { navigate } = useNavigation();
  const { DatePicker } = useServices().components;
  const { formatDate } = useFormatters();
  const { formatLunarYear } = useAlmanacText();
  const { width, fontScale } = useWindowDimensions();
  const userClash = useUserClash();
  const today = useToday();
  // While pickedDate is null, the selection follows the local date.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [eventType, setEventType] = useState<EventType | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = clampDate(pickedDate ?? today, ALMANAC_RANGE);
  const selectedDay = getAlmanacDay(date);

  return (
    <Screen
      eyebrow={formatLunarYear(selectedDay.lunarDate)}
      title={formatDate(
        date,
        width / fontScale < MIN_LONG_TITLE_WIDTH ? 'shortMonthYear' : 'monthYear',
      )}
      actions={
        <DateStepper unit="month" date={date} range={ALMANAC_RANGE} onChange={setPickedDate} />
      }
    >
      <ChipGroup<EventType | 'all'>
        layout="scroll"
        label={t('search.event')}
        options={[
          { value: 'all', label: t('month.allDays') },
          ...EVENT_TYPES.map(value => ({ value, label: t(`event.${value}`) })),
        ]}
        value={eventType ?? 'all'}
        onChange={value => setEventType(value === 'all' ? null : value)}
      />
      <MonthGrid
        selectedDate={date}
        range={ALMANAC_RANGE}
        highlight={eventType && { eventType, isSuitable: day => isFavoredDay(day, eventType) }}
        clash={userClash}
        onSelect={setPickedDate}
      />
      <Row gap="xs" canWrap>
        <Chip label={t('month.today')} onPress={() => setPickedDate(null)} />
        <Chip
          label={t('month.goToDate')}
          icon={CalendarDays}
          onPress={() => setIsPickerOpen(true)}
        />
        <Button
          size="medium"
          icon={CalendarSearch}
          label={t('search.title')}
          onPress={() => navigate('DateSearch', eventType ? { eventType } : undefined)}
          style={styles.searchButton}
        />
      </Row>
      <DaySummary day={selectedDay} eventType={eventType} />
      <DeferredContent>
        <ObservanceList date={date} />
        <Disclaimer />
      </DeferredContent>
      <DatePicker
        isOpen={isPickerOpen}
        date={date}
        minimumDate={ALMANAC_RANGE.startDate}
        maximumDate={ALMANAC_RANGE.endDate}
        onClose={() => setIsPickerOpen(false)}
        onSelect={setPickedDate}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ searchButton: { flexGrow: 1 } });
