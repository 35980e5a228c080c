/** One row of src/data/calendar.json, which scripts/tables/generateCalendar.ts writes. */
export type CalendarYear = {
  /** Day number of the lunar New Year. */
  newYearDayNumber: number;
  /** The month that a leap month follows, or 0 without one. */
  leapMonth: number;
  /** Lengths of the 12 or 13 lunar months, in order. */
  monthDayCounts: number[];
  /** Day numbers of the 24 solar terms in UTC+8, from 小寒. */
  termDayNumbers: number[];
};

export type CalendarTable = { firstYear: number; years: CalendarYear[] };

export function getCalendarYear(year: number): CalendarYear {
  const { firstYear, years }: CalendarTable = require('../../data/calendar.json');
  const calendarYear: CalendarYear | undefined = years[year - firstYear];
  if (!calendarYear) {
    const lastYear = firstYear + years.length - 1;
    throw new RangeError(`year must be between ${firstYear} and ${lastYear}, received ${year}`);
  }
  return calendarYear;
}
