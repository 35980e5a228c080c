import type { AlmanacDay } from './almanacDays';
import type { DayLists } from './dayLists';
import { findEventActivities, type EventType } from './events';

/** The optional filters. Each is named after the days that it removes. */
export const DAY_FILTERS = ['year_breaker', 'seventh_month', 'sanniang', 'weekday'] as const;
export type DayFilter = (typeof DAY_FILTERS)[number];

type ListExclusion = 'avoided' | 'not_listed';
export type Exclusion = ListExclusion | 'clash' | DayFilter;

export type EventCriteria = {
  eventType: EventType;
  /** Year branches. */
  participantBranchIndexes: number[];
  filters?: DayFilter[];
};

const GHOST_MONTH = 7;
const SANNIANG_LUNAR_DAYS = [3, 7, 13, 18, 22, 27];
const WEEKEND_DAYS = [0, 6];

const FILTER_PREDICATES: Record<DayFilter, (day: AlmanacDay) => boolean> = {
  year_breaker: day => day.clashBranch === day.yearPillar.branch,
  seventh_month: day => day.lunarDate.month === GHOST_MONTH,
  sanniang: day => SANNIANG_LUNAR_DAYS.includes(day.lunarDate.day),
  weekday: day => !WEEKEND_DAYS.includes(day.weekday),
};

/** Returns the reason that the do and avoid lists give against eventType, if any. */
export function findListExclusion(day: DayLists, eventType: EventType): ListExclusion | null {
  if (findEventActivities(eventType, day.avoids).length > 0) {
    return 'avoided';
  }
  return findEventActivities(eventType, day.dos).length > 0 ? null : 'not_listed';
}

/** Returns whether the do and avoid lists favour eventType, whoever takes part. */
export function isFavoredDay(day: DayLists, eventType: EventType): boolean {
  return findListExclusion(day, eventType) === null;
}

/** Returns every reason against day. A suitable day has none. */
export function listExclusions(day: AlmanacDay, criteria: EventCriteria): Exclusion[] {
  const { eventType, participantBranchIndexes, filters = [] } = criteria;
  const listExclusion = findListExclusion(day, eventType);
  const exclusions: Exclusion[] = listExclusion ? [listExclusion] : [];
  if (participantBranchIndexes.includes(day.clashBranch)) {
    exclusions.push('clash');
  }
  return exclusions.concat(filters.filter(filter => FILTER_PREDICATES[filter](day)));
}
