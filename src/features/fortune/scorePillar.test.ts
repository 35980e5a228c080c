import { createBirth, parsePillars } from '../../../test/support/births';
import { sampleCharts } from '../../../test/support/sampleCharts';
import { computeChart } from '../chart';
import { getTone, scorePillar } from './scorePillar';
import type { LoveStar } from './types';

/** 庚午 壬午 辛亥 癸巳: a weak 辛 woman who favours Earth, then Metal, and has least Wood and most Water. */
const chart = computeChart(createBirth());

function scoreGlyphs(pillarGlyphs: string, loveStar: LoveStar = 'auto', natalChart = chart) {
  const [pillar] = parsePillars(pillarGlyphs);
  return scorePillar(natalChart, pillar, loveStar);
}

function listKeys(factors: { key: string }[]) {
  return factors.map(factor => factor.key);
}

test('a total lists its factors strongest first', () => {
  const fortune = scoreGlyphs('丙戌');

  expect(fortune.total).toBe(69);
  expect(fortune.factors).toMatchObject([
    { key: 'branch_element', delta: 12, reading: { element: 'earth', tenGod: 'direct_resource' } },
    { key: 'stem_element', delta: -10, reading: { element: 'fire', tenGod: 'direct_officer' } },
    { key: 'stem_combination', delta: 3 },
    { key: 'trine', delta: 2, position: 'year' },
    { key: 'trine', delta: 2, position: 'month' },
  ]);
});

test('an element raises the total exactly when the chart favours it', () => {
  for (const natalChart of sampleCharts(200)) {
    const raisingElements = ['甲寅', '丙午', '戊辰', '庚申', '壬子']
      .flatMap(glyphs => scoreGlyphs(glyphs, 'auto', natalChart).factors)
      .flatMap(factor =>
        factor.kind === 'element' && factor.delta > 0 ? [factor.reading.element] : [],
      );

    expect(new Set(raisingElements)).toEqual(new Set(natalChart.favorableElements));
  }
});

test.each([
  ['love', 'day', '癸巳'],
  ['health', 'day', '癸巳'],
  ['career', 'month', '壬子'],
  ['social', 'year', '壬子'],
] as const)('%s is lowered by a clash with the %s branch', (area, position, glyphs) => {
  const clashes = scoreGlyphs(glyphs).areaFactors[area].filter(factor => factor.key === 'clash');

  expect(clashes).toMatchObject([{ position }]);
  expect(clashes[0].delta).toBeLessThan(0);
});

test.each([
  ['peach_blossom', 'love', '辛卯'],
  ['red_phoenix', 'love', '丁酉'],
  ['nobleman', 'social', '庚寅'],
  ['prosperity', 'wealth', '丁酉'],
  ['element_balance', 'health', '甲辰'],
] as const)('%s raises %s', (key, area, glyphs) => {
  const factor = scoreGlyphs(glyphs).areaFactors[area].find(candidate => candidate.key === key);

  expect(factor?.delta).toBeGreaterThan(0);
});

test.each([
  ['rival', 'wealth', '庚辰'],
  ['rival', 'love', '壬辰'],
  ['officer_conflict', 'career', '壬辰'],
  ['element_balance', 'health', '壬辰'],
] as const)('%s lowers %s', (key, area, glyphs) => {
  const factor = scoreGlyphs(glyphs).areaFactors[area].find(candidate => candidate.key === key);

  expect(factor?.delta).toBeLessThan(0);
});

test('a Wealth stem is heavy only for a weak chart that already has much Wealth', () => {
  const wealthyChart = { ...chart, elementShares: { ...chart.elementShares, wood: 0.4 } };

  expect(listKeys(scoreGlyphs('甲辰', 'auto', wealthyChart).areaFactors.wealth)).toContain(
    'heavy_wealth',
  );
  expect(listKeys(scoreGlyphs('甲辰').areaFactors.wealth)).not.toContain('heavy_wealth');
});

test.each([
  ['female', 'auto', '丙辰', '甲辰'],
  ['male', 'auto', '甲辰', '丙辰'],
  ['female', 'wealth', '甲辰', '丙辰'],
  ['male', 'officer', '丙辰', '甲辰'],
] as const)(
  'for gender %s and loveStar %s, %s governs love and %s does not',
  (gender, loveStar, rulerGlyphs, otherGlyphs) => {
    const natalChart = computeChart(createBirth({ gender }));

    expect(listKeys(scoreGlyphs(rulerGlyphs, loveStar, natalChart).areaFactors.love)).toContain(
      'stem_ruler',
    );
    expect(listKeys(scoreGlyphs(otherGlyphs, loveStar, natalChart).areaFactors.love)).not.toContain(
      'stem_ruler',
    );
  },
);

test('the tone changes at each threshold', () => {
  expect([49, 50, 69, 70].map(getTone)).toEqual(['low', 'steady', 'steady', 'high']);
});
