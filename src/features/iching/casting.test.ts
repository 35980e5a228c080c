import { getHexagram, resolveCasting } from '.';

/** The 64 figures in King Wen order, bottom line first, with 1 for yang. From @freizl/yijing. */
const FIGURES = `
  111111 000000 100010 010001 111010 010111 010000 000010
  111011 110111 111000 000111 101111 111101 001000 000100
  100110 011001 110000 000011 100101 101001 000001 100000
  100111 111001 100001 011110 010010 101101 001110 011100
  001111 111100 000101 101000 101011 110101 001010 010100
  110001 100011 111110 011111 000110 011000 010110 011010
  101110 011101 100100 001001 001011 110100 101100 001101
  011011 110110 010011 110010 110011 001100 101010 010101`
  .trim()
  .split(/\s+/);

function findExpectedNumber(lines: number[], yangValues: number[]) {
  return FIGURES.indexOf(lines.map(value => Number(yangValues.includes(value))).join('')) + 1;
}

test('every possible casting resolves to the hexagrams of its figures', () => {
  const castings = Array.from({ length: 4096 }, (_, index) =>
    [...index.toString(4).padStart(6, '0')].map(digit => 6 + Number(digit)),
  );
  const expectedResults = castings.map(lines => ({
    primary: findExpectedNumber(lines, [7, 9]),
    transformed: lines.includes(6) || lines.includes(9) ? findExpectedNumber(lines, [6, 7]) : null,
  }));

  expect(castings.map(resolveCasting)).toMatchObject(expectedResults);
});

test('lines are indexed from the bottom', () => {
  expect(resolveCasting([7, 7, 7, 9, 7, 7])).toEqual({
    primary: 1,
    transformed: 9,
    changingLineIndexes: [3],
  });
});

test.each([
  ['too few lines', [7, 7, 7, 7, 7]],
  ['too many lines', [7, 7, 7, 7, 7, 7, 7]],
  ['a value out of range', [7, 7, 7, 7, 7, 5]],
  ['digits as strings', JSON.parse('["7", "7", "7", "9", "7", "7"]')],
  ['unassigned lines', new Array(6)],
  ['a fractional value', [7, 7, 7, 7, 7, 7.5]],
])('resolveCasting rejects %s', (_, lines) => {
  expect(() => resolveCasting(lines)).toThrow(RangeError);
});

test('getHexagram returns the figure of every King Wen number', () => {
  const figures = FIGURES.map((_, index) =>
    getHexagram(index + 1)
      .lines.map(line => Number(line === 'yang'))
      .join(''),
  );

  expect(figures).toEqual(FIGURES);
});

test('getHexagram names the lower and upper trigrams', () => {
  expect(getHexagram(3)).toMatchObject({ lowerTrigram: 'thunder', upperTrigram: 'water' });
});

test('getHexagram rejects a number outside the sequence', () => {
  expect(() => getHexagram(65)).toThrow(RangeError);
});
