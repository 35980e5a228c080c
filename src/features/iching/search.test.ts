import { getZhouyiText, HEXAGRAM_NUMBERS, searchHexagrams } from '.';

const entries = [
  { number: 1, name: 'Creative Force', upperTrigramName: 'Heaven', lowerTrigramName: 'Heaven' },
  { number: 11, name: '通泰和畅', upperTrigramName: '地', lowerTrigramName: '天' },
  { number: 13, name: 'Fellowship', upperTrigramName: 'Heaven', lowerTrigramName: 'Fire' },
];

test.each([
  ['a blank query matches every entry', '  ', [1, 11, 13]],
  ['a number matches exactly', '1', [1]],
  ['full-width digits match', '１３', [13]],
  ['a name matches in any case', ' FELLOW', [13]],
  ['pinyin matches without tones or spaces', 'tongren', [13]],
  ['a trigram name matches', 'heaven', [1, 13]],
  ['the customary full Chinese name matches', '地天泰卦', [11]],
  ['unrelated text matches nothing', 'xyz', []],
])('%s', (_, query, expectedNumbers) => {
  expect(searchHexagrams(entries, query).map(entry => entry.number)).toEqual(expectedNumbers);
});

test('every hexagram is found by its name in traditional characters', () => {
  const unmatchedNumbers = HEXAGRAM_NUMBERS.filter(
    number =>
      searchHexagrams([{ ...entries[0], number }], getZhouyiText(number, 'traditional').name)
        .length === 0,
  );

  expect(unmatchedNumbers).toEqual([]);
});
