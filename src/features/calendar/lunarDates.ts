import { getCalendarYear } from './calendarTable';
import { formatDayNumber, MS_PER_DAY } from './dates';

export type LunarDate = { year: number; month: number; day: number; isLeapMonth: boolean };
type LunarMonth = { month: number; isLeapMonth: boolean; dayCount: number };

/** A leap month repeats the number of the month before it, so later months are numbered one lower. */
function getMonthNumber(monthOffset: number, leapMonth: number): number {
  return leapMonth > 0 && monthOffset >= leapMonth ? monthOffset : monthOffset + 1;
}

function isLeapOffset(monthOffset: number, leapMonth: number): boolean {
  return leapMonth > 0 && monthOffset === leapMonth;
}

/** Returns the 12 or 13 months of a lunar year, in order. */
export function listLunarMonths(year: number): LunarMonth[] {
  const { leapMonth, monthDayCounts } = getCalendarYear(year);
  return monthDayCounts.map((dayCount, monthOffset) => ({
    month: getMonthNumber(monthOffset, leapMonth),
    isLeapMonth: isLeapOffset(monthOffset, leapMonth),
    dayCount,
  }));
}

/** Returns the Gregorian YYYY-MM-DD date. Throws a RangeError if the lunar date does not exist. */
export function convertLunarToSolar({ year, month, day, isLeapMonth }: LunarDate): string {
  let monthStartDayNumber = getCalendarYear(year).newYearDayNumber;
  for (const candidate of listLunarMonths(year)) {
    if (candidate.month === month && candidate.isLeapMonth === isLeapMonth) {
      if (!Number.isInteger(day) || day < 1 || day > candidate.dayCount) {
        throw new RangeError(`day must be between 1 and ${candidate.dayCount}, received ${day}`);
      }
      return formatDayNumber(monthStartDayNumber + day - 1);
    }
    monthStartDayNumber += candidate.dayCount;
  }
  throw new RangeError(`lunar year ${year} has no month ${month} with isLeapMonth ${isLeapMonth}`);
}

export function getLunarDate(dayNumber: number): LunarDate {
  const gregorianYear = new Date(dayNumber * MS_PER_DAY).getUTCFullYear();
  const isBeforeNewYear = dayNumber < getCalendarYear(gregorianYear).newYearDayNumber;
  const year = isBeforeNewYear ? gregorianYear - 1 : gregorianYear;
  const { newYearDayNumber, leapMonth, monthDayCounts } = getCalendarYear(year);

  let dayOffset = dayNumber - newYearDayNumber;
  let monthOffset = 0;
  while (dayOffset >= monthDayCounts[monthOffset]) {
    dayOffset -= monthDayCounts[monthOffset];
    monthOffset += 1;
  }
  return {
    year,
    month: getMonthNumber(monthOffset, leapMonth),
    day: dayOffset + 1,
    isLeapMonth: isLeapOffset(monthOffset, leapMonth),
  };
}
