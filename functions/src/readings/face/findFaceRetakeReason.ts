import type { RetakeReason, Size } from '../../../../src/features/readings';
import { isCropped, type Landmark } from '../geometry';
import { measureSpan } from './faceMesh';
import { getFacePose } from './facePose';

const MIN_FACE_WIDTH_PX = 80;
/** A second face below this fraction of the largest face's width is background. */
const MAX_BACKGROUND_FACE_RATIO = 0.6;
const CROP_TOLERANCE_RATIO = 0.02;
const MAX_ROLL_DEGREES = 45;
const MAX_YAW_DEGREES = 20;
const MIN_PITCH_DEGREES = -15;
const MAX_PITCH_DEGREES = 25;

/** Returns why faces (largest first) cannot be measured, or null if the first one can. */
export function findFaceRetakeReason(faces: Landmark[][], imageSize: Size): RetakeReason | null {
  if (faces.length === 0) {
    return 'no_face';
  }
  const [widthPx, ...otherWidthsPx] = faces.map(face => measureSpan(face, 'width'));
  if (otherWidthsPx.some(otherWidthPx => otherWidthPx > widthPx * MAX_BACKGROUND_FACE_RATIO)) {
    return 'multiple_faces';
  }
  if (widthPx < MIN_FACE_WIDTH_PX) {
    return 'face_too_small';
  }
  if (isCropped(faces[0], imageSize, widthPx * CROP_TOLERANCE_RATIO)) {
    return 'face_cropped';
  }
  const { rollDegrees, yawDegrees, pitchDegrees } = getFacePose(faces[0]);
  if (Math.abs(yawDegrees) > MAX_YAW_DEGREES) {
    return 'face_turned';
  }
  const isLevel =
    Math.abs(rollDegrees) <= MAX_ROLL_DEGREES &&
    pitchDegrees >= MIN_PITCH_DEGREES &&
    pitchDegrees <= MAX_PITCH_DEGREES;
  return isLevel ? null : 'face_tilted';
}
