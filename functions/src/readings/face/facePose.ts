import type { Landmark, Point } from '../geometry';
import { FACE_SPANS, type FaceSpan } from './faceMesh';

const DEGREES_PER_RADIAN = 180 / Math.PI;

type Vector = Landmark;

/** Pitch is positive when the chin is lowered. */
type FacePose = { rollDegrees: number; yawDegrees: number; pitchDegrees: number };

function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

function subtractVectors(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / Math.hypot(vector.x, vector.y, vector.z));
}

function getSpanVector(landmarks: Landmark[], span: FaceSpan): Vector {
  const [fromIndex, toIndex] = FACE_SPANS[span];
  return subtractVectors(landmarks[toIndex], landmarks[fromIndex]);
}

/** Returns perpendicular unit vectors from cheek to cheek and from forehead to chin. */
function getFaceAxes(landmarks: Landmark[]): { xAxis: Vector; yAxis: Vector } {
  const xAxis = normalizeVector(getSpanVector(landmarks, 'width'));
  const height = getSpanVector(landmarks, 'height');
  const yAxis = normalizeVector(
    subtractVectors(height, scaleVector(xAxis, getDotProduct(height, xAxis))),
  );
  return { xAxis, yAxis };
}

export function getFacePose(landmarks: Landmark[]): FacePose {
  const { xAxis, yAxis } = getFaceAxes(landmarks);
  return {
    rollDegrees: Math.atan2(xAxis.y, xAxis.x) * DEGREES_PER_RADIAN,
    yawDegrees: Math.asin(xAxis.z) * DEGREES_PER_RADIAN,
    pitchDegrees: Math.asin(yAxis.z) * DEGREES_PER_RADIAN,
  };
}

/** Returns the landmarks as a camera directly in front of the face would see them. */
export function rotateToFrontalPose(landmarks: Landmark[]): Point[] {
  const { xAxis, yAxis } = getFaceAxes(landmarks);
  return landmarks.map(landmark => ({
    x: getDotProduct(landmark, xAxis),
    y: getDotProduct(landmark, yAxis),
  }));
}
