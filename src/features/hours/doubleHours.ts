import { BRANCH_COUNT, wrapIndex } from '../cycle';

/** A two-hour period, limited to one calendar date. Times are HH:mm. */
export type DoubleHour = {
  branch: number;
  startTime: string;
  endTime: string;
};

/** Offsets of the six auspicious (黄道) spirits from the first of the twelve, 青龙. */
const AUSPICIOUS_SPIRIT_OFFSETS = [0, 1, 4, 5, 7, 10];
/** On a 子 day the first spirit has the 申 hour; it advances two branches a day. */
const FIRST_SPIRIT_BRANCH = 8;

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** The 子 hour starts at 23:00 of the previous date, so only its part from 00:00 is listed. */
export const DOUBLE_HOURS: readonly DoubleHour[] = Array.from(
  { length: BRANCH_COUNT },
  (_, branch) => ({
    branch,
    startTime: formatHour(Math.max(0, 2 * branch - 1)),
    endTime: formatHour(2 * branch + 1),
  }),
);

export function isAuspiciousHour(dayBranch: number, hourBranch: number): boolean {
  const spiritOffset = wrapIndex(hourBranch - 2 * dayBranch - FIRST_SPIRIT_BRANCH, BRANCH_COUNT);
  return AUSPICIOUS_SPIRIT_OFFSETS.includes(spiritOffset);
}

/** Returns the six auspicious hours of a day in clock order: 子丑卯午申酉 for a 子 day. */
export function listAuspiciousHours(dayBranch: number): DoubleHour[] {
  return DOUBLE_HOURS.filter(hour => isAuspiciousHour(dayBranch, hour.branch));
}
