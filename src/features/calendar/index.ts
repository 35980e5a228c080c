export { getCalendarDay, getDayPillar, listCalendarDays } from './calendarDays';
export type { CalendarDay } from './calendarDays';
export { FIRST_TABLE_YEAR, LAST_TABLE_YEAR } from './calendarTable';
export type { CalendarYear } from './calendarTable';
export {
  addDays,
  addMonths,
  countWholeYears,
  formatDateTime,
  formatDayNumber,
  getClockReading,
  getDaysInMonth,
  getWeekday,
  isValidDate,
  joinDate,
  MAX_YEAR,
  MIN_YEAR,
  MS_PER_DAY,
  MS_PER_MINUTE,
  parseDayNumber,
  parseMinuteOfDay,
  parseSupportedDate,
  splitDate,
} from './dates';
export type { ClockReading } from './dates';
export { convertLunarToSolar, getLunarDate, listLunarMonths } from './lunarDates';
export type { LunarDate } from './lunarDates';
export { findSolarMonth, listSolarMonths } from './solarMonths';
export type { SolarMonth } from './solarMonths';
export {
  findCurrentSolarTerm,
  getChinaDayNumber,
  getSolarTermInstantMs,
  LICHUN_TERM_INDEX,
  SOLAR_TERM_COUNT,
  solveSolarTerm,
} from './solarTerms';
