import { getLunarDate, type LunarDate } from '../calendar';

/** Two characters each, to fit a cell of the month grid. */
export const FESTIVAL_GLYPHS = {
  new_year: '春节',
  lantern: '元宵',
  dragon_head: '龙头',
  qingming: '清明',
  dragon_boat: '端午',
  qixi: '七夕',
  ghost: '中元',
  mid_autumn: '中秋',
  double_ninth: '重阳',
  laba: '腊八',
  new_years_eve: '除夕',
} as const;

export type Festival = keyof typeof FESTIVAL_GLYPHS;

const QINGMING_TERM_INDEX = 6;
const LAST_LUNAR_MONTH = 12;

const FESTIVALS_BY_MONTH_AND_DAY: Partial<Record<number, Partial<Record<number, Festival>>>> = {
  1: { 1: 'new_year', 15: 'lantern' },
  2: { 2: 'dragon_head' },
  5: { 5: 'dragon_boat' },
  7: { 7: 'qixi', 15: 'ghost' },
  8: { 15: 'mid_autumn' },
  9: { 9: 'double_ninth' },
  12: { 8: 'laba' },
};

/** A leap month does not repeat the festivals of the month before it. */
export function findFestival(
  dayNumber: number,
  { year, month, day, isLeapMonth }: LunarDate,
  termIndex: number | null,
): Festival | null {
  if (termIndex === QINGMING_TERM_INDEX) {
    return 'qingming';
  }
  if (month === LAST_LUNAR_MONTH && getLunarDate(dayNumber + 1).year > year) {
    return 'new_years_eve';
  }
  return isLeapMonth ? null : (FESTIVALS_BY_MONTH_AND_DAY[month]?.[day] ?? null);
}
