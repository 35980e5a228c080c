import { LunarUtil } from 'lunar-javascript';

import { ACTIVITY_GLYPHS, SYMBOL_GLYPHS } from '.';
import { readMessages } from '../../../test/support/locales';
import { CYCLE_LENGTH, formatPillar, getCyclePillar } from '../cycle';
import { FESTIVAL_GLYPHS } from './festivals';

const PILLARS = Array.from({ length: CYCLE_LENGTH }, (_, index) => getCyclePillar(index));

/** Returns the sorted, distinct entries of all 3,600 pairs of month pillar and day pillar. */
function collectEntries(listEntries) {
  const entries = PILLARS.flatMap(month =>
    PILLARS.flatMap(day => listEntries(month, formatPillar(day))),
  );
  return [...new Set(entries)].filter(entry => entry !== '无').sort();
}

test('the activity keys cover exactly the activities that lunar-javascript can return', () => {
  const expectedEntries = collectEntries((month, day) => [
    ...LunarUtil.getDayYi(formatPillar(month), day),
    ...LunarUtil.getDayJi(formatPillar(month), day),
  ]);

  expect(Object.values(ACTIVITY_GLYPHS).sort()).toEqual(expectedEntries);
});

test('the symbol keys cover exactly the symbols that lunar-javascript can return', () => {
  const expectedEntries = collectEntries((month, day) => [
    ...LunarUtil.getDayJiShen(month.branch, day),
    ...LunarUtil.getDayXiongSha(month.branch, day),
  ]);

  expect(Object.values(SYMBOL_GLYPHS).sort()).toEqual(expectedEntries);
});

test.each([
  ['activity', ACTIVITY_GLYPHS],
  ['symbol', SYMBOL_GLYPHS],
  ['festival', FESTIVAL_GLYPHS],
])('every %s key has an English name', (group, glyphsByKey) => {
  const messages = readMessages('en', 'almanac');

  expect(Object.keys(glyphsByKey).filter(key => !messages[`${group}.${key}`])).toEqual([]);
});
