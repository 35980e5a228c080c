import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Stack';
import {
  DAYS_PER_WEEK,
  getMonthRange,
  groupIntoWeeks,
  isInRange,
  listMonthDays,
  shiftDate,
  type AlmanacDay,
  type DateRange,
  type EventType,
} from '../../../../features/almanac';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useToday } from '../../../../hooks/useToday';
import { sizes, spacing } from '../../../../theme';
import type { ClashMark } from '../../hooks/useUserClash';
import { DayCell, MAX_CELL_FONT_SCALE } from './DayCell';
import { LegendItem } from './LegendItem';
import { SwipeArea } from './SwipeArea';

type Props = {
  /** The grid shows the month of this date. */
  selectedDate: string;
  /** Days outside it are disabled. */
  range: DateRange;
  highlight: { eventType: EventType; isSuitable: (day: AlmanacDay) => boolean } | null;
  clash: ClashMark | null;
  onSelect: (date: string) => void;
};

/** The card extends into the screen gutter rather than make a cell narrower than a touch target. */
const MIN_CARD_WIDTH = DAYS_PER_WEEK * sizes.touchTarget;

export function MonthGrid({
  selectedDate,
  range,
  highlight,
  clash,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { firstWeekday, formatDate } = useFormatters();
  const today = useToday();
  const monthStartDate = getMonthRange(selectedDate).startDate;
  // With stable day objects, a new selection renders only two cells.
  const days = useMemo(() => listMonthDays(monthStartDate), [monthStartDate]);
  const weeks = groupIntoWeeks(days, firstWeekday);
  // The second week of a month is always complete.
  const headerDays = weeks[1].filter(day => day !== null);
  const suitableDays = highlight ? days.filter(highlight.isSuitable) : [];
  const suitableLabel = highlight
    ? t('verdict.suitable', { event: t(`event.${highlight.eventType}`) })
    : undefined;

  return (
    <Card padding="none" gap="xxs" style={styles.card}>
      <View style={styles.grid}>
        <Row aria-hidden gap="none" style={styles.header}>
          {headerDays.map(day => (
            <AppText
              key={day.weekday}
              variant="captionStrong"
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={styles.column}
            >
              {formatDate(day.date, 'narrowWeekday')}
            </AppText>
          ))}
        </Row>
        <SwipeArea
          onSwipe={stepCount => onSelect(shiftDate(selectedDate, stepCount, 'month', range))}
        >
          {weeks.map((week, weekIndex) => (
            <Row key={weekIndex} gap="none">
              {week.map((day, columnIndex) => (
                <View key={columnIndex} style={styles.column}>
                  {day && (
                    <DayCell
                      day={day}
                      isSelected={day.date === selectedDate}
                      isToday={day.date === today}
                      isDisabled={!isInRange(day.date, range)}
                      suitableLabel={suitableDays.includes(day) ? suitableLabel : undefined}
                      clashLabel={
                        clash?.branches.includes(day.clashBranch) ? clash.label : undefined
                      }
                      onSelect={onSelect}
                    />
                  )}
                </View>
              ))}
            </Row>
          ))}
        </SwipeArea>
      </View>
      <Row gap="xxs" canWrap style={styles.legend}>
        {highlight && (
          <LegendItem
            kind="suitable"
            label={t('month.suitableCount', { dayCount: suitableDays.length })}
          />
        )}
        {clash && <LegendItem kind="clash" label={clash.label} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', minWidth: MIN_CARD_WIDTH },
  grid: { alignSelf: 'center', width: '96%', minWidth: MIN_CARD_WIDTH },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xxs },
  column: { flex: 1 },
  legend: { paddingLeft: spacing.md, paddingBottom: spacing.sm },
});
