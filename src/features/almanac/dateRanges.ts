import {
  addDays,
  addMonths,
  getDaysInMonth,
  joinDate,
  parseDayNumber,
  splitDate,
} from '../calendar';

/** Both dates are inclusive. */
export type DateRange = { startDate: string; endDate: string };
export type DateUnit = 'day' | 'month';

/** The dates that the almanac's screens offer. */
export const ALMANAC_RANGE: DateRange = { startDate: '1901-01-01', endDate: '2099-12-31' };
export const MAX_SEARCH_MONTH_COUNT = 36;

export function clampDate(date: string, { startDate, endDate }: DateRange): string {
  if (date < startDate) {
    return startDate;
  }
  return date > endDate ? endDate : date;
}

export function isInRange(date: string, range: DateRange): boolean {
  return clampDate(date, range) === date;
}

/** Returns the Gregorian month that contains date. */
export function getMonthRange(date: string): DateRange {
  const { year, month } = splitDate(date);
  return {
    startDate: joinDate({ year, month, day: 1 }),
    endDate: joinDate({ year, month, day: getDaysInMonth(year, month) }),
  };
}

/** Returns date unchanged when no part of the target day or month is within range. */
export function shiftDate(
  date: string,
  stepCount: number,
  unit: DateUnit,
  range: DateRange,
): string {
  if (unit === 'day') {
    return clampDate(addDays(date, stepCount), range);
  }
  const targetDate = clampDate(addMonths(date, stepCount), range);
  return isInRange(targetDate, getMonthRange(date)) ? date : targetDate;
}

/** 9 months from 2027-01-08 end on 2027-10-07. The result ends within ALMANAC_RANGE. */
export function createSearchRange(startDate: string, monthCount: number): DateRange {
  const endDate = addDays(addMonths(startDate, monthCount), -1);
  return { startDate, endDate: clampDate(endDate, ALMANAC_RANGE) };
}

/** Keeps the end date where it remains valid. Otherwise the range moves and keeps its length. */
export function moveRangeStart(range: DateRange, startDate: string): DateRange {
  const longestRange = createSearchRange(startDate, MAX_SEARCH_MONTH_COUNT);
  if (isInRange(range.endDate, longestRange)) {
    return { startDate, endDate: range.endDate };
  }
  const dayOffset = parseDayNumber(startDate) - parseDayNumber(range.startDate);
  return { startDate, endDate: clampDate(addDays(range.endDate, dayOffset), longestRange) };
}
