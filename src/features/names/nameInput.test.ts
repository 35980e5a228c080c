import { listSurnameLengths, splitName, validateNameInput } from '.';

test.each([
  ['陈沐涵', '陈', '沐涵'],
  ['司马光', '司马', '光'],
  ['歐陽娜娜', '歐陽', '娜娜'],
  ['欧 阳 修', '欧阳', '修'],
  ['欧阳', '欧', '阳'],
  ['\u{20BB7}田', '\u{20BB7}', '田'],
])('%s splits into %s and %s', (text, surname, givenName) => {
  expect(splitName(text)).toEqual({ surname, givenName });
});

test('surnameLength overrides the detected compound surname', () => {
  expect(splitName('欧阳修', 1)).toEqual({ surname: '欧', givenName: '阳修' });
});

test.each([
  ['a middle dot', '金·文'],
  ['a zero-width space', '金\u200b文'],
  ['a variation selector', '金\u{e0100}文'],
  ['radical code points', '\u2fa6\u2f42'],
  ['a compatibility ideograph', '\uf90a文'],
])('a name with %s equals the clean name', (_, text) => {
  expect(splitName(text)).toEqual({ surname: '金', givenName: '文' });
});

test.each([
  ['李明', [1]],
  ['司马光', [1, 2]],
])('%s can have the surname lengths %j', (text, expectedLengths) => {
  expect(listSurnameLengths(text)).toEqual(expectedLengths);
});

test.each([
  ['', 'too_short'],
  [' \u{20BB7} ', 'too_short'],
  ['一二三四五六七', 'too_long'],
  ['Mei Tan', 'not_chinese'],
  ['김민준', 'not_chinese'],
  ['田中さくら', 'mixed_script'],
])('%j is rejected as %s', (text, expectedReason) => {
  expect(validateNameInput(text).reason).toBe(expectedReason);
});

test('a mixed-script error lists each invalid character once', () => {
  expect(validateNameInput('李aa明😀').invalidCharacters).toEqual(['a', '😀']);
});

test.each(['李 明', '一二三四五六', '李\u{2A6A5}'])('%s is accepted', text => {
  expect(validateNameInput(text)).toBeNull();
});

test('the iteration mark repeats the preceding character', () => {
  expect(splitName('林奈々')).toEqual({ surname: '林', givenName: '奈奈' });
});
