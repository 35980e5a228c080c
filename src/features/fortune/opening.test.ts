import { createBirth } from '../../../test/support/births';
import { computeChart } from '../chart';
import { BRANCH_GLYPHS } from '../cycle';
import { findDifferingLunarBranch, getDayPeriod, isOpeningDue } from './opening';

test('the Opening screen is due when it was never hidden', () => {
  expect(isOpeningDue('2027-01-07', null)).toBe(true);
});

test('the Opening screen is due from openingHiddenUntil onwards', () => {
  const dates = ['2027-01-07', '2027-01-08', '2027-01-09'];

  expect(dates.map(today => isOpeningDue(today, '2027-01-08'))).toEqual([false, true, true]);
});

test.each([
  ['04:59', 'evening'],
  ['05:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('%s is in the %s', (time, expectedPeriod) => {
  expect(getDayPeriod(time)).toBe(expectedPeriod);
});

test.each([
  ['after Lichun and before lunar New Year', '1988-02-10', '卯'],
  ['after lunar New Year and before Lichun', '1990-01-30', '午'],
])('a birth %s has a different lunar animal', (_, birthDate, expectedGlyph) => {
  const chart = computeChart(createBirth({ birthDate }));

  expect(findDifferingLunarBranch(chart, birthDate)).toBe(BRANCH_GLYPHS.indexOf(expectedGlyph));
});

test('a birth in midyear has one animal', () => {
  expect(findDifferingLunarBranch(computeChart(createBirth()), '1990-06-15')).toBeNull();
});
