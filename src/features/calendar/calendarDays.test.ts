import { findCurrentSolarTerm, getCalendarDay, listCalendarDays, parseDayNumber } from '.';

test('listCalendarDays equals getCalendarDay on each day of three years', () => {
  const startDayNumber = parseDayNumber('2026-12-30');

  const days = listCalendarDays(startDayNumber, 1096);

  expect(days).toEqual(
    Array.from({ length: 1096 }, (_, offset) => getCalendarDay(startDayNumber + offset)),
  );
});

test.each([
  ['2027-01-04', 23],
  ['2027-01-05', 0],
  ['2027-01-19', 0],
  ['2027-01-20', 1],
  ['2027-12-31', 23],
])('the current solar term of %s has index %i', (date, expectedIndex) => {
  expect(findCurrentSolarTerm(parseDayNumber(date)).termIndex).toBe(expectedIndex);
});
