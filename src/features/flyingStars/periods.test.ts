import { findPeriodChange, getPeriod } from './periods';

test.each([
  [1863, 9],
  [1864, 1],
  [2003, 7],
  [2004, 8],
  [2023, 8],
  [2024, 9],
  [2044, 1],
])('solar year %i is in period %i', (solarYear, expected) => {
  expect(getPeriod(solarYear)).toBe(expected);
});

test('the period changes at the Lichun of a boundary year', () => {
  expect(findPeriodChange(2024)).toEqual({ date: '2024-02-04', periodBefore: 8, periodAfter: 9 });
});

test('a boundary year before the solar term table has a change date', () => {
  expect(findPeriodChange(1864)).toEqual({ date: '1864-02-04', periodBefore: 9, periodAfter: 1 });
});

test('a year inside a period has no change', () => {
  expect(findPeriodChange(2023)).toBeNull();
});
