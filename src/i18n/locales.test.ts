import { NAMESPACES, readMessages } from '../../test/support/locales';
import { LANGUAGES } from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;
const MIN_LONG_TEXT_WORD_COUNT = 6;
const MIN_PARAGRAPH_LENGTH = 120;

/** The smallest plausible ratio of a translation's length to the English length. */
const MIN_LENGTH_RATIOS = { 'zh-Hans': 0.15, 'zh-Hant': 0.15, ja: 0.22, ko: 0.28, default: 0.55 };

function readAllMessages(language) {
  return Object.fromEntries(
    NAMESPACES.flatMap(namespace =>
      Object.entries(readMessages(language, namespace)).map(([key, text]) => [
        `${namespace}:${key}`,
        text,
      ]),
    ),
  );
}

const ENGLISH = readAllMessages('en');

function isPluralKey(key) {
  return (
    PLURAL_SUFFIX.test(key) &&
    ['_one', '_other'].every(suffix => key.replace(PLURAL_SUFFIX, suffix) in ENGLISH)
  );
}

function getEnglishText(key) {
  return ENGLISH[isPluralKey(key) ? key.replace(PLURAL_SUFFIX, '_other') : key] ?? '';
}

function listPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER))].sort();
}

function isLongText(englishText) {
  return (
    (englishText.replace(PLACEHOLDER, '').match(/[a-z]{2,}/gi) ?? []).length >=
    MIN_LONG_TEXT_WORD_COUNT
  );
}

describe.each(LANGUAGES)('locale %s', language => {
  const pluralRules = new Intl.PluralRules(language);
  let messages;

  beforeAll(() => {
    messages = readAllMessages(language);
  });

  function findKeys(predicate) {
    return Object.keys(messages).filter(key => predicate(messages[key], getEnglishText(key), key));
  }

  test('has the English keys, with the CLDR plural forms of the language', () => {
    const { pluralCategories } = pluralRules.resolvedOptions();
    const expectedKeys = new Set(
      Object.keys(ENGLISH).flatMap(key =>
        isPluralKey(key)
          ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
          : key,
      ),
    );

    expect({
      missing: [...expectedKeys].filter(key => !messages[key]),
      unexpected: Object.keys(messages).filter(key => !expectedKeys.has(key)),
    }).toEqual({ missing: [], unexpected: [] });
  });

  test('has the English placeholders', () => {
    // A singular form may omit the number where no number but 1 selects it.
    const canOmitCount = [0, 2, 21].every(count => pluralRules.select(count) !== 'one');

    const mismatchedKeys = findKeys((text, englishText, key) => {
      const impliedText =
        canOmitCount &&
        isPluralKey(key) &&
        key.endsWith('_one') &&
        englishText.includes('{{count}}')
          ? '{{count}}'
          : '';
      return listPlaceholders(text + impliedText).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });

  if (language === 'en') {
    return;
  }

  test('has no long text that equals the English', () => {
    expect(
      findKeys((text, englishText) => isLongText(englishText) && text === englishText),
    ).toEqual([]);
  });

  test('has no paragraph that is short enough to be a summary', () => {
    const minRatio = MIN_LENGTH_RATIOS[language] ?? MIN_LENGTH_RATIOS.default;

    const shortKeys = findKeys(
      (text, englishText) =>
        englishText.length >= MIN_PARAGRAPH_LENGTH && text.length < englishText.length * minRatio,
    );

    expect(shortKeys).toEqual([]);
  });

  test('does not reuse one translation for different long texts', () => {
    const longKeys = findKeys((_text, englishText) => isLongText(englishText));
    const englishByText = new Map(longKeys.map(key => [messages[key], getEnglishText(key)]));

    expect(
      longKeys.filter(key => englishByText.get(messages[key]) !== getEnglishText(key)),
    ).toEqual([]);
  });
});
