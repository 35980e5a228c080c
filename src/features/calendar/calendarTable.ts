import { MAX_YEAR, MIN_YEAR } from './dates';

/** One row of src/data/calendar.json, which scripts/tables/generateCalendar.ts writes. */
export type CalendarYear = {
  /** Day number of the lunar New Year. */
  newYearDayNumber: number;
  /** The month that a leap month follows, or 0 without one. */
  leapMonth: number;
  /** Lengths of the 12 or 13 lunar months, in order. */
  monthDayCounts: number[];
  /** Instants of the 24 solar terms in Unix seconds, from 小寒. */
  termUnixSeconds: number[];
};

// January 1900 belongs to the lunar year 1899, and the lunar year 2100 ends in 2101.
export const FIRST_TABLE_YEAR = MIN_YEAR - 1;
export const LAST_TABLE_YEAR = MAX_YEAR + 1;

export function findCalendarYear(year: number): CalendarYear | undefined {
  const calendarYears: CalendarYear[] = require('../../data/calendar.json');
  return calendarYears[year - FIRST_TABLE_YEAR];
}

export function getCalendarYear(year: number): CalendarYear {
  const calendarYear = findCalendarYear(year);
  if (!calendarYear) {
    throw new RangeError(
      `year must be between ${FIRST_TABLE_YEAR} and ${LAST_TABLE_YEAR}, received ${year}`,
    );
  }
  return calendarYear;
}
