import { readVectors } from '../../../test/support/vectors';
import { MOUNTAINS } from '../compass';
import { getTermGlyph } from '../glossary';
import { computeFlyingStarChart, findAdjacentChart, hasReplacementChart } from './chart';
import { getPeriod, PERIODS } from './periods';

type ChartVector = {
  period: number;
  facing: string;
  sitting: string;
  palaces: object;
  pattern: string;
};

const DEGREES_BY_GLYPH = Object.fromEntries(
  MOUNTAINS.map(({ termId, centerDegrees }) => [getTermGlyph(termId), centerDegrees]),
);

describe('standard chart', () => {
  test.each(readVectors<ChartVector>('flying_stars.jsonl'))(
    'period $period facing $facing matches the reference vector',
    ({ period, facing, sitting, palaces, pattern }) => {
      const chart = computeFlyingStarChart({ period, facingDegrees: DEGREES_BY_GLYPH[facing] });

      expect(chart.palaces).toEqual(palaces);
      expect(getTermGlyph(chart.sitting.termId)).toBe(sitting);
      expect(chart.pattern && getTermGlyph(`pattern.${chart.pattern}`)).toBe(pattern);
    },
  );

  test.each([
    ['prosperous', 48],
    ['reversed', 48],
    ['double_facing', 60],
    ['double_sitting', 60],
  ])('the %s pattern occurs in %i of all period and mountain pairs', (pattern, expectedCount) => {
    const charts = PERIODS.flatMap(period =>
      MOUNTAINS.map(({ centerDegrees }) =>
        computeFlyingStarChart({ period, facingDegrees: centerDegrees }),
      ),
    );

    expect(charts.filter(chart => chart.pattern === pattern)).toHaveLength(expectedCount);
  });

  test('the second and third mountains of a direction have the same stars', () => {
    expect(findAdjacentChart({ period: 9, facingDegrees: 187 }, 0)?.hasSameStars).toBe(true);
  });

  test('a facing far from a boundary has no adjacent chart', () => {
    expect(findAdjacentChart({ period: 9, facingDegrees: 180 }, 2)).toBeNull();
  });

  test.each([NaN, Infinity])('rejects facingDegrees %d', facingDegrees => {
    expect(() => computeFlyingStarChart({ period: 8, facingDegrees })).toThrow(/^facingDegrees/);
  });

  test.each([0, 10, 8.5, NaN])('rejects period %d', period => {
    expect(() => computeFlyingStarChart({ period, facingDegrees: 0 })).toThrow(RangeError);
  });
});

describe('a home built in 2019 that faces 172°', () => {
  const period = getPeriod(2019);
  const chart = computeFlyingStarChart({ period, facingDegrees: 172 });

  test('sits on 壬 and faces 丙 with the double 8 in the north', () => {
    expect(getTermGlyph(chart.sitting.termId)).toBe('壬');
    expect(getTermGlyph(chart.facing.termId)).toBe('丙');
    expect(chart.palaces.N).toMatchObject({ mountainStar: 8, waterStar: 8 });
  });

  test('has a second chart at 173° with the double 8 in the south', () => {
    const adjacent = findAdjacentChart({ period, facingDegrees: 172 }, 0);

    expect(adjacent).toMatchObject({ facingDegrees: 173, hasSameStars: false });
    expect(adjacent?.chart.palaces.S).toMatchObject({ mountainStar: 8, waterStar: 8 });
  });
});

describe('replacement chart', () => {
  test.each([
    [184.5, false],
    [184.6, true],
    [355.5, false],
    [355.4, true],
  ])('availability at %d° is %s', (facingDegrees, expected) => {
    expect(hasReplacementChart(facingDegrees)).toBe(expected);
  });

  test('is not applied by default', () => {
    const { palaces } = computeFlyingStarChart({ period: 8, facingDegrees: 186 });

    expect(palaces.C).toMatchObject({ mountainStar: 4, waterStar: 3 });
  });

  test('is not applied near the centre of a mountain', () => {
    const input = { period: 8, facingDegrees: 181, usesReplacementChart: true };

    expect(computeFlyingStarChart(input).palaces.C).toMatchObject({
      mountainStar: 4,
      waterStar: 3,
    });
  });

  test('replaces the centre stars and keeps their flight directions', () => {
    // Mountain star 4 has 巽 (6, forward) and water star 3 has 卯 (2, backward).
    const input = { period: 8, facingDegrees: 186, usesReplacementChart: true };

    const { palaces } = computeFlyingStarChart(input);

    expect(palaces.C).toMatchObject({ mountainStar: 6, waterStar: 2 });
    expect(palaces.NW).toMatchObject({ mountainStar: 7, waterStar: 1 });
  });

  test('keeps star 5 in the centre', () => {
    const input = { period: 9, facingDegrees: 186, usesReplacementChart: true };

    expect(computeFlyingStarChart(input).palaces.C).toMatchObject({
      mountainStar: 5,
      waterStar: 6,
    });
  });
});
