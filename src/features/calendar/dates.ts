import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { wrapIndex } from '../cycle';

dayjs.extend(utc);

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const EPOCH_WEEKDAY = 4;

/** month is 1-12. */
type DateParts = { year: number; month: number; day: number };

/** YYYY-MM-DD and HH:mm. */
export type ClockReading = { date: string; time: string };

export function splitDate(date: string): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function joinDate({ year, month, day }: DateParts): string {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** month is 1-12. */
export function getDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month) - Date.UTC(year, month - 1)) / MS_PER_DAY;
}

/** Returns whether date is a YYYY-MM-DD string that exists in the Gregorian calendar. */
export function isValidDate(date: string): boolean {
  if (!DATE_PATTERN.test(date)) {
    return false;
  }
  const { year, month, day } = splitDate(date);
  return month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth(year, month);
}

/** Returns the day number of a YYYY-MM-DD date: the count of days since 1970-01-01. */
export function parseDayNumber(date: string, parameterName: string = 'date'): number {
  if (!isValidDate(date)) {
    throw new RangeError(`${parameterName} must be an existing YYYY-MM-DD date, received ${date}`);
  }
  return Date.parse(date) / MS_PER_DAY;
}

/** Returns the day number of a date in the years that the bundled tables cover. */
export function parseSupportedDate(date: string, parameterName: string): number {
  const dayNumber = parseDayNumber(date, parameterName);
  const { year } = splitDate(date);
  if (year < MIN_YEAR || year > MAX_YEAR) {
    throw new RangeError(
      `${parameterName} must be in the years ${MIN_YEAR}-${MAX_YEAR}, received ${date}`,
    );
  }
  return dayNumber;
}

export function formatDayNumber(dayNumber: number): string {
  return formatDateTime(dayNumber * MS_PER_DAY).slice(0, 10);
}

/** Returns the minutes since midnight of an HH:mm time. */
export function parseMinuteOfDay(time: string, parameterName: string = 'time'): number {
  if (!TIME_PATTERN.test(time)) {
    throw new RangeError(
      `${parameterName} must be HH:mm between 00:00 and 23:59, received ${time}`,
    );
  }
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns the YYYY-MM-DDTHH:mm:ss that a clock at utcOffsetMin shows at instantMs. */
export function formatDateTime(instantMs: number, utcOffsetMin: number = 0): string {
  return new Date(instantMs + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(0, 19);
}

/** Returns the date and the time, truncated to the minute, of a clock at utcOffsetMin. */
export function getClockReading(instantMs: number, utcOffsetMin: number = 0): ClockReading {
  const dateTime = formatDateTime(instantMs, utcOffsetMin);
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(dayNumber: number): number {
  return wrapIndex(dayNumber + EPOCH_WEEKDAY, 7);
}

export function addDays(date: string, dayCount: number): string {
  return formatDayNumber(parseDayNumber(date) + dayCount);
}

/** Clamps to the last day of a shorter month: 2027-01-31 plus 1 is 2027-02-28. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

/** Returns the completed years from startDate to endDate, such as a person's age. */
export function countWholeYears(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'year');
}
