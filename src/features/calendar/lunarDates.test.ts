import fc from 'fast-check';

import { dayNumberArbitrary } from '../../../test/support/births';
import {
  convertLunarToSolar,
  formatDayNumber,
  getLunarDate,
  listLunarMonths,
  parseDayNumber,
} from '.';

test('a leap month converts to the date after its ordinary month', () => {
  expect(convertLunarToSolar({ year: 2025, month: 6, day: 1, isLeapMonth: true })).toBe(
    '2025-07-25',
  );
});

test.each([
  [2027, '2027-02-06'],
  [2030, '2030-02-03'],
])('the New Year of %i, a new moon near midnight, is %s', (year, expected) => {
  expect(convertLunarToSolar({ year, month: 1, day: 1, isLeapMonth: false })).toBe(expected);
});

test('the leap month is listed after the month whose number it repeats', () => {
  expect(listLunarMonths(2033).slice(10)).toMatchObject([
    { month: 11, isLeapMonth: false },
    { month: 11, isLeapMonth: true },
    { month: 12, isLeapMonth: false },
  ]);
});

test('the first supported date belongs to the previous lunar year', () => {
  expect(getLunarDate(parseDayNumber('1900-01-01'))).toEqual({
    year: 1899,
    month: 12,
    day: 1,
    isLeapMonth: false,
  });
});

test.each([
  ['a leap month that the year lacks', { year: 2024, month: 6, day: 1, isLeapMonth: true }],
  ['the thirtieth day of a short month', { year: 2025, month: 6, day: 30, isLeapMonth: true }],
  ['a year outside the table', { year: 1800, month: 1, day: 1, isLeapMonth: false }],
])('convertLunarToSolar rejects %s', (_description, lunarDate) => {
  expect(() => convertLunarToSolar(lunarDate)).toThrow(RangeError);
});

test('convertLunarToSolar inverts getLunarDate', () => {
  fc.assert(
    fc.property(dayNumberArbitrary, dayNumber => {
      expect(convertLunarToSolar(getLunarDate(dayNumber))).toBe(formatDayNumber(dayNumber));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
