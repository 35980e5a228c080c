import { ALMANAC_RANGE, createSearchRange, moveRangeStart, shiftDate } from '.';

const RANGE = { startDate: '2027-01-08', endDate: '2027-03-08' };

test.each([
  ['2027-01-08', 9, '2027-10-07'],
  ['2027-01-08', 36, '2030-01-07'],
  ['2099-06-01', 12, '2099-12-31'],
])('a range from %s of %i months ends on %s', (startDate, monthCount, endDate) => {
  expect(createSearchRange(startDate, monthCount)).toEqual({ startDate, endDate });
});

test.each([
  ['keeps a valid end date', '2027-02-01', '2027-03-08'],
  ['moves an end date that would precede it', '2029-01-08', '2029-03-08'],
  ['moves an end date that would be over three years later', '2021-01-08', '2021-03-08'],
  ['stops at the last supported date', '2099-12-01', '2099-12-31'],
])('a new start date %s', (_behavior, startDate, endDate) => {
  expect(moveRangeStart(RANGE, startDate)).toEqual({ startDate, endDate });
});

test('shiftDate selects the last day of a shorter month', () => {
  expect(shiftDate('2027-01-31', 1, 'month', RANGE)).toBe('2027-02-28');
});

test('shiftDate enters a month that is only partly within the range', () => {
  expect(shiftDate('2027-02-20', 1, 'month', RANGE)).toBe('2027-03-08');
});

test.each([
  ['1901-01-15', -1, 'month'],
  ['2099-12-15', 1, 'month'],
  ['1901-01-01', -1, 'day'],
  ['2099-12-31', 1, 'day'],
] as const)('shiftDate does not move %s by %i %s out of the almanac', (date, stepCount, unit) => {
  expect(shiftDate(date, stepCount, unit, ALMANAC_RANGE)).toBe(date);
});
