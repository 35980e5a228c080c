import { createBirth, parsePillars } from '../../../test/support/births';
import { analyzeTransit, computeChart, findPillarRelations } from '.';

// 庚午 壬午 辛亥 癸巳, which favours Earth and Metal.
const CHART = computeChart(createBirth());

function analyzePillar(text, chart = CHART) {
  return analyzeTransit(chart, parsePillars(text)[0]);
}

test('natal relations are found between every pair of pillars', () => {
  expect(findPillarRelations(CHART.pillars)).toEqual([
    { kind: 'punishment', firstIndex: 0, secondIndex: 1 },
    { kind: 'clash', firstIndex: 2, secondIndex: 3 },
  ]);
});

test('a transit has the Ten Gods of its stem and of its main hidden stem', () => {
  expect(analyzePillar('丙午')).toMatchObject({
    pillar: { tenGod: 'direct_officer' },
    branchTenGod: 'seven_killings',
  });
});

test.each([
  ['戊申', 'supportive'],
  ['戊寅', 'mixed'],
  ['丙午', 'demanding'],
])('the favourable elements of %s make it %s', (pillar, expected) => {
  expect(analyzePillar(pillar).tone).toBe(expected);
});

test('a transit lists only its own relations with the natal pillars', () => {
  expect(analyzePillar('丙子').relations).toEqual([
    { kind: 'clash', firstIndex: 0, secondIndex: 4 },
    { kind: 'clash', firstIndex: 1, secondIndex: 4 },
    { kind: 'stem_combination', firstIndex: 2, secondIndex: 4 },
  ]);
});

test('a transit has no relation with an unknown hour', () => {
  const threePillarChart = computeChart(createBirth({ birthTime: null }));

  expect(analyzePillar('己酉').relations).toMatchObject([{ kind: 'trine', firstIndex: 3 }]);
  expect(analyzePillar('己酉', threePillarChart).relations).toEqual([]);
});
