import { getDistance, type Point } from '../geometry';

/** The pairs of MediaPipe Face Mesh landmarks between which a face is measured. */
export const FACE_SPANS = {
  height: [10, 152],
  width: [234, 454],
  middleCourt: [9, 2],
  lowerCourt: [2, 152],
  jaw: [172, 397],
  forehead: [54, 284],
  eye: [33, 133],
  innerEyeCorners: [133, 362],
  outerEyeCorners: [33, 263],
  brow: [70, 107],
  browToEye: [105, 159],
  nose: [129, 358],
  mouth: [61, 291],
} as const;

export type FaceSpan = keyof typeof FACE_SPANS;

export function measureSpan(landmarks: Point[], span: FaceSpan): number {
  const [fromIndex, toIndex] = FACE_SPANS[span];
  return getDistance(landmarks[fromIndex], landmarks[toIndex]);
}

const FACE_OVAL = [
  10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152, 148,
  176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109, 10,
];
const BROWS = [
  [70, 63, 105, 66, 107],
  [300, 293, 334, 296, 336],
];
const EYES = [
  [33, 160, 159, 158, 133, 153, 145, 144, 33],
  [263, 387, 386, 385, 362, 380, 374, 373, 263],
];

export const FACE_CONTOURS = [FACE_OVAL, ...BROWS, ...EYES];
