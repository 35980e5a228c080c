import { getLunarDate, parseDayNumber } from '../calendar';
import type { Chart } from '../chart';
import { getYearPillar } from '../cycle';

export const OPENING_HIDE_DAY_COUNTS = [1, 3, 7, 30];

/** The Opening screen returns on openingHiddenUntil itself: hidden for 7 days on day 1, it shows on day 8. */
export function isOpeningDue(today: string, openingHiddenUntil: string | null): boolean {
  return openingHiddenUntil === null || today >= openingHiddenUntil;
}

/** time is HH:mm. The hours before 05:00 count as the previous evening. */
export function getDayPeriod(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '05:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** Returns the branch of the lunar year of birth, or null when it is the year pillar's branch. */
export function findDifferingLunarBranch(chart: Chart, birthDate: string): number | null {
  const { branch } = getYearPillar(getLunarDate(parseDayNumber(birthDate)).year);
  return branch === chart.pillars[0].branch ? null : branch;
}
