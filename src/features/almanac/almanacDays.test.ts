import { Solar } from 'lunar-javascript';

import {
  ACTIVITY_GLYPHS,
  getAlmanacDay,
  isAuspiciousSymbol,
  isFavoredDay,
  listAlmanacDays,
  SYMBOL_GLYPHS,
} from '.';
import { readVectors } from '../../../test/support/vectors';
import { splitDate } from '../calendar';
import { BRANCH_GLYPHS, formatPillar } from '../cycle';
import { getTermGlyph, getTermId } from '../glossary';

function getOfficerGlyph(day) {
  return getTermGlyph(getTermId('officer', day.officer));
}

/** lunar-javascript represents an empty list as 无. */
function convertToGlyphs(keys, glyphsByKey) {
  return keys.length > 0 ? keys.map(key => glyphsByKey[key]) : ['无'];
}

test.each(readVectors('almanac.jsonl'))('$id: $category on $date', ({ date, expected }) => {
  const day = getAlmanacDay(date);

  expect({
    lunarYear: day.lunarDate.year,
    lunarMonth: day.lunarDate.month,
    lunarDay: day.lunarDate.day,
    isLeapMonth: day.lunarDate.isLeapMonth,
    dayPillar: formatPillar(day.dayPillar),
    officerIndex: day.officer,
    mansionIndex: day.mansion,
    clashBranchIndex: day.clashBranch,
    solarTerm: day.solarTerm && getTermGlyph(`solarTerm.${day.solarTerm}`),
  }).toEqual(expected);
});

test('every day from 2024 to 2033 equals lunar-javascript', () => {
  const days = listAlmanacDays('2024-01-01', '2033-12-31');

  expect(days).toHaveLength(3653);
  for (const day of days) {
    const dateParts = splitDate(day.date);
    const reference = Solar.fromYmd(dateParts.year, dateParts.month, dateParts.day).getLunar();
    expect({
      date: day.date,
      dos: convertToGlyphs(day.dos, ACTIVITY_GLYPHS),
      avoids: convertToGlyphs(day.avoids, ACTIVITY_GLYPHS),
      auspicious: convertToGlyphs(day.symbols.filter(isAuspiciousSymbol), SYMBOL_GLYPHS),
      inauspicious: convertToGlyphs(
        day.symbols.filter(symbol => !isAuspiciousSymbol(symbol)),
        SYMBOL_GLYPHS,
      ),
      officer: getOfficerGlyph(day),
      mansion: getTermGlyph(getTermId('mansion', day.mansion)),
      clash: BRANCH_GLYPHS[day.clashBranch],
      direction: { N: '北', E: '东', S: '南', W: '西' }[day.clashDirection],
    }).toEqual({
      date: day.date,
      dos: reference.getDayYi(),
      avoids: reference.getDayJi(),
      auspicious: reference.getDayJiShen(),
      inauspicious: reference.getDayXiongSha(),
      officer: reference.getZhiXing(),
      mansion: reference.getXiu(),
      clash: reference.getDayChong(),
      direction: reference.getDaySha(),
    });
  }
});

test('the whole date of a 节 belongs to the new month', () => {
  const day = getAlmanacDay('2022-12-07');

  expect(getOfficerGlyph(day)).toBe('破');
  expect(isFavoredDay(day, 'wedding')).toBe(false);
});

test('the Day Officer repeats on the date of a 节', () => {
  const days = listAlmanacDays('2022-12-05', '2022-12-08');

  expect(days.map(getOfficerGlyph)).toEqual(['执', '破', '破', '危']);
});

test('2025-12-15 has the symbol 月破', () => {
  expect(getAlmanacDay('2025-12-15').symbols).toContain('month_breaker');
});

test.each([
  ['2027-01-15', 'laba'],
  ['2027-02-05', 'new_years_eve'],
  ['2027-02-06', 'new_year'],
  ['2027-02-20', 'lantern'],
  ['2027-03-09', 'dragon_head'],
  ['2027-04-05', 'qingming'],
  ['2027-06-09', 'dragon_boat'],
  ['2027-08-08', 'qixi'],
  ['2027-08-16', 'ghost'],
  ['2027-09-15', 'mid_autumn'],
  ['2027-10-08', 'double_ninth'],
])('%s is the festival %s', (date, expectedFestival) => {
  expect(getAlmanacDay(date).festival).toBe(expectedFestival);
});

test("day 29 of a 30-day twelfth month is not New Year's Eve", () => {
  const days = listAlmanacDays('2024-02-08', '2024-02-09');

  expect(days.map(day => day.festival)).toEqual([null, 'new_years_eve']);
});

test('a leap month does not repeat a festival', () => {
  expect(getAlmanacDay('2028-06-27')).toMatchObject({
    lunarDate: { month: 5, day: 5, isLeapMonth: true },
    festival: null,
  });
});

test.each(['1900-01-01', '2100-12-31'])('the boundary date %s is supported', date => {
  expect(getAlmanacDay(date).date).toBe(date);
});

test.each(['1899-12-31', '2101-01-01', '2027-02-30', '7 January'])('%s is rejected', date => {
  expect(() => getAlmanacDay(date)).toThrow(`received ${date}`);
});
