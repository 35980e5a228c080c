import { ShouXingUtil } from 'lunar-javascript';

import { wrapIndex } from '../cycle';
import { findCalendarYear } from './calendarTable';
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from './dates';

export const SOLAR_TERM_COUNT = 24;
export const LICHUN_TERM_INDEX = 2;
/** The Chinese calendar assigns terms and new moons to dates in UTC+8. */
const CHINA_UTC_OFFSET_MIN = 480;

/** lunar-javascript counts days from noon of 2000-01-01 in UTC+8. */
const SOLVER_EPOCH_MS = Date.UTC(2000, 0, 1, 12) - CHINA_UTC_OFFSET_MIN * MS_PER_MINUTE;
/** Its solar longitude accumulates from the March equinox of 1999, 19 terms before 小寒 of 2000. */
const SOLVER_EPOCH_TERM_COUNT = 19;

type SolarTermPeriod = { termIndex: number; startMs: number; endMs: number };

/** Solves for the Unix second at which the sun reaches a term's longitude. */
export function solveSolarTerm(year: number, termIndex: number): number {
  const termCount = (year - 2000) * SOLAR_TERM_COUNT + termIndex + SOLVER_EPOCH_TERM_COUNT;
  const longitudeRadians = (termCount * 2 * Math.PI) / SOLAR_TERM_COUNT;
  const instantMs = SOLVER_EPOCH_MS + ShouXingUtil.qiAccurate(longitudeRadians) * MS_PER_DAY;
  return Math.round(instantMs / MS_PER_SECOND);
}

/**
 * Returns the instant of a solar term of a Gregorian year. termIndex 0 is 小寒 and 23 is 冬至;
 * even indexes are the twelve 节, which start the solar months. An index outside 0-23 continues
 * into the adjacent year. Luck timelines run past the table's last year; those terms are solved.
 */
export function getSolarTermInstantMs(year: number, termIndex: number): number {
  const calendarYear = findCalendarYear(year + Math.floor(termIndex / SOLAR_TERM_COUNT));
  const unixSeconds = calendarYear
    ? calendarYear.termUnixSeconds[wrapIndex(termIndex, SOLAR_TERM_COUNT)]
    : solveSolarTerm(year, termIndex);
  return unixSeconds * MS_PER_SECOND;
}

/** Returns the day number of the Chinese calendar's date at instantMs. */
export function getChinaDayNumber(instantMs: number): number {
  return Math.floor((instantMs + CHINA_UTC_OFFSET_MIN * MS_PER_MINUTE) / MS_PER_DAY);
}

/** Returns the latest solar term (0 = 小寒) that starts on or before the date dayNumber in UTC+8. */
export function findCurrentSolarTerm(dayNumber: number): SolarTermPeriod {
  const midnight = new Date(dayNumber * MS_PER_DAY);
  const year = midnight.getUTCFullYear();
  // Searches backwards from the second of the Gregorian month's two terms.
  let termIndex = midnight.getUTCMonth() * 2 + 1;
  while (getChinaDayNumber(getSolarTermInstantMs(year, termIndex)) > dayNumber) {
    termIndex -= 1;
  }
  return {
    termIndex: wrapIndex(termIndex, SOLAR_TERM_COUNT),
    startMs: getSolarTermInstantMs(year, termIndex),
    endMs: getSolarTermInstantMs(year, termIndex + 1),
  };
}
