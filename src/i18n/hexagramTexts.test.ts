import { getZhouyiText, HEXAGRAM_NUMBERS } from '../features/iching';
import english from './locales/en/hexagrams.json';
import chinese from './locales/zh-Hans/hexagrams.json';

function listTexts(resource: typeof english) {
  return Object.values(resource).flatMap(entry => [
    entry.reading,
    entry.image,
    ...Object.values(entry.lines),
  ]);
}

function findTextsOutsideWordRange(texts: string[], minWordCount: number, maxWordCount: number) {
  return texts.filter(
    text => text.split(' ').length < minWordCount || text.split(' ').length > maxWordCount,
  );
}

describe.each([
  ['English', english],
  ['Chinese', chinese],
])('in %s', (_, resource) => {
  test('every classical line has a reading', () => {
    const expectedKeys = HEXAGRAM_NUMBERS.flatMap(number =>
      getZhouyiText(number, 'simplified').lines.map((_line, index) => `${number}.${index + 1}`),
    );

    const keys = Object.entries(resource).flatMap(([number, entry]) =>
      Object.keys(entry.lines).map(lineNumber => `${number}.${lineNumber}`),
    );

    expect(keys).toEqual(expectedKeys);
  });

  test('every hexagram has its own name', () => {
    expect(new Set(Object.values(resource).map(entry => entry.name)).size).toBe(64);
  });

  test('every Image has its own text', () => {
    const imageTexts = Object.values(resource).map(entry => entry.image);

    expect(new Set(imageTexts.filter(Boolean)).size).toBe(64);
  });

  test('no sentence occurs in two texts', () => {
    const sentences = listTexts(resource).flatMap(text => text.split(/[.。] ?/).filter(Boolean));

    expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual(
      [],
    );
  });
});

test('every English hexagram reading is a full paragraph', () => {
  const readings = Object.values(english).map(entry => entry.reading);

  expect(findTextsOutsideWordRange(readings, 40, 65)).toEqual([]);
});

test('every English line reading is one or two full sentences', () => {
  const readings = Object.values(english).flatMap(entry => Object.values(entry.lines));

  expect(findTextsOutsideWordRange(readings, 14, 28)).toEqual([]);
});
