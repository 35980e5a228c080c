import fc from 'fast-check';

import { birthArbitrary, createBirth, formatPillars } from '../../../test/support/births';
import { isValidDate } from '../calendar';
import { computeChart, findLuckCycle, listSolarYears } from '.';

test.each([
  ['male', '癸未 甲申 乙酉'],
  ['female', '辛巳 庚辰 己卯'],
])('a %s born in the 壬午 month of a yang year starts with %s', (gender, expected) => {
  expect(formatPillars(computeChart(createBirth({ gender })).luckCycles.slice(0, 3))).toBe(
    expected,
  );
});

test('three days from the 节 count as one year', () => {
  // 芒种 was on 6 June at 06:46, 9.22 days before the birth.
  const chart = computeChart(createBirth());

  expect(chart.luckStartAgeYears).toBeCloseTo(3.07, 2);
  expect(chart.luckCycles[0]).toMatchObject({ startAge: 3, startDate: '1993-07-11' });
});

test('each cycle starts on an existing date, where the previous one ends', () => {
  fc.assert(
    fc.property(birthArbitrary, birth => {
      const { luckCycles } = computeChart(birth);
      const startDates = luckCycles.map(cycle => cycle.startDate);

      expect(startDates.filter(isValidDate)).toHaveLength(10);
      expect(startDates.slice(1)).toEqual(luckCycles.slice(0, -1).map(cycle => cycle.endDate));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['2003-07-10', 3],
  ['2003-07-11', 13],
])('%s is in the cycle that starts at age %i', (date, expected) => {
  expect(findLuckCycle(computeChart(createBirth()), date).startAge).toBe(expected);
});

test('a date before the first cycle has no cycle', () => {
  expect(findLuckCycle(computeChart(createBirth()), '1991-01-01')).toBeNull();
});

test('a period that starts in January includes the previous Lichun year', () => {
  expect(listSolarYears('2020-01-15', '2022-06-01')).toEqual([2019, 2020, 2021, 2022]);
});
