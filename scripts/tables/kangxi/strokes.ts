import { readUnihanField } from './unihan';

/** The number of the first radical with 1, 2, ... 17 strokes. */
const FIRST_RADICAL_NUMBERS = [
  1, 7, 30, 61, 95, 118, 147, 167, 176, 187, 195, 201, 205, 209, 211, 212, 214,
];

/** Counted as their value. */
const NUMERALS = '一二三四五六七八九十';

/** Characters whose count in name tables differs from the radical plus the residual strokes. */
// prettier-ignore
const STROKE_COUNT_OVERRIDES: Record<string, number> = {
  勸: 20, 節: 15, 興: 16, 求: 7, 罕: 7, 者: 9, 些: 8, 視: 12, 夢: 16, 鵡: 19, 雌: 14, 整: 16, 罔: 8,
  眥: 11, 疵: 11, 訾: 13, 跐: 13, 齜: 21, 髭: 16, 潞: 17, 璐: 18, 鷺: 24, 茈: 12, 玼: 11, 貲: 13,
  ...Object.fromEntries([...NUMERALS].map((numeral, index) => [numeral, index + 1])),
};

const kangxiIndexes = readUnihanField('RadicalStrokeCounts', 'kRSKangXi');
const unicodeIndexes = readUnihanField('IRGSources', 'kRSUnicode');

/** 沐 is "85.4": radical 85 (水, 4 strokes in full form) and 4 residual strokes, so it counts 8. */
export function countStrokes(character: string): { radicalNumber: number; strokeCount: number } {
  const indexes = kangxiIndexes.get(character) ?? unicodeIndexes.get(character);
  if (!indexes) {
    throw new RangeError(`Unihan has no radical-stroke index for character ${character}`);
  }
  const [radicalNumber, residualCount] = indexes[0].split('.').map(text => parseInt(text, 10));
  const radicalStrokeCount = FIRST_RADICAL_NUMBERS.filter(first => first <= radicalNumber).length;
  return {
    radicalNumber,
    strokeCount: STROKE_COUNT_OVERRIDES[character] ?? radicalStrokeCount + residualCount,
  };
}
