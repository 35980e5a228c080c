import { convertToDegrees, normalizeDegrees } from './angles';
import type { Tilt } from './sample';

/** A vector in the device frame: x to the right edge, y to the top edge, z out of the screen. */
export type Vector = { x: number; y: number; z: number };

/** The rotation from the device frame to east, magnetic north and up. */
export type Quaternion = { qw: number; qx: number; qy: number; qz: number };

const MAX_LEVEL_TILT_DEGREES = 5;

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

function getCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** up points away from the ground and may have any length. */
export function getTilt(up: Vector): Tilt {
  return {
    pitchDegrees: convertToDegrees(Math.atan2(up.y, up.z)),
    rollDegrees: convertToDegrees(Math.atan2(up.x, Math.hypot(up.y, up.z))),
  };
}

export function isLevel({ pitchDegrees, rollDegrees }: Tilt): boolean {
  return Math.hypot(pitchDegrees, rollDegrees) <= MAX_LEVEL_TILT_DEGREES;
}

/** Returns the back camera's angle above the horizon: -90 face up, 0 upright. */
export function getCameraElevationDegrees(up: Vector): number {
  return convertToDegrees(Math.atan2(-up.z, Math.hypot(up.x, up.y)));
}

/** Returns the heading of the device's negative z axis, which is undefined for a flat phone. */
export function getCameraHeadingFromQuaternion({ qw, qx, qy, qz }: Quaternion): number {
  return normalizeDegrees(convertToDegrees(Math.atan2(-(qx * qz + qw * qy), qw * qx - qy * qz)));
}

/** Returns the same heading without a gyroscope, and therefore with more noise. */
export function getCameraHeadingFromField(up: Vector, magneticField: Vector): number {
  const east = getCrossProduct(magneticField, up);
  const north = getCrossProduct(up, east);
  // north is longer than east by the magnitude of up.
  return normalizeDegrees(convertToDegrees(Math.atan2(-east.z * getMagnitude(up), -north.z)));
}
