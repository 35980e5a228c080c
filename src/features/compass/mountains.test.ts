import { getTermGlyph } from '../glossary';
import {
  findHeadingAcrossBoundary,
  findMountain,
  getOppositeMountain,
  MOUNTAINS,
} from './mountains';

const GLYPHS_FROM_NORTH = [...'子癸丑艮寅甲卯乙辰巽巳丙午丁未坤申庚酉辛戌乾亥壬'];

const BOUNDARIES = GLYPHS_FROM_NORTH.map((before, index) => ({
  degrees: 7.5 + 15 * index,
  before,
  after: GLYPHS_FROM_NORTH[(index + 1) % 24],
}));

test.each(BOUNDARIES)('$before changes to $after at $degrees', ({ degrees, before, after }) => {
  expect(getTermGlyph(findMountain(degrees - 0.01).termId)).toBe(before);
  expect(getTermGlyph(findMountain(degrees).termId)).toBe(after);
});

test('the yang mountains are the traditional twelve', () => {
  const glyphs = MOUNTAINS.filter(({ isYang }) => isYang).map(({ termId }) => getTermGlyph(termId));

  expect(new Set(glyphs)).toEqual(new Set('壬丙甲庚乾坤艮巽寅申巳亥'));
});

test('the opposite mountain has the same position in the opposite direction', () => {
  expect(getOppositeMountain(findMountain(172))).toMatchObject({
    direction: 'N',
    positionIndex: 0,
  });
});

test('rejects a heading that is not finite', () => {
  expect(() => findMountain(NaN)).toThrow(RangeError);
});

test.each([
  [171, 0, 173],
  [170.9, 0, null],
  [174, 0, 172],
  [169, 2, 173],
  [168.9, 2, null],
  [353, 0, 352],
  [7, 0, 8],
])('across the boundary from %d° ± %d° is %s', (headingDegrees, errorDegrees, expected) => {
  expect(findHeadingAcrossBoundary(headingDegrees, errorDegrees)).toBe(expected);
});
