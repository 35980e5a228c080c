import { createHandLandmarks, IMAGE_SIZE } from '../../../../test/support/syntheticLandmarks';
import { findHandRetakeReason } from './findHandRetakeReason';

const THUMB_ON_LEFT = createHandLandmarks();
const THUMB_ON_RIGHT = THUMB_ON_LEFT.map(point => ({ ...point, x: IMAGE_SIZE.width - point.x }));
const SIDEWAYS = THUMB_ON_LEFT.map(({ x, y, z }) => ({ x: y, y: IMAGE_SIZE.height - x, z }));

test.each([
  ['a left palm', { landmarks: THUMB_ON_LEFT, isRightHand: false }],
  ['a right palm', { landmarks: THUMB_ON_RIGHT, isRightHand: true }],
  ['a palm that points sideways', { landmarks: SIDEWAYS, isRightHand: false }],
])('%s needs no retake', (_, hand) => {
  expect(findHandRetakeReason(hand, IMAGE_SIZE)).toBeNull();
});

test.each([
  ['left', { landmarks: THUMB_ON_RIGHT, isRightHand: false }],
  ['right', { landmarks: THUMB_ON_LEFT, isRightHand: true }],
])('the back of a %s hand is rejected', (_, hand) => {
  expect(findHandRetakeReason(hand, IMAGE_SIZE)).toBe('back_of_hand');
});

test.each([
  ['a distant hand', 'hand_too_small', { palmLengthPx: 59 }],
  ['a hand with its fingertips outside the photo', 'hand_cropped', { palmLengthPx: 600 }],
  ['a fist', 'fingers_curled', { fingerLength: 0.2 }],
])('%s is rejected as %s', (_, reason, proportions) => {
  const hand = { landmarks: createHandLandmarks(proportions), isRightHand: false };

  expect(findHandRetakeReason(hand, IMAGE_SIZE)).toBe(reason);
});
