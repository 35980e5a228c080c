import { parsePillars } from '../../../test/support/births';
import {
  BRANCH_GLYPHS,
  ELEMENT_ROLES,
  formatPillar,
  getBranchElement,
  getBranchRelations,
  getCycleIndex,
  getCyclePillar,
  getHourPillar,
  getLifeStageIndex,
  getMonthPillar,
  getRoleElement,
  getTenGod,
  getVoidBranches,
  getYearPillar,
  isStemCombination,
  parseBranches,
  parseStems,
  reduceToDigit,
  shiftPillar,
  STEM_GLYPHS,
} from '.';

function listMatchingPairs(glyphs, isMatch) {
  return [...glyphs].flatMap((firstGlyph, first) =>
    [...glyphs].flatMap((secondGlyph, second) =>
      first <= second && isMatch(first, second) ? [firstGlyph + secondGlyph] : [],
    ),
  );
}

describe('the sixty-cycle', () => {
  test('getCycleIndex inverts getCyclePillar', () => {
    const indexes = [...Array(60).keys()];

    expect(indexes.map(getCyclePillar).map(getCycleIndex)).toEqual(indexes);
  });

  test('shifting back from the first pillar wraps to the last', () => {
    expect(formatPillar(shiftPillar(getCyclePillar(0), -1))).toBe('癸亥');
  });

  test.each([
    [1900, '庚子'],
    [1984, '甲子'],
    [2026, '丙午'],
  ])('the year %i is %s', (year, expected) => {
    expect(formatPillar(getYearPillar(year))).toBe(expected);
  });

  test('the first month of a 戊 year is 甲寅', () => {
    expect(formatPillar(getMonthPillar(1988, 0))).toBe('甲寅');
  });

  test.each([
    [0, '甲子'],
    [59, '甲子'],
    [60, '乙丑'],
    [1379, '乙亥'],
    [1380, '丙子'],
  ])('minute %i of a 甲 day is in hour %s', (minuteOfDay, expected) => {
    expect(formatPillar(getHourPillar(getCyclePillar(0), minuteOfDay))).toBe(expected);
  });

  test.each([
    [1990, 1],
    [1998, 9],
    [0, 9],
    [-1, 8],
  ])('reduceToDigit maps %i to %i', (value, expected) => {
    expect(reduceToDigit(value)).toBe(expected);
  });
});

describe('elements and Ten Gods', () => {
  test('roles follow the generating order from the reference element', () => {
    const elements = ELEMENT_ROLES.map(role => getRoleElement('metal', role));

    expect(elements).toEqual(['metal', 'water', 'wood', 'fire', 'earth']);
  });

  test('a branch takes the element of its main hidden stem', () => {
    expect(parseBranches('子丑寅巳申').map(getBranchElement)).toEqual([
      'water',
      'earth',
      'wood',
      'fire',
      'metal',
    ]);
  });

  test.each([
    ['甲辛', 'direct_officer'],
    ['甲庚', 'seven_killings'],
    ['辛庚', 'rob_wealth'],
    ['辛癸', 'eating_god'],
    ['癸丙', 'direct_wealth'],
    ['丙甲', 'indirect_resource'],
  ])('the Day Master and stem %s give %s', (glyphs, expected) => {
    expect(getTenGod(...parseStems(glyphs))).toBe(expected);
  });
});

describe('relations', () => {
  test.each([
    ['combination', '子丑 寅亥 卯戌 辰酉 巳申 午未'],
    ['trine', '子辰 子申 丑巳 丑酉 寅午 寅戌 卯未 卯亥 辰申 巳酉 午戌 未亥'],
    ['clash', '子午 丑未 寅申 卯酉 辰戌 巳亥'],
    ['harm', '子未 丑午 寅巳 卯辰 申亥 酉戌'],
    ['punishment', '子卯 丑未 丑戌 寅巳 寅申 辰辰 巳申 午午 未戌 酉酉 亥亥'],
  ])('the %s pairs are exactly %s', (relation, expected) => {
    const pairs = listMatchingPairs(BRANCH_GLYPHS, (first, second) =>
      getBranchRelations(first, second).includes(relation),
    );

    expect(pairs.join(' ')).toBe(expected);
  });

  test('stems five apart combine', () => {
    expect(listMatchingPairs(STEM_GLYPHS, isStemCombination).join(' ')).toBe(
      '甲己 乙庚 丙辛 丁壬 戊癸',
    );
  });
});

describe('pillar attributes', () => {
  test('a yang stem passes through the life stages forward', () => {
    expect(parseBranches('亥子卯').map(branch => getLifeStageIndex(0, branch))).toEqual([0, 1, 4]);
  });

  test('a yin stem passes through the life stages backward', () => {
    expect(parseBranches('午巳寅').map(branch => getLifeStageIndex(1, branch))).toEqual([0, 1, 4]);
  });

  test('the void branches are the two that the ten-day cycle omits', () => {
    expect(parsePillars('癸酉 辛亥').map(getVoidBranches)).toEqual(
      ['戌亥', '寅卯'].map(parseBranches),
    );
  });
});
