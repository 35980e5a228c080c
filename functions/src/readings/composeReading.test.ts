import { ELEMENTS } from '../../../src/features/cycle';
import { parseReadingText } from '../../../src/features/readings';
import { createFaceLandmarks, createHandLandmarks } from '../../../test/support/syntheticLandmarks';
import { READING_TEXTS } from '../locales';
import { composeReading } from './composeReading';
import { measureFace } from './face/measureFace';
import { measureHand } from './palm/measureHand';

const PALM_WITHOUT_LINES = { kind: 'palm', ...measureHand(createHandLandmarks()), lines: [] };
const SMILING_FACE = { kind: 'face', ...measureFace(createFaceLandmarks({ mouthWidth: 0.46 })) };

function composeText(measurements, language = 'en') {
  const overlay = { aspectRatio: 1, paths: [] };
  return composeReading({ isAccepted: true, measurements, overlay }, language).text ?? '';
}

function countWords(text) {
  return text.split(/\s+/).length;
}

function selectShortestLevel(trait) {
  const texts = READING_TEXTS.en.traits[trait.name];
  const [level] = ['low', 'typical', 'high'].sort(
    (a, b) => countWords(texts[a]) - countWords(texts[b]),
  );
  return { ...trait, level };
}

test.each([PALM_WITHOUT_LINES, SMILING_FACE])(
  'the shortest $kind reading meets the minimum word count',
  measurements => {
    const traits = measurements.traits.map(selectShortestLevel);

    const wordCounts = ELEMENTS.map(element =>
      countWords(composeText({ ...measurements, element, traits })),
    );

    expect(Math.min(...wordCounts)).toBeGreaterThanOrEqual(200);
  },
);

test('a trait states its measurement and the meaning of its level', () => {
  const broadPalm = {
    ...PALM_WITHOUT_LINES,
    ...measureHand(createHandLandmarks({ palmAspect: 0.72 })),
  };

  expect(parseReadingText(composeText(broadPalm))).toContainEqual({
    title: 'Palm',
    body: expect.stringContaining('A broad palm'),
    measurement: expect.stringContaining('72%'),
  });
});

test('only the palm lines that were found are mentioned', () => {
  const text = composeText({ ...PALM_WITHOUT_LINES, lines: ['head_line'] });

  expect(text.match(/(heart|head|life) line/g)).toEqual(['head line']);
});

test('a smiling face is told why its nose and mouth are left out', () => {
  expect(composeText(SMILING_FACE)).toContain(READING_TEXTS.en.face.smileNote);
});

test('an unsupported language gets English', () => {
  expect(composeText(SMILING_FACE, 'sv-SE')).toBe(composeText(SMILING_FACE, 'en'));
});

describe.each(Object.entries(READING_TEXTS))('in %s', (language, texts) => {
  test.each([PALM_WITHOUT_LINES, SMILING_FACE])(
    'a $kind reading ends with the disclaimer',
    measurements => {
      expect(parseReadingText(composeText(measurements, language)).pop()).toEqual({
        body: texts.disclaimer,
      });
    },
  );

  test('every measurement has exactly the percent placeholder', () => {
    for (const { measurement } of Object.values(texts.traits)) {
      expect(measurement.match(/{{.*?}}/g)).toEqual(['{{percent}}']);
    }
  });

  test('every retake reason has its own message', () => {
    expect(new Set(Object.values(texts.retake)).size).toBe(
      Object.keys(READING_TEXTS.en.retake).length,
    );
  });
});
