export const STRUCTURES = [
  'single',
  'left_right',
  'top_bottom',
  'enclosed',
  'partly_enclosed',
  'triple',
] as const;

export type Structure = (typeof STRUCTURES)[number];

/** The counted form and the pinyin of each character of a surname. */
export type SurnameEntry = { forms: string[]; readings: string[] };

/** The shape of kangxi.json, which scripts/tables/generateKangxi.ts writes. */
export type KangxiTable = {
  /** The 214 radicals in their full form, in dictionary order. */
  radicals: string;
  /**
   * By page index, the concatenated records "character,radicalNumber,strokeCount,structureIndex,pinyin;".
   * structureIndex and pinyin can be empty.
   */
  pages: Record<number, string | undefined>;
  /** The forms that a character can be counted as, default first. Omitted if it is its own only form. */
  forms: Record<string, string | undefined>;
  /** Compound surnames, and single surnames with a form or reading of their own, in either script. */
  surnames: Record<string, SurnameEntry | undefined>;
};

const CODE_POINTS_PER_PAGE = 256;

export function getPageIndex(character: string): number {
  return Math.floor((character.codePointAt(0) ?? 0) / CODE_POINTS_PER_PAGE);
}

/** The table is evaluated on the first call. */
export function loadKangxiTable(): KangxiTable {
  return require('./kangxi.json');
}
