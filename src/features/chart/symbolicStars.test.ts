import { parsePillars } from '../../../test/support/births';
import { BRANCH_GLYPHS, getCyclePillar, STEM_GLYPHS } from '../cycle';
import { findSymbolicStars } from './symbolicStars';

const NATAL_PILLARS = parsePillars('戊午 庚申 甲子 丁卯');

function listCarriers(star, glyphs, natalPillars = NATAL_PILLARS) {
  return [...glyphs]
    .filter((_, index) => findSymbolicStars(natalPillars, getCyclePillar(index)).includes(star))
    .join('');
}

test.each([
  ['nobleman', '丑未'],
  ['academic', '巳'],
  ['prosperity', '寅'],
  ['goat_blade', '卯'],
  ['golden_carriage', '辰'],
  ['taiji', '子午'],
])('a 甲 day has the %s star in %s', (star, expected) => {
  expect(listCarriers(star, BRANCH_GLYPHS)).toBe(expected);
});

test.each([
  ['peach_blossom', '卯酉'],
  ['travelling_horse', '寅申'],
  ['canopy', '辰戌'],
  ['general', '子午'],
  ['robbery', '巳亥'],
  ['lost_spirit', '巳亥'],
])('a 午 year and a 子 day have the %s star in %s', (star, expected) => {
  expect(listCarriers(star, BRANCH_GLYPHS)).toBe(expected);
});

test.each([
  ['calamity', '子'],
  ['red_phoenix', '酉'],
  ['heavenly_joy', '卯'],
  ['solitary', '申'],
  ['lonesome', '辰'],
])('a 午 year has the %s star in %s', (star, expected) => {
  expect(listCarriers(star, BRANCH_GLYPHS)).toBe(expected);
});

test.each([
  ['monthly_virtue', '壬'],
  ['heavenly_virtue', '癸'],
])('a 申 month has the %s star in the stem %s', (star, expected) => {
  expect(listCarriers(star, STEM_GLYPHS)).toBe(expected);
});

test('the Heavenly Virtue of a 午 month is a branch', () => {
  expect(listCarriers('heavenly_virtue', BRANCH_GLYPHS, parsePillars('庚午 壬午 辛亥'))).toBe('亥');
});

test('a yin Day Master has no Goat Blade', () => {
  expect(listCarriers('goat_blade', BRANCH_GLYPHS, parsePillars('庚午 壬午 辛亥'))).toBe('');
});

test('a natal branch gives no trine star to itself', () => {
  expect(findSymbolicStars(NATAL_PILLARS, NATAL_PILLARS[0], 'year')).not.toContain('general');
});

test('only the day pillar can carry the Commander star', () => {
  const pillars = parsePillars('庚辰 戊寅 壬辰');

  expect(findSymbolicStars(pillars, pillars[2], 'day')).toContain('commander');
  expect(findSymbolicStars(pillars, pillars[0], 'year')).not.toContain('commander');
});
