import { selectLanguage } from './languages';

test.each([
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-SG', 'zh-Hans'],
  ['pt-PT', 'pt-BR'],
  ['tl', 'fil'],
  ['in-ID', 'id'],
  ['de_AT', 'de'],
])('selectLanguage maps %s to %s', (languageTag, expected) => {
  expect(selectLanguage([languageTag])).toBe(expected);
});

test('selectLanguage skips an unsupported language', () => {
  expect(selectLanguage(['sv-SE', 'fr-FR'])).toBe('fr');
});

test('selectLanguage defaults to English', () => {
  expect(selectLanguage(['sv-SE'])).toBe('en');
});
