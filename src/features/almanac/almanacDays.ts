import {
  formatDayNumber,
  getCalendarDay,
  getLunarDate,
  getWeekday,
  listCalendarDays,
  parseSupportedDate,
  type CalendarDay,
  type LunarDate,
} from '../calendar';
import type { Direction } from '../compass';
import { getClashBranch, getTrineIndex, wrapIndex, type Pillar } from '../cycle';
import { getTermKeys, type TermKey } from '../glossary';
import { getDayLists, type DayLists } from './dayLists';
import { findFestival, type Festival } from './festivals';

export type AlmanacDay = DayLists & {
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  lunarDate: LunarDate;
  yearPillar: Pillar;
  monthPillar: Pillar;
  dayPillar: Pillar;
  /** 0 is 建. */
  officer: number;
  /** 0 is 角. */
  mansion: number;
  /** The term that starts on this date in UTC+8. */
  solarTerm: TermKey<'solarTerm'> | null;
  festival: Festival | null;
  clashBranch: number;
  /** The direction of the day's 煞. */
  clashDirection: Direction;
};

const SOLAR_TERMS = getTermKeys('solarTerm');
const OFFICER_COUNT = 12;
const MANSION_COUNT = 28;
/** The mansion of 1970-01-01 was 斗. */
const EPOCH_MANSION_INDEX = 7;
/** Opposite the direction of the trine's element: 申子辰 is Water in the north, so it gives south. */
const CLASH_DIRECTION_BY_TRINE: Direction[] = ['S', 'E', 'N', 'W'];

function createAlmanacDay(
  dayNumber: number,
  { yearPillar, monthPillar, dayPillar, termIndex }: CalendarDay,
  { dos, avoids, symbols }: DayLists,
): AlmanacDay {
  const lunarDate = getLunarDate(dayNumber);
  return {
    date: formatDayNumber(dayNumber),
    weekday: getWeekday(dayNumber),
    lunarDate,
    yearPillar,
    monthPillar,
    dayPillar,
    officer: wrapIndex(dayPillar.branch - monthPillar.branch, OFFICER_COUNT),
    mansion: wrapIndex(dayNumber + EPOCH_MANSION_INDEX, MANSION_COUNT),
    solarTerm: termIndex === null ? null : SOLAR_TERMS[termIndex],
    festival: findFestival(dayNumber, lunarDate, termIndex),
    clashBranch: getClashBranch(dayPillar.branch),
    clashDirection: CLASH_DIRECTION_BY_TRINE[getTrineIndex(dayPillar.branch)],
    dos,
    avoids,
    symbols,
  };
}

export function getAlmanacDay(date: string): AlmanacDay {
  const dayNumber = parseSupportedDate(date, 'date');
  const calendarDay = getCalendarDay(dayNumber);
  const lists = getDayLists(calendarDay.monthPillar.branch, calendarDay.dayPillar);
  return createAlmanacDay(dayNumber, calendarDay, lists);
}

/**
 * Returns the days from startDate to endDate inclusive. A day whose lists fail isIncluded is
 * omitted before the rest of it is computed.
 */
export function listAlmanacDays(
  startDate: string,
  endDate: string,
  isIncluded: (lists: DayLists) => boolean = () => true,
): AlmanacDay[] {
  const startDayNumber = parseSupportedDate(startDate, 'startDate');
  const dayCount = parseSupportedDate(endDate, 'endDate') - startDayNumber + 1;
  if (dayCount < 1) {
    throw new RangeError(`endDate must not precede startDate ${startDate}, received ${endDate}`);
  }
  const days: AlmanacDay[] = [];
  listCalendarDays(startDayNumber, dayCount).forEach((calendarDay, dayOffset) => {
    const lists = getDayLists(calendarDay.monthPillar.branch, calendarDay.dayPillar);
    if (isIncluded(lists)) {
      days.push(createAlmanacDay(startDayNumber + dayOffset, calendarDay, lists));
    }
  });
  return days;
}
