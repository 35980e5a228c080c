import fc from 'fast-check';

import { birthArbitrary, createBirth, parsePillars } from '../../../test/support/births';
import { ELEMENTS } from '../cycle';
import { computeChart } from './computeChart';
import { analyzeElements } from './elementAnalysis';

function analyzePillars(text) {
  return analyzeElements(parsePillars(text));
}

test('stems weigh 100, branches split 100 among their hidden stems, and the month branch 150', () => {
  // Fire: 70 from the year's 午, 105 from the month's 午 and 60 from 巳.
  expect(analyzePillars('庚午 壬午 辛亥 癸巳').elementCounts).toEqual({
    wood: 30,
    fire: 235,
    earth: 85,
    metal: 230,
    water: 270,
  });
});

test.each([
  ['庚午 壬午 辛亥 癸巳', 315, 'weak'],
  ['甲子 癸酉 甲午 庚午', 400, 'balanced'],
  ['甲寅 丁卯 甲子 庚午', 510, 'strong'],
])('%s has a support of %i in 850 and is %s', (pillars, supportWeight, strength) => {
  expect(analyzePillars(pillars)).toMatchObject({ supportShare: supportWeight / 850, strength });
});

test.each([
  ['officer', ['water', 'wood'], '庚申 乙酉 甲申 庚午'],
  ['output', ['water', 'wood'], '丙午 甲午 甲午 庚午'],
  ['wealth', ['wood', 'water'], '戊戌 己未 甲戌 戊辰'],
  ['resource', ['earth', 'fire', 'metal'], '壬子 壬子 甲子 庚午'],
  ['companion', ['metal', 'fire', 'earth'], '甲寅 丁卯 甲子 庚午'],
])('a Wood Day Master with excess %s favours %j', (excessRole, favorableElements, pillars) => {
  expect(analyzePillars(pillars)).toMatchObject({ excessRole, favorableElements });
});

test.each([
  ['壬子 壬子 甲子 庚午', 'fire'],
  ['庚午 壬午 辛亥 癸巳', 'water'],
  ['甲寅 丁卯 甲子 庚午', null],
])('the climate element of %s is %s', (pillars, expected) => {
  expect(analyzePillars(pillars).climateElement).toBe(expected);
});

test('a balanced chart favours its climate element before those of its side', () => {
  expect(analyzePillars('庚午 戊子 甲寅 丁卯')).toMatchObject({
    strength: 'balanced',
    favorableElements: ['fire', 'water', 'wood'],
    unfavorableElements: ['earth', 'metal'],
  });
});

test('a support of exactly half falls on the weak side', () => {
  expect(analyzePillars('壬寅 戊申 甲寅 丙寅')).toMatchObject({
    supportShare: 0.5,
    favorableElements: ['water', 'wood'],
  });
});

test.each([
  ['very weak with no root', true, '戊戌 辛酉 甲戌 庚午'],
  ['very weak with a root', false, '戊戌 辛酉 甲辰 庚午'],
  ['very strong', true, '癸卯 乙卯 甲子 乙亥'],
])('a chart that is %s has the follow flag %s', (_description, expected, pillars) => {
  expect(analyzePillars(pillars).isPossibleFollowChart).toBe(expected);
});

test('lucky items follow the favourable elements, not the scarcest one', () => {
  expect(computeChart(createBirth())).toMatchObject({
    favorableElements: ['earth', 'metal'],
    luckyNumbers: [5, 10, 4, 9],
    luckyDirections: ['NE', 'SW', 'W'],
    luckyColours: ['yellow', 'brown', 'white', 'gold'],
  });
});

test('every element is either favourable or unfavourable', () => {
  fc.assert(
    fc.property(birthArbitrary, birth => {
      const { favorableElements, unfavorableElements } = computeChart(birth);

      expect([...favorableElements, ...unfavorableElements].sort()).toEqual([...ELEMENTS].sort());
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['12:00', 850],
  [null, 650],
])('with birthTime %s the weights always total %i', (birthTime, expected) => {
  fc.assert(
    fc.property(birthArbitrary, birth => {
      const weights = Object.values(computeChart({ ...birth, birthTime }).elementCounts);

      expect(weights.reduce((sum, weight) => sum + weight)).toBe(expected);
    }),
    { seed: 1 },
  );
});
