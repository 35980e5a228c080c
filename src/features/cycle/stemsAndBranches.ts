import { ELEMENTS, type Element } from './elements';

export const STEM_COUNT = 10;
export const BRANCH_COUNT = 12;
export const STEM_GLYPHS = '甲乙丙丁戊己庚辛壬癸';
export const BRANCH_GLYPHS = '子丑寅卯辰巳午未申酉戌亥';

/** Converts stem glyphs to indexes: '甲丙' gives [0, 2]. */
export function parseStems(glyphs: string): number[] {
  return glyphs.split('').map(glyph => STEM_GLYPHS.indexOf(glyph));
}

/** Converts branch glyphs to indexes: '丑未' gives [1, 7]. */
export function parseBranches(glyphs: string): number[] {
  return glyphs.split('').map(glyph => BRANCH_GLYPHS.indexOf(glyph));
}

const HIDDEN_STEMS_BY_BRANCH = '癸 己癸辛 甲丙戊 乙 戊乙癸 丙庚戊 丁己 己丁乙 庚壬戊 辛 戊辛丁 壬甲'
  .split(' ')
  .map(parseStems);

/** Returns the stems that a branch contains, the main one first. */
export function getHiddenStems(branch: number): readonly number[] {
  return HIDDEN_STEMS_BY_BRANCH[branch];
}

/** Stems and branches with an even index are yang. */
export function isYang(stemOrBranch: number): boolean {
  return stemOrBranch % 2 === 0;
}

export function getStemElement(stem: number): Element {
  return ELEMENTS[Math.floor(stem / 2)];
}

/** A branch has the element of its main hidden stem. */
export function getBranchElement(branch: number): Element {
  return getStemElement(HIDDEN_STEMS_BY_BRANCH[branch][0]);
}
