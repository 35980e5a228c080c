import {
  formatDayNumber,
  getChinaDayNumber,
  getSolarTermInstantMs,
  LICHUN_TERM_INDEX,
} from '../calendar';
import { reduceToDigit } from '../cycle';

export const PERIODS: readonly number[] = [1, 2, 3, 4, 5, 6, 7, 8, 9];

const FIRST_PERIOD_START_YEAR = 1864;
const YEARS_PER_PERIOD = 20;

type PeriodChange = { date: string; periodBefore: number; periodAfter: number };

/** Returns the period, 1 to 9, of the year that starts at the Lichun of solarYear. */
export function getPeriod(solarYear: number): number {
  return reduceToDigit(Math.floor((solarYear - FIRST_PERIOD_START_YEAR) / YEARS_PER_PERIOD) + 1);
}

/** Returns the change of period within a Gregorian year, if any: 8 to 9 on 2024-02-04. */
export function findPeriodChange(year: number): PeriodChange | null {
  const periodBefore = getPeriod(year - 1);
  const periodAfter = getPeriod(year);
  if (periodBefore === periodAfter) {
    return null;
  }
  const dayNumber = getChinaDayNumber(getSolarTermInstantMs(year, LICHUN_TERM_INDEX));
  return { date: formatDayNumber(dayNumber), periodBefore, periodAfter };
}
