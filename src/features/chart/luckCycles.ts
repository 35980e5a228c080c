import {
  findSolarMonth,
  getClockReading,
  getDaysInMonth,
  MS_PER_DAY,
  parseDayNumber,
  splitDate,
  type SolarMonth,
} from '../calendar';
import { getYearPillar, isYang, shiftPillar } from '../cycle';
import type { Gender } from '../records';
import type { BirthMoment } from './birthMoment';
import type { Luck, LuckCycle } from './types';

const LUCK_CYCLE_COUNT = 10;
export const YEARS_PER_CYCLE = 10;
/** Three days between the birth and the 节 count as one year of life. */
const MS_PER_LUCK_YEAR = 3 * MS_PER_DAY;
const MS_PER_YEAR = 365.2425 * MS_PER_DAY;

/** Returns firstDate and its tenth anniversaries. 29 February becomes the 28th in a common year. */
function listCycleBoundaries(firstDate: string): string[] {
  const firstYear = splitDate(firstDate).year;
  const monthAndDay = firstDate.slice(5);
  return Array.from({ length: LUCK_CYCLE_COUNT + 1 }, (_, cycleIndex) => {
    const year = firstYear + cycleIndex * YEARS_PER_CYCLE;
    return monthAndDay === '02-29'
      ? `${year}-02-${getDaysInMonth(year, 2)}`
      : `${year}-${monthAndDay}`;
  });
}

/** Luck runs forward from the month pillar for yang-year men and yin-year women, else backward. */
export function computeLuck(gender: Gender, moment: BirthMoment, month: SolarMonth): Luck {
  const isForward = isYang(getYearPillar(month.solarYear).stem) === (gender === 'male');
  const termDistanceMs = isForward
    ? month.endMs - moment.instantMs
    : moment.instantMs - month.startMs;
  const luckStartAgeYears = termDistanceMs / MS_PER_LUCK_YEAR;
  const boundaries = listCycleBoundaries(
    getClockReading(moment.clockMs + luckStartAgeYears * MS_PER_YEAR).date,
  );
  const step = isForward ? 1 : -1;

  return {
    luckDirection: isForward ? 'forward' : 'backward',
    luckStartAgeYears,
    luckCycles: boundaries.slice(0, LUCK_CYCLE_COUNT).map((startDate, cycleIndex) => {
      const { stem, branch } = shiftPillar(month.pillar, step * (cycleIndex + 1));
      const startAge = Math.floor(luckStartAgeYears) + cycleIndex * YEARS_PER_CYCLE;
      return { stem, branch, startAge, startDate, endDate: boundaries[cycleIndex + 1] };
    }),
  };
}

/** Returns the cycle that contains date, or null before the first and after the last. */
export function findLuckCycle(luck: Luck, date: string): LuckCycle | null {
  return luck.luckCycles.find(cycle => cycle.startDate <= date && date < cycle.endDate) ?? null;
}

/**
 * Returns the Lichun years that overlap startDate to endDate. A ten-year cycle usually has eleven,
 * and shares the first and the last with its neighbours.
 */
export function listSolarYears(startDate: string, endDate: string): number[] {
  const [firstYear, lastYear] = [startDate, endDate].map(
    date => findSolarMonth(parseDayNumber(date) * MS_PER_DAY).solarYear,
  );
  return Array.from({ length: lastYear - firstYear + 1 }, (_, offset) => firstYear + offset);
}
