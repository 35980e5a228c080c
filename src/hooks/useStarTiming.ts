import { getCalendarDay, parseDayNumber } from '../features/calendar';
import { getPeriod } from '../features/flyingStars';
import { useToday } from './useToday';

/** Returns today's year, counted from Lichun, and its period. */
export function useStarTiming(): { solarYear: number; currentPeriod: number } {
  const { solarYear } = getCalendarDay(parseDayNumber(useToday()));
  return { solarYear, currentPeriod: getPeriod(solarYear) };
}
