import { BRANCH_COUNT } from '../cycle';
import { listAlmanacDays, type AlmanacDay } from './almanacDays';
import type { DateRange } from './dateRanges';
import { EVENT_TYPES } from './events';
import {
  DAY_FILTERS,
  isFavoredDay,
  listExclusions,
  type DayFilter,
  type EventCriteria,
} from './exclusions';
import { listDayFactors, listParticipantFactors, type RankingFactor } from './ranking';

export const MAX_PARTICIPANT_COUNT = 12;

export type EventQuery = EventCriteria & DateRange;

export type EventDate = {
  date: string;
  day: AlmanacDay;
  /** The sum of the factors' points. */
  score: number;
  factors: RankingFactor[];
};

type FilterEffect = { filter: 'clash' | DayFilter; dayCount: number };

function validateCriteria(query: EventCriteria): void {
  if (!EVENT_TYPES.includes(query.eventType)) {
    throw new RangeError(
      `eventType must be one of ${EVENT_TYPES.join(', ')}, received ${query.eventType}`,
    );
  }
  for (const branch of query.participantBranchIndexes) {
    if (!Number.isInteger(branch) || branch < 0 || branch >= BRANCH_COUNT) {
      throw new RangeError(`participantBranchIndexes must be integers 0-11, received ${branch}`);
    }
  }
}

function listFavoredDays({ startDate, endDate, eventType }: EventQuery): AlmanacDay[] {
  return listAlmanacDays(startDate, endDate, lists => isFavoredDay(lists, eventType));
}

/** Returns the suitable dates by descending score. Equal scores are in date order. */
export function findEventDates(query: EventQuery): EventDate[] {
  validateCriteria(query);
  const suitableDays = listFavoredDays(query).filter(
    day => listExclusions(day, query).length === 0,
  );
  const participantFactorsByBranch = Array.from({ length: BRANCH_COUNT }, (_, dayBranch) =>
    listParticipantFactors(dayBranch, query.participantBranchIndexes),
  );
  return suitableDays
    .map(day => {
      const factors = listDayFactors(day, query.eventType)
        .concat(participantFactorsByBranch[day.dayPillar.branch])
        .filter(factor => factor.points !== 0);
      const score = factors.reduce((sum, factor) => sum + factor.points, 0);
      return { date: day.date, day, score, factors };
    })
    .sort((first, second) => second.score - first.score || (first.date < second.date ? -1 : 1));
}

/** Returns the dates that findEventDates omits, in order. */
export function listExcludedDates(query: EventQuery): string[] {
  return listAlmanacDays(query.startDate, query.endDate)
    .filter(day => listExclusions(day, query).length > 0)
    .map(day => day.date);
}

/** Returns the filter that removes the most days that the almanac favours, or null if none does. */
export function findStrictestFilter(query: EventQuery): FilterEffect | null {
  const exclusions = listFavoredDays(query).flatMap(day => listExclusions(day, query));
  if (exclusions.length === 0) {
    return null;
  }
  return (['clash', ...DAY_FILTERS] as const)
    .map(filter => ({ filter, dayCount: exclusions.filter(entry => entry === filter).length }))
    .reduce((strictest, effect) => (effect.dayCount > strictest.dayCount ? effect : strictest));
}
