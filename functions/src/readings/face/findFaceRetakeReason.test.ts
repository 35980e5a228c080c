import { createFaceLandmarks, IMAGE_SIZE } from '../../../../test/support/syntheticLandmarks';
import { findFaceRetakeReason } from './findFaceRetakeReason';

test.each([
  ['a frontal face', [{}]],
  ['a slightly posed face', [{ rollDegrees: 20, yawDegrees: 15, pitchDegrees: 20 }]],
  ['a face with another in the background', [{}, { widthPx: 100 }]],
])('%s needs no retake', (_, faces) => {
  expect(findFaceRetakeReason(faces.map(createFaceLandmarks), IMAGE_SIZE)).toBeNull();
});

test.each([
  ['an empty photo', 'no_face', []],
  ['a pair of faces of similar size', 'multiple_faces', [{}, { widthPx: 250 }]],
  ['a distant face', 'face_too_small', [{ widthPx: 79 }]],
  ['a face that is taller than the photo', 'face_cropped', [{ widthPx: 900 }]],
  ['a face turned left', 'face_turned', [{ yawDegrees: -21 }]],
  ['a face turned right', 'face_turned', [{ yawDegrees: 21 }]],
  ['a head leaning sideways', 'face_tilted', [{ rollDegrees: -46 }]],
  ['a raised chin', 'face_tilted', [{ pitchDegrees: -16 }]],
  ['a lowered chin', 'face_tilted', [{ pitchDegrees: 26 }]],
])('%s is rejected as %s', (_, reason, faces) => {
  expect(findFaceRetakeReason(faces.map(createFaceLandmarks), IMAGE_SIZE)).toBe(reason);
});
