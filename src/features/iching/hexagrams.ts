export type LinePolarity = 'yin' | 'yang';

/** In Fu Xi order: the index is a binary number with yin as 1 and the bottom line most significant. */
const TRIGRAMS = [
  'heaven',
  'lake',
  'fire',
  'thunder',
  'wind',
  'water',
  'mountain',
  'earth',
] as const;

export type Trigram = (typeof TRIGRAMS)[number];

type Hexagram = {
  /** King Wen number, 1-64. */
  number: number;
  lowerTrigram: Trigram;
  upperTrigram: Trigram;
  /** Bottom first. */
  lines: LinePolarity[];
};

const HEXAGRAM_COUNT = 64;
export const HEXAGRAM_LINE_COUNT = 6;
export const HEXAGRAM_NUMBERS = Array.from({ length: HEXAGRAM_COUNT }, (_, index) => index + 1);

/** One row per lower trigram and one column per upper trigram, both in TRIGRAMS order. */
const KING_WEN_NUMBERS = [
  [1, 43, 14, 34, 9, 5, 26, 11],
  [10, 58, 38, 54, 61, 60, 41, 19],
  [13, 49, 30, 55, 37, 63, 22, 36],
  [25, 17, 21, 51, 42, 3, 27, 24],
  [44, 28, 50, 32, 57, 48, 18, 46],
  [6, 47, 64, 40, 59, 29, 4, 7],
  [33, 31, 56, 62, 53, 39, 52, 15],
  [12, 45, 35, 16, 20, 8, 23, 2],
];

/** The bit of each line in a trigram's index, bottom first. */
const TRIGRAM_LINE_BITS = [4, 2, 1];

/** Returns the three lines of `trigram`, bottom first. Thunder is yang, yin, yin. */
export function getTrigramLines(trigram: Trigram): LinePolarity[] {
  const trigramIndex = TRIGRAMS.indexOf(trigram);
  return TRIGRAM_LINE_BITS.map(bit => (trigramIndex & bit ? 'yin' : 'yang'));
}

function getTrigramIndex(lines: LinePolarity[]): number {
  return lines.reduce(
    (sum, line, index) => sum + (line === 'yin' ? TRIGRAM_LINE_BITS[index] : 0),
    0,
  );
}

/** Returns the King Wen number of six `lines`, bottom first. */
export function getHexagramNumber(lines: LinePolarity[]): number {
  return KING_WEN_NUMBERS[getTrigramIndex(lines.slice(0, 3))][getTrigramIndex(lines.slice(3))];
}

/** Returns the trigrams and lines of the hexagram whose King Wen number is `hexagramNumber`. */
export function getHexagram(hexagramNumber: number): Hexagram {
  const rowIndex = KING_WEN_NUMBERS.findIndex(row => row.includes(hexagramNumber));
  if (rowIndex === -1) {
    throw new RangeError(
      `hexagramNumber must be an integer from 1 to 64, received ${hexagramNumber}`,
    );
  }
  const lowerTrigram = TRIGRAMS[rowIndex];
  const upperTrigram = TRIGRAMS[KING_WEN_NUMBERS[rowIndex].indexOf(hexagramNumber)];
  const lines = [...getTrigramLines(lowerTrigram), ...getTrigramLines(upperTrigram)];
  return { number: hexagramNumber, lowerTrigram, upperTrigram, lines };
}
