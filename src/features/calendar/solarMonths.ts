import { getMonthPillar, wrapIndex, type Pillar } from '../cycle';
import { formatDayNumber } from './dates';
import {
  getChinaDayNumber,
  getSolarTermInstantMs,
  LICHUN_TERM_INDEX,
  SOLAR_TERM_COUNT,
} from './solarTerms';

const MONTH_COUNT = 12;

export type SolarMonthPosition = {
  /** The year that starts at Lichun: January 2027 belongs to 2026. */
  solarYear: number;
  /** 0 is the 寅 month, which starts at Lichun, and 11 the 丑 month. */
  monthIndex: number;
};

export type SolarMonth = SolarMonthPosition & {
  pillar: Pillar;
  /** Index of the 节 that starts the month. */
  termIndex: number;
  startMs: number;
  endMs: number;
  /** Date of the month's 节 in UTC+8. */
  startDate: string;
  /** Date of the next 节 in UTC+8, which is also the next month's startDate. */
  endDate: string;
};

/** Locates the solar month that the 节 at termIndex of a Gregorian year starts. */
export function locateSolarMonth(year: number, termIndex: number): SolarMonthPosition {
  const monthsSinceLichun = (termIndex - LICHUN_TERM_INDEX) / 2;
  return {
    solarYear: year + Math.floor(monthsSinceLichun / MONTH_COUNT),
    monthIndex: wrapIndex(monthsSinceLichun, MONTH_COUNT),
  };
}

function createSolarMonth(
  year: number,
  termIndex: number,
  startMs: number,
  endMs: number,
): SolarMonth {
  const { solarYear, monthIndex } = locateSolarMonth(year, termIndex);
  return {
    solarYear,
    monthIndex,
    pillar: getMonthPillar(solarYear, monthIndex),
    termIndex: wrapIndex(termIndex, SOLAR_TERM_COUNT),
    startMs,
    endMs,
    startDate: formatDayNumber(getChinaDayNumber(startMs)),
    endDate: formatDayNumber(getChinaDayNumber(endMs)),
  };
}

/** Returns the solar month that contains instantMs. */
export function findSolarMonth(instantMs: number): SolarMonth {
  const instant = new Date(instantMs);
  const year = instant.getUTCFullYear();
  // Each Gregorian month contains exactly one 节, between its 3rd and 9th day.
  const termIndex = instant.getUTCMonth() * 2;
  const termMs = getSolarTermInstantMs(year, termIndex);
  if (instantMs >= termMs) {
    return createSolarMonth(year, termIndex, termMs, getSolarTermInstantMs(year, termIndex + 2));
  }
  return createSolarMonth(year, termIndex - 2, getSolarTermInstantMs(year, termIndex - 2), termMs);
}

/** Returns twelve consecutive solar months, from firstMonthIndex of solarYear. */
export function listSolarMonths(solarYear: number, firstMonthIndex: number = 0): SolarMonth[] {
  const termIndexes = Array.from(
    { length: MONTH_COUNT + 1 },
    (_, offset) => LICHUN_TERM_INDEX + 2 * (firstMonthIndex + offset),
  );
  const instantsMs = termIndexes.map(termIndex => getSolarTermInstantMs(solarYear, termIndex));
  return termIndexes
    .slice(0, MONTH_COUNT)
    .map((termIndex, offset) =>
      createSolarMonth(solarYear, termIndex, instantsMs[offset], instantsMs[offset + 1]),
    );
}
