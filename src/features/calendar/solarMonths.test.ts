import fc from 'fast-check';

import { dayNumberArbitrary, formatPillars } from '../../../test/support/births';
import {
  findSolarMonth,
  formatDateTime,
  formatDayNumber,
  getCalendarDay,
  getSolarTermInstantMs,
  listSolarMonths,
  parseDayNumber,
  solveSolarTerm,
} from '.';

const LICHUN_2024_MS = getSolarTermInstantMs(2024, 2);

test('a solar term is returned as a UTC instant', () => {
  expect(formatDateTime(LICHUN_2024_MS)).toMatch(/^2024-02-04T08:27/);
});

test('the table holds the instants that the solver finds', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1900, max: 2100 }), fc.nat(23), (year, termIndex) => {
      expect(getSolarTermInstantMs(year, termIndex)).toBe(solveSolarTerm(year, termIndex) * 1000);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the months of a year beyond the table are solved', () => {
  expect(listSolarMonths(2130)[0].startDate).toMatch(/^2130-02-0[345]$/);
});

test('the solar year starts at the instant of Lichun', () => {
  expect(findSolarMonth(LICHUN_2024_MS - 1)).toMatchObject({ solarYear: 2023, monthIndex: 11 });
  expect(findSolarMonth(LICHUN_2024_MS)).toMatchObject({ solarYear: 2024, monthIndex: 0 });
});

test('the first days of January belong to the month that starts in December', () => {
  expect(findSolarMonth(Date.UTC(2027, 0, 1))).toMatchObject({
    solarYear: 2026,
    termIndex: 22,
    startDate: '2026-12-07',
  });
});

test('a month carries the dates of its two 节', () => {
  const month = listSolarMonths(2026).find(({ pillar }) => formatPillars([pillar]) === '己亥');

  expect(month).toMatchObject({ startDate: '2026-11-07', endDate: '2026-12-07' });
});

test('a list of months continues into the next solar year', () => {
  expect(listSolarMonths(2026, 11).slice(0, 2)).toMatchObject([
    { solarYear: 2026, monthIndex: 11 },
    { solarYear: 2027, monthIndex: 0 },
  ]);
});

test('a calendar day takes the new year and month for the whole date of Lichun', () => {
  const { yearPillar, monthPillar, dayPillar } = getCalendarDay(parseDayNumber('2024-02-04'));

  expect(formatPillars([yearPillar, monthPillar, dayPillar])).toBe('甲辰 丙寅 戊戌');
});

test.each([
  ['2024-02-04', 2],
  ['2024-02-05', null],
  ['2024-12-21', 23],
])('the term index of %s is %s', (date, expected) => {
  expect(getCalendarDay(parseDayNumber(date)).termIndex).toBe(expected);
});

test('each date has the solar month of its last instant in UTC+8', () => {
  fc.assert(
    fc.property(dayNumberArbitrary, dayNumber => {
      const endOfDayMs = Date.parse(`${formatDayNumber(dayNumber)}T23:59:59.999+08:00`);

      expect(getCalendarDay(dayNumber).monthPillar).toEqual(findSolarMonth(endOfDayMs).pillar);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
