import type { LunarDate } from '../calendar';
import { getTermGlyph } from '../glossary';
import type { AlmanacDay } from './almanacDays';
import { FESTIVAL_GLYPHS } from './festivals';

const MONTH_GLYPHS = '正二三四五六七八九十冬腊';

// prettier-ignore
const DAY_GLYPHS = [
  '初一', '初二', '初三', '初四', '初五', '初六', '初七', '初八', '初九', '初十',
  '十一', '十二', '十三', '十四', '十五', '十六', '十七', '十八', '十九', '二十',
  '廿一', '廿二', '廿三', '廿四', '廿五', '廿六', '廿七', '廿八', '廿九', '三十',
];

/** Day 2 of month 12 gives 腊月初二, and day 1 of leap month 6 gives 闰六月初一. */
export function formatLunarGlyphs({ month, day, isLeapMonth }: LunarDate): string {
  return `${isLeapMonth ? '闰' : ''}${MONTH_GLYPHS[month - 1]}月${DAY_GLYPHS[day - 1]}`;
}

/** Returns the two characters below a date in the month grid, as a printed calendar has them. */
export function getCellGlyphs({ festival, solarTerm, lunarDate }: AlmanacDay): string {
  if (festival) {
    return FESTIVAL_GLYPHS[festival];
  }
  if (solarTerm) {
    return getTermGlyph(`solarTerm.${solarTerm}`);
  }
  const glyphs = formatLunarGlyphs(lunarDate);
  return lunarDate.day === 1 ? glyphs.slice(0, 2) : glyphs.slice(-2);
}
