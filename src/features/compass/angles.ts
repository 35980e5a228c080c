export const FULL_TURN_DEGREES = 360;
const HALF_TURN_DEGREES = 180;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / HALF_TURN_DEGREES;
}

export function convertToDegrees(radians: number): number {
  return (radians * HALF_TURN_DEGREES) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). An angle already in that range is unchanged. */
export function normalizeDegrees(degrees: number): number {
  const remainder = degrees % FULL_TURN_DEGREES;
  return remainder > 0 ? remainder : (remainder + FULL_TURN_DEGREES) % FULL_TURN_DEGREES;
}

/** Returns the signed rotation in [-180, 180), clockwise positive: from 359 to 1 is 2. */
export function getShortestArcDegrees(fromDegrees: number, toDegrees: number): number {
  return normalizeDegrees(toDegrees - fromDegrees + HALF_TURN_DEGREES) - HALF_TURN_DEGREES;
}

/** Rounds a heading to fractionDigits decimals and keeps it below 360: 359.7 becomes 0. */
export function roundHeading(headingDegrees: number, fractionDigits: number): number {
  return normalizeDegrees(Number(normalizeDegrees(headingDegrees).toFixed(fractionDigits)));
}
