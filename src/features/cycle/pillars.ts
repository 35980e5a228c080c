import { wrapIndex } from './arithmetic';
import { BRANCH_COUNT, BRANCH_GLYPHS, STEM_COUNT, STEM_GLYPHS } from './stemsAndBranches';

/** A stem (0 = 甲) over a branch (0 = 子) of the same polarity. */
export type Pillar = { stem: number; branch: number };

export const CYCLE_LENGTH = 60;

const CYCLE_START_YEAR = 1984;
const FIRST_MONTH_CYCLE_INDEX = 2;
const MINUTES_PER_BRANCH = 120;

/** Returns the pillar at any integer position of the sixty-cycle; 0 is 甲子. */
export function getCyclePillar(cycleIndex: number): Pillar {
  const index = wrapIndex(cycleIndex, CYCLE_LENGTH);
  return { stem: index % STEM_COUNT, branch: index % BRANCH_COUNT };
}

/** Returns the position 0-59 that is congruent to stem mod 10 and to branch mod 12. */
export function getCycleIndex({ stem, branch }: Pillar): number {
  return wrapIndex(6 * stem - 5 * branch, CYCLE_LENGTH);
}

export function shiftPillar(pillar: Pillar, stepCount: number): Pillar {
  return getCyclePillar(getCycleIndex(pillar) + stepCount);
}

export function formatPillar({ stem, branch }: Pillar): string {
  return STEM_GLYPHS[stem] + BRANCH_GLYPHS[branch];
}

/** Returns the pillar of the year that starts at Lichun of solarYear. */
export function getYearPillar(solarYear: number): Pillar {
  return getCyclePillar(solarYear - CYCLE_START_YEAR);
}

/** monthIndex 0 is the 寅 month, which starts at Lichun; in a 甲子 year it is 丙寅. */
export function getMonthPillar(solarYear: number, monthIndex: number): Pillar {
  const elapsedMonthCount = (solarYear - CYCLE_START_YEAR) * BRANCH_COUNT + monthIndex;
  return getCyclePillar(FIRST_MONTH_CYCLE_INDEX + elapsedMonthCount);
}

/**
 * Returns the pillar of the two-hour period that contains minuteOfDay on the calendar day of
 * dayPillar. The period from 23:00 is the 子 hour of the next day and takes that day's stem.
 */
export function getHourPillar(dayPillar: Pillar, minuteOfDay: number): Pillar {
  const periodIndex = Math.floor((minuteOfDay + MINUTES_PER_BRANCH / 2) / MINUTES_PER_BRANCH);
  return getCyclePillar(dayPillar.stem * BRANCH_COUNT + periodIndex);
}
