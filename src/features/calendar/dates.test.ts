import fc from 'fast-check';

import { dayNumberArbitrary } from '../../../test/support/births';
import {
  addDays,
  addMonths,
  countWholeYears,
  formatDateTime,
  formatDayNumber,
  getWeekday,
  parseDayNumber,
  parseMinuteOfDay,
} from './dates';

test('parseDayNumber inverts formatDayNumber', () => {
  fc.assert(
    fc.property(dayNumberArbitrary, dayNumber => {
      expect(parseDayNumber(formatDayNumber(dayNumber))).toBe(dayNumber);
    }),
    { seed: 1 },
  );
});

test.each(['1900-02-29', '2027-04-31', '2027-13-01', '2027-1-1', ''])(
  'parseDayNumber rejects "%s"',
  date => {
    expect(() => parseDayNumber(date)).toThrow(RangeError);
  },
);

test.each(['24:00', '12:60', '7:30', ''])('parseMinuteOfDay rejects "%s"', time => {
  expect(() => parseMinuteOfDay(time)).toThrow(RangeError);
});

test('addDays counts the leap day', () => {
  expect(addDays('2000-02-28', 2)).toBe('2000-03-01');
});

test('addMonths clamps to the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each([
  ['2027-01-06', 17],
  ['2027-01-07', 18],
])('a person born on 2009-01-07 is on %s aged %i', (date, expected) => {
  expect(countWholeYears('2009-01-07', date)).toBe(expected);
});

test('getWeekday handles dates before the Unix epoch', () => {
  expect(getWeekday(parseDayNumber('1900-01-01'))).toBe(1);
});

test('formatDateTime applies the UTC offset', () => {
  expect(formatDateTime(Date.UTC(2027, 0, 1), -210)).toBe('2026-12-31T20:30:00');
});
