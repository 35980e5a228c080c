import { createFaceLandmarks } from '../../../../test/support/syntheticLandmarks';
import { measureFace } from './measureFace';

function findAtypicalTraits(ratios) {
  return measureFace(createFaceLandmarks(ratios)).traits.filter(({ level }) => level !== 'typical');
}

test.each([
  ['long', 'wood', { faceAspect: 1.3 }],
  ['tapering', 'fire', { jawWidth: 0.77, foreheadWidth: 0.85 }],
  ['broad-jawed', 'earth', { jawWidth: 0.83 }],
  ['median', 'metal', {}],
  ['round', 'water', { faceAspect: 1.15 }],
])('a %s face has the %s shape', (_, element, ratios) => {
  expect(measureFace(createFaceLandmarks(ratios)).element).toBe(element);
});

test.each([
  ['middleCourt', 'low', 0.37],
  ['lowerCourt', 'high', 0.43],
  ['browLength', 'high', 1.62],
  ['browHeight', 'low', 0.11],
  ['eyeSpacing', 'high', 1.3],
  ['jawWidth', 'low', 0.77],
  ['noseWidth', 'high', 0.3],
  ['mouthWidth', 'low', 0.34],
])('%s outside the typical range is classified as %s', (name, level, ratio) => {
  expect(findAtypicalTraits({ [name]: ratio })).toEqual([
    { name, level, ratio: expect.closeTo(ratio, 6) },
  ]);
});

test('ratios do not depend on the pose or size of the face', () => {
  const frontal = measureFace(createFaceLandmarks());

  const posed = measureFace(
    createFaceLandmarks({ widthPx: 120, rollDegrees: 30, yawDegrees: -18, pitchDegrees: 20 }),
  );

  expect(posed.traits.map(({ ratio }) => ratio)).toEqual(
    frontal.traits.map(({ ratio }) => expect.closeTo(ratio, 6)),
  );
});

test('a smiling face has no nose or mouth trait', () => {
  const { traits } = measureFace(createFaceLandmarks({ mouthWidth: 0.46 }));

  expect(traits.map(({ name }) => name)).toEqual([
    'middleCourt',
    'lowerCourt',
    'browLength',
    'browHeight',
    'eyeSpacing',
    'jawWidth',
  ]);
});
