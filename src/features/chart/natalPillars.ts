import { getDayPillar, MS_PER_DAY, MS_PER_MINUTE, type SolarMonth } from '../calendar';
import {
  getHiddenStems,
  getHourPillar,
  getTenGod,
  getYearPillar,
  type Pillar,
  type TenGod,
} from '../cycle';
import { getConventions } from './birthInput';
import type { BirthMoment } from './birthMoment';
import type { BirthInput, ChartPillar } from './types';

const ZI_START_MINUTE = 23 * 60;

/** Returns the local reading that selects the day and hour pillars. */
export function getLocalMs(birth: BirthInput, moment: BirthMoment): number {
  return getConventions(birth).timeBasis === 'clock' ? moment.clockMs : moment.solarMs;
}

/**
 * Combines the two time scales: month, found from the UTC instant, gives the year and month
 * pillars, and localMs gives the day and hour pillars.
 */
export function getNatalPillars(birth: BirthInput, month: SolarMonth, localMs: number): Pillar[] {
  const dayNumber = Math.floor(localMs / MS_PER_DAY);
  const minuteOfDay = (localMs - dayNumber * MS_PER_DAY) / MS_PER_MINUTE;
  const isNextDay =
    getConventions(birth).dayBoundary === 'zi_start' && minuteOfDay >= ZI_START_MINUTE;
  const pillars = [
    getYearPillar(month.solarYear),
    month.pillar,
    getDayPillar(isNextDay ? dayNumber + 1 : dayNumber),
  ];
  return birth.birthTime
    ? [...pillars, getHourPillar(getDayPillar(dayNumber), minuteOfDay)]
    : pillars;
}

/** Adds the hidden stems, and the stem's Ten God as seen from dayMaster. */
export function annotatePillar(
  dayMaster: number,
  { stem, branch }: Pillar,
): ChartPillar & { tenGod: TenGod } {
  return { stem, branch, hiddenStems: getHiddenStems(branch), tenGod: getTenGod(dayMaster, stem) };
}
