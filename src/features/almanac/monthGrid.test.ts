import { formatLunarGlyphs, getAlmanacDay, getCellGlyphs, groupIntoWeeks, listMonthDays } from '.';

test.each([
  [0, 5],
  [1, 4],
])('with firstWeekday %i, Friday 2027-01-01 is in column %i', (firstWeekday, expectedIndex) => {
  const [firstWeek] = groupIntoWeeks(listMonthDays('2027-01-20'), firstWeekday);

  expect(firstWeek.findIndex(day => day?.date === '2027-01-01')).toBe(expectedIndex);
});

test.each([
  ['2027-02-01', 4],
  ['2027-01-01', 5],
  ['2027-05-01', 6],
])('the month of %s fills %i weeks from Monday', (date, expectedWeekCount) => {
  const days = listMonthDays(date);

  const weeks = groupIntoWeeks(days, 1);

  expect(weeks.map(week => week.length)).toEqual(Array(expectedWeekCount).fill(7));
  expect(weeks.flat().filter(day => day !== null)).toEqual(days);
});

test.each([
  ['lunar day', '2027-01-09', '初二'],
  ['first day of a month', '2027-01-08', '腊月'],
  ['first day of a leap month', '2025-07-25', '闰六'],
  ['solar term', '2027-01-20', '大寒'],
  ['festival', '2027-02-06', '春节'],
])('the cell of a %s (%s) shows %s', (_kind, date, expectedGlyphs) => {
  expect(getCellGlyphs(getAlmanacDay(date))).toBe(expectedGlyphs);
});

test('formatLunarGlyphs names a leap month', () => {
  expect(formatLunarGlyphs({ year: 2025, month: 6, day: 21, isLeapMonth: true })).toBe(
    '闰六月廿一',
  );
});
