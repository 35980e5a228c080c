import { getHexagramNumber, HEXAGRAM_LINE_COUNT, type LinePolarity } from './hexagrams';

export type CastingResult = {
  primary: number;
  /** Null when no line changes. */
  transformed: number | null;
  /** Ascending; 0 is the bottom line. */
  changingLineIndexes: number[];
};

const OLD_YIN = 6;
const YOUNG_YANG = 7;
const YOUNG_YIN = 8;
const OLD_YANG = 9;

const TRANSFORMED_LINE_VALUES: Record<number, number> = {
  [OLD_YIN]: YOUNG_YANG,
  [YOUNG_YANG]: YOUNG_YANG,
  [YOUNG_YIN]: YOUNG_YIN,
  [OLD_YANG]: YOUNG_YIN,
};

function isLineValue(value: number): boolean {
  return Number.isInteger(value) && value >= OLD_YIN && value <= OLD_YANG;
}

export function getLinePolarity(lineValue: number): LinePolarity {
  return lineValue === YOUNG_YANG || lineValue === OLD_YANG ? 'yang' : 'yin';
}

/** Returns the indexes of the values 6 and 9 in `lines`, which may be an incomplete casting. */
export function findChangingLineIndexes(lines: number[]): number[] {
  return lines.flatMap((value, index) => (value === OLD_YIN || value === OLD_YANG ? [index] : []));
}

/** Resolves six line values, bottom first. [7, 7, 7, 9, 7, 7] gives primary 1 and transformed 9. */
export function resolveCasting(lines: number[]): CastingResult {
  const validLineCount = lines.filter(isLineValue).length;
  if (lines.length !== HEXAGRAM_LINE_COUNT || validLineCount !== lines.length) {
    throw new RangeError(
      `lines must be six integers from 6 to 9, received ${JSON.stringify(lines)}`,
    );
  }
  const changingLineIndexes = findChangingLineIndexes(lines);
  const transformedLines = lines.map(value => getLinePolarity(TRANSFORMED_LINE_VALUES[value]));
  return {
    primary: getHexagramNumber(lines.map(getLinePolarity)),
    transformed: changingLineIndexes.length > 0 ? getHexagramNumber(transformedLines) : null,
    changingLineIndexes,
  };
}
