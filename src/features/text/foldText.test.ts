import fc from 'fast-check';
import { foldText } from '.';

test.each([
  ['case', 'MOSKVA Москва', 'moskva москва'],
  ['diacritics', 'Hà Nội', 'ha noi'],
  ['letters without a decomposition', 'Đà Łódź Tromsø Gießen', 'da lodz tromso giessen'],
  ['Turkish dotted and dotless i', 'İzmir Şanlıurfa', 'izmir sanliurfa'],
  ['full-width characters', 'Ｔｏｋｙｏ　１２', 'tokyo 12'],
  ['repeated spaces', '  kuala \t lumpur ', 'kuala lumpur'],
  ['invisible characters', '\u200eIpoh\u200b', 'ipoh'],
  ['traditional characters', '臺灣廣東', '台湾广东'],
  ['hiragana', 'そうる', 'ソウル'],
])('foldText folds %s', (_kind, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('an unfinished Hangul syllable folds to a prefix of the finished one', () => {
  expect(foldText('서울').startsWith(foldText('서우'))).toBe(true);
});

test('folding a folded text changes nothing', () => {
  const character = fc.integer({ min: 0x20, max: 0xd7ff }).map(code => String.fromCharCode(code));

  fc.assert(
    fc.property(fc.string({ unit: character }), text => {
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
