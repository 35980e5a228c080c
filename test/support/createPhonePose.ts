import { convertToRadians, type Quaternion, type Vector } from '../../src/features/compass';

type Angles = {
  headingDegrees: number;
  /** 0 is flat and face up; 90 is upright. */
  pitchDegrees: number;
  /** Rotation about the camera's axis. */
  twistDegrees?: number;
};

/** East, north and up components of a mid-latitude field, in microtesla. */
const EARTH_FIELD: Vector = { x: 0, y: 22, z: -40 };

function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  return {
    qw: a.qw * b.qw - a.qx * b.qx - a.qy * b.qy - a.qz * b.qz,
    qx: a.qw * b.qx + a.qx * b.qw + a.qy * b.qz - a.qz * b.qy,
    qy: a.qw * b.qy - a.qx * b.qz + a.qy * b.qw + a.qz * b.qx,
    qz: a.qw * b.qz + a.qx * b.qy - a.qy * b.qx + a.qz * b.qw,
  };
}

function createRotation(axis: 'qx' | 'qz', degrees: number): Quaternion {
  const halfAngle = convertToRadians(degrees) / 2;
  return { qw: Math.cos(halfAngle), qx: 0, qy: 0, qz: 0, [axis]: Math.sin(halfAngle) };
}

function convertToDeviceFrame({ x, y, z }: Vector, rotation: Quaternion): Vector {
  const inverse = { qw: rotation.qw, qx: -rotation.qx, qy: -rotation.qy, qz: -rotation.qz };
  const result = [inverse, { qw: 0, qx: x, qy: y, qz: z }, rotation].reduce(multiplyQuaternions);
  return { x: result.qx, y: result.qy, z: result.qz };
}

/** Returns what ideal sensors read in a pose. up is a unit vector. */
export function createPhonePose({ headingDegrees, pitchDegrees, twistDegrees = 0 }: Angles) {
  const quaternion = [
    createRotation('qz', -headingDegrees),
    createRotation('qx', pitchDegrees),
    createRotation('qz', twistDegrees),
  ].reduce(multiplyQuaternions);
  return {
    quaternion,
    up: convertToDeviceFrame({ x: 0, y: 0, z: 1 }, quaternion),
    magneticField: convertToDeviceFrame(EARTH_FIELD, quaternion),
  };
}
