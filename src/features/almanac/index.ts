export { ACTIVITY_GLYPHS, isGeneralEntry } from './activities';
export type { Activity } from './activities';
export { getAlmanacDay, listAlmanacDays } from './almanacDays';
export type { AlmanacDay } from './almanacDays';
export {
  ALMANAC_RANGE,
  clampDate,
  createSearchRange,
  getMonthRange,
  isInRange,
  MAX_SEARCH_MONTH_COUNT,
  moveRangeStart,
  shiftDate,
} from './dateRanges';
export type { DateRange, DateUnit } from './dateRanges';
export {
  findEventDates,
  findStrictestFilter,
  listExcludedDates,
  MAX_PARTICIPANT_COUNT,
} from './dateSearch';
export type { EventDate, EventQuery } from './dateSearch';
export type { DayListRow } from './dayLists';
export { EVENT_TYPES, findEventActivities } from './events';
export type { EventType } from './events';
export { DAY_FILTERS, findListExclusion, isFavoredDay, listExclusions } from './exclusions';
export type { DayFilter, Exclusion } from './exclusions';
export { listGoodHours } from './goodHours';
export { formatLunarGlyphs, getCellGlyphs } from './lunarGlyphs';
export { DAYS_PER_WEEK, groupIntoWeeks, listMonthDays } from './monthGrid';
export type { RankingFactor } from './ranking';
export { isAuspiciousSymbol, SYMBOL_GLYPHS } from './symbols';
export type { DaySymbol } from './symbols';
