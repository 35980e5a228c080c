import { getTonePattern } from '.';

function parseTonePattern(text) {
  return getTonePattern(text.split(' ').map(pinyin => ({ pinyin })));
}

test('the tone mark gives the tone', () => {
  const { syllables } = parseTonePattern('mā má lǚ lǜ ma');

  expect(syllables.map(syllable => syllable.tone)).toEqual([1, 2, 3, 4, 5]);
});

test.each([
  ['chén mù hán', 'varied'],
  ['zhāng míng', 'level'],
  ['lǐ huì', 'oblique'],
  ['chén míng hán', 'uniform'],
])('%s is %s', (text, expectedKind) => {
  expect(parseTonePattern(text).kind).toBe(expectedKind);
});

test.each([
  ['lǐ yǔ hán', true],
  ['lǐ hán yǔ', false],
])('%s has adjacent third tones: %s', (text, expected) => {
  expect(parseTonePattern(text).hasAdjacentThirdTones).toBe(expected);
});

test('a character without a reading gives no pattern', () => {
  expect(getTonePattern([{ pinyin: 'lǐ' }, { pinyin: null }])).toBeNull();
});
