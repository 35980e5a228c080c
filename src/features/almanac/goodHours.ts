import { getClashBranch } from '../cycle';
import { listAuspiciousHours, type DoubleHour } from '../hours';
import type { AlmanacDay } from './almanacDays';

/** Returns the auspicious hours of day that clash with none of participantBranches. */
export function listGoodHours(day: AlmanacDay, participantBranches: number[]): DoubleHour[] {
  return listAuspiciousHours(day.dayPillar.branch).filter(
    hour => !participantBranches.includes(getClashBranch(hour.branch)),
  );
}
