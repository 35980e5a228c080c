import fc from 'fast-check';

import { birthArbitrary, createBirth } from '../../../test/support/births';
import { computeChart } from '../chart';
import { computeCompatibility } from '.';

// 庚午 壬午 辛亥 癸巳, which favours Earth and Metal.
const FIRST_CHART = computeChart(createBirth());

function compareWith(overrides) {
  return computeCompatibility(FIRST_CHART, computeChart(createBirth(overrides)));
}

test.each([
  ['丙', { kind: 'combination', tone: 'harmonious' }, '1990-06-20'],
  ['庚', { kind: 'same_element', tone: 'neutral' }, '1990-06-14'],
  ['壬', { kind: 'generates', sourceIndex: 0 }, '1990-06-16'],
  ['戊', { kind: 'generates', sourceIndex: 1 }, '1990-06-22'],
  ['甲', { kind: 'controls', sourceIndex: 0 }, '1990-06-18'],
  ['丁', { kind: 'controls', sourceIndex: 1 }, '1990-06-21'],
])('the Day Masters 辛 and %s give %j', (_stem, expected, birthDate) => {
  expect(compareWith({ birthDate }).dayMaster).toMatchObject(expected);
});

test.each([
  ['寅', { relation: 'combination', tone: 'harmonious' }, '1990-06-18'],
  ['巳', { relation: 'clash', tone: 'challenging' }, '1990-06-21'],
  ['子', { relation: null, tone: 'neutral' }, '1990-06-16'],
])('the day branches 亥 and %s give %j', (_branch, expected, birthDate) => {
  expect(compareWith({ birthDate }).dayBranch).toEqual([expected]);
});

test('a Horse year and a Tiger year form a trine', () => {
  expect(compareWith({ birthDate: '1986-06-15' }).yearBranch).toEqual([
    { relation: 'trine', tone: 'harmonious' },
  ]);
});

test('a chart supplies the favourable elements that make up a fifth of it', () => {
  // The chart is 27% Metal and 10% Earth.
  expect(compareWith({}).supplies[1]).toEqual({
    sourceIndex: 1,
    elements: ['metal'],
    tone: 'harmonious',
  });
});

test('an unknown birth time makes the result approximate', () => {
  expect(compareWith({ birthTime: null }).isApproximate).toBe(true);
});

test('the verdict does not depend on the order of the two people', () => {
  const chartArbitrary = birthArbitrary.map(computeChart);
  fc.assert(
    fc.property(chartArbitrary, chartArbitrary, (first, second) => {
      expect(computeCompatibility(first, second).verdict).toBe(
        computeCompatibility(second, first).verdict,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
