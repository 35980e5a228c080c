import { isChildOnDate } from './childReports';

test.each([
  ['2028-03-09', true],
  ['2028-03-10', false],
])('isChildOnDate for a birth on 2010-03-10 and date %s returns %s', (date, expected) => {
  expect(isChildOnDate('2010-03-10', date)).toBe(expected);
});
