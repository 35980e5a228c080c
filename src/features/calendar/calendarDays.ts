import { getCyclePillar, getMonthPillar, getYearPillar, type Pillar } from '../cycle';
import { getCalendarYear } from './calendarTable';
import { MS_PER_DAY, MS_PER_SECOND } from './dates';
import { locateSolarMonth, type SolarMonthPosition } from './solarMonths';
import { findCurrentSolarTerm, getChinaDayNumber } from './solarTerms';

/** 1970-01-01 was a 辛巳 day. */
const EPOCH_CYCLE_INDEX = 17;

export type CalendarDay = SolarMonthPosition & {
  yearPillar: Pillar;
  monthPillar: Pillar;
  dayPillar: Pillar;
  /** The solar term (0 = 小寒) that falls on this date in UTC+8. */
  termIndex: number | null;
};

export function getDayPillar(dayNumber: number): Pillar {
  return getCyclePillar(dayNumber + EPOCH_CYCLE_INDEX);
}

/** Returns the day number, in UTC+8, of a solar term (0 = 小寒) of a Gregorian year. */
function getSolarTermDayNumber(year: number, termIndex: number): number {
  return getChinaDayNumber(getCalendarYear(year).termUnixSeconds[termIndex] * MS_PER_SECOND);
}

/**
 * Describes a whole date as an almanac does: the year and month change for the entire date of a
 * 节. A birth needs the exact instant instead; see findSolarMonth.
 */
export function getCalendarDay(dayNumber: number): CalendarDay {
  const midnight = new Date(dayNumber * MS_PER_DAY);
  const year = midnight.getUTCFullYear();
  // Each Gregorian month has two terms: a 节 in its first half and the other in its second.
  const monthTermIndex = midnight.getUTCMonth() * 2;
  const nearestTermIndex = midnight.getUTCDate() < 15 ? monthTermIndex : monthTermIndex + 1;
  const nearestTermDayNumber = getSolarTermDayNumber(year, nearestTermIndex);
  const isBeforeMonthTerm = nearestTermIndex === monthTermIndex && dayNumber < nearestTermDayNumber;
  const { solarYear, monthIndex } = locateSolarMonth(
    year,
    isBeforeMonthTerm ? monthTermIndex - 2 : monthTermIndex,
  );
  return {
    solarYear,
    monthIndex,
    yearPillar: getYearPillar(solarYear),
    monthPillar: getMonthPillar(solarYear, monthIndex),
    dayPillar: getDayPillar(dayNumber),
    termIndex: dayNumber === nearestTermDayNumber ? nearestTermIndex : null,
  };
}

/** Equals getCalendarDay for each of dayCount days, but locates the month once per solar term. */
export function listCalendarDays(startDayNumber: number, dayCount: number): CalendarDay[] {
  const days: CalendarDay[] = [];
  let nextTermDayNumber = startDayNumber;
  for (let dayNumber = startDayNumber; days.length < dayCount; dayNumber++) {
    if (dayNumber === nextTermDayNumber) {
      days.push(getCalendarDay(dayNumber));
      nextTermDayNumber = getChinaDayNumber(findCurrentSolarTerm(dayNumber).endMs);
    } else {
      const { solarYear, monthIndex, yearPillar, monthPillar } = days[days.length - 1];
      const dayPillar = getDayPillar(dayNumber);
      days.push({ solarYear, monthIndex, yearPillar, monthPillar, dayPillar, termIndex: null });
    }
  }
  return days;
}
