import type { RetakeReason, Size } from '../../../../src/features/readings';
import { getAngleRadians, getDistance, isCropped, selectPoints, type Point } from '../geometry';
import {
  FINGERS,
  INDEX_BASE,
  LITTLE_BASE,
  measurePalmLength,
  WRIST,
  type Hand,
} from './handSkeleton';

const MIN_PALM_LENGTH_PX = 60;
const CROP_TOLERANCE_RATIO = 0.05;
/** An extended finger's tip is at least this many times as far from the wrist as its base. */
const MIN_FINGER_EXTENSION = 1.45;
/** The thumb is not measured, so it may leave the frame. */
const MEASURED_LANDMARKS = [WRIST, ...Object.values(FINGERS).flat()];

function areFingersExtended(landmarks: Point[]): boolean {
  const getWristDistance = (index: number): number =>
    getDistance(landmarks[WRIST], landmarks[index]);
  return Object.values(FINGERS).every(
    ([base, , , tip]) => getWristDistance(tip) >= getWristDistance(base) * MIN_FINGER_EXTENSION,
  );
}

/** Seen from the wrist, a right palm's little finger lies anticlockwise of its index finger. */
function isPalmFacingCamera({ landmarks, isRightHand }: Hand): boolean {
  const indexRadians = getAngleRadians(landmarks[WRIST], landmarks[INDEX_BASE]);
  const littleRadians = getAngleRadians(landmarks[WRIST], landmarks[LITTLE_BASE]);
  const isAnticlockwise = Math.sin(littleRadians - indexRadians) < 0;
  return isAnticlockwise === isRightHand;
}

/** Returns why hand cannot be measured, or null if it can. */
export function findHandRetakeReason(hand: Hand, imageSize: Size): RetakeReason | null {
  const palmLengthPx = measurePalmLength(hand.landmarks);
  if (palmLengthPx < MIN_PALM_LENGTH_PX) {
    return 'hand_too_small';
  }
  const measuredPoints = selectPoints(hand.landmarks, MEASURED_LANDMARKS);
  if (isCropped(measuredPoints, imageSize, palmLengthPx * CROP_TOLERANCE_RATIO)) {
    return 'hand_cropped';
  }
  if (!areFingersExtended(hand.landmarks)) {
    return 'fingers_curled';
  }
  return isPalmFacingCamera(hand) ? null : 'back_of_hand';
}
