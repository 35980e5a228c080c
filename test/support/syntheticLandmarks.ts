import { FACE_SPANS, type FaceSpan } from '../../functions/src/readings/face/faceMesh';
import type { Landmark } from '../../functions/src/readings/geometry';

export const IMAGE_SIZE = { width: 1000, height: 1000 };

const MEDIAN_FACE = {
  widthPx: 300,
  faceAspect: 1.222,
  foreheadWidth: 0.869,
  middleCourt: 0.39,
  lowerCourt: 0.408,
  browLength: 1.577,
  browHeight: 0.135,
  eyeSpacing: 1.272,
  jawWidth: 0.799,
  noseWidth: 0.288,
  mouthWidth: 0.351,
  rollDegrees: 0,
  yawDegrees: 0,
  pitchDegrees: 0,
};

const MEDIAN_HAND = {
  palmLengthPx: 300,
  palmAspect: 0.658,
  fingerLength: 0.899,
  indexToRing: 1,
  littleToRing: 0.805,
};

function rotateLandmark(
  point: Landmark,
  from: keyof Landmark,
  to: keyof Landmark,
  degrees: number,
): Landmark {
  const radians = (degrees * Math.PI) / 180;
  return {
    ...point,
    [from]: point[from] * Math.cos(radians) - point[to] * Math.sin(radians),
    [to]: point[from] * Math.sin(radians) + point[to] * Math.cos(radians),
  };
}

/** Returns a mesh in the middle of IMAGE_SIZE whose measured spans have the given ratios. */
export function createFaceLandmarks(overrides: Partial<typeof MEDIAN_FACE> = {}): Landmark[] {
  const face = { ...MEDIAN_FACE, ...overrides };
  const landmarks = Array.from({ length: 468 }, () => ({ x: 0, y: 0, z: 0 }));
  const setSpan = (span: FaceSpan, axis: 'x' | 'y', widthRatio: number): void => {
    const [fromIndex, toIndex] = FACE_SPANS[span];
    landmarks[fromIndex][axis] = (-widthRatio * face.widthPx) / 2;
    landmarks[toIndex][axis] = (widthRatio * face.widthPx) / 2;
  };
  const eyeWidth = 0.2;
  setSpan('width', 'x', 1);
  setSpan('forehead', 'x', face.foreheadWidth);
  setSpan('jaw', 'x', face.jawWidth);
  setSpan('nose', 'x', face.noseWidth);
  setSpan('mouth', 'x', face.mouthWidth);
  setSpan('brow', 'x', eyeWidth * face.browLength);
  setSpan('innerEyeCorners', 'x', eyeWidth * face.eyeSpacing);
  setSpan('outerEyeCorners', 'x', eyeWidth * (face.eyeSpacing + 2));
  setSpan('browToEye', 'y', face.browHeight);
  setSpan('height', 'y', face.faceAspect);
  for (const court of ['lowerCourt', 'middleCourt'] as const) {
    const [topIndex, bottomIndex] = FACE_SPANS[court];
    landmarks[topIndex].y = landmarks[bottomIndex].y - face[court] * face.faceAspect * face.widthPx;
  }
  return landmarks
    .map(point => rotateLandmark(point, 'y', 'z', face.pitchDegrees))
    .map(point => rotateLandmark(point, 'x', 'z', face.yawDegrees))
    .map(point => rotateLandmark(point, 'x', 'y', face.rollDegrees))
    .map(({ x, y, z }) => ({ x: x + IMAGE_SIZE.width / 2, y: y + IMAGE_SIZE.height / 2, z }));
}

/** Returns an upright left palm with straight fingers and its wrist at (500, 900). */
export function createHandLandmarks(overrides: Partial<typeof MEDIAN_HAND> = {}): Landmark[] {
  const hand = { ...MEDIAN_HAND, ...overrides };
  const wrist = { x: 500, y: 900, z: 0 };
  const createDigit = (palmOffset: number, baseHeight: number, length: number): Landmark[] =>
    [0, 1, 2, 3].map(joint => ({
      x: wrist.x + palmOffset * hand.palmAspect * hand.palmLengthPx,
      y: wrist.y - (baseHeight + (length * joint) / 3) * hand.palmLengthPx,
      z: 0,
    }));
  const ringLength = hand.fingerLength * 0.93;
  return [
    wrist,
    ...createDigit(-0.9, 0.2, 0.7),
    ...createDigit(-0.4, 1, ringLength * hand.indexToRing),
    ...createDigit(0, 1, hand.fingerLength),
    ...createDigit(0.3, 1, ringLength),
    ...createDigit(0.6, 1, ringLength * hand.littleToRing),
  ];
}
