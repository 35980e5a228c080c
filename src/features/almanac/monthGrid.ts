import { wrapIndex } from '../cycle';
import { listAlmanacDays, type AlmanacDay } from './almanacDays';
import { getMonthRange } from './dateRanges';

export const DAYS_PER_WEEK = 7;

/** Returns the days of the Gregorian month that contains date. */
export function listMonthDays(date: string): AlmanacDay[] {
  const { startDate, endDate } = getMonthRange(date);
  return listAlmanacDays(startDate, endDate);
}

/** Arranges consecutive days in rows of seven from firstWeekday (0 = Sunday), padded with null. */
export function groupIntoWeeks(days: AlmanacDay[], firstWeekday: number): (AlmanacDay | null)[][] {
  const paddingCount = wrapIndex(days[0].weekday - firstWeekday, DAYS_PER_WEEK);
  const weekCount = Math.ceil((paddingCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, columnIndex) => days[weekIndex * DAYS_PER_WEEK + columnIndex - paddingCount] ?? null,
    ),
  );
}
