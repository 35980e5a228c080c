import {
  convertToDegrees,
  convertToRadians,
  DIRECTION_SPAN_DEGREES,
  FULL_TURN_DEGREES,
  MOUNTAIN_SPAN_DEGREES,
  MOUNTAINS,
} from '../../../features/compass';

/** Distances from the centre, as fractions of the dial's radius. Paths put the centre at (0, 0). */
export const RING_RADII = {
  readout: 0.3,
  trigramBottomLine: 0.345,
  directionLabels: 0.5,
  mountainsInner: 0.58,
  mountainGlyphs: 0.685,
  mountainsOuter: 0.79,
  degreeLabels: 0.86,
  majorTicks: 0.93,
  minorTicks: 0.96,
  rim: 0.99,
} as const;

const MINOR_TICK_STEP_DEGREES = 3;
const TRIGRAM_LINE_PITCH = 0.04;
const TRIGRAM_HALF_WIDTH = 0.068;
const TRIGRAM_HALF_GAP = 0.013;
const SECTOR_ARC_INSET_DEGREES = 2;

/** Returns 0, stepDegrees, 2 * stepDegrees and so on, for one turn. */
export function listAngles(stepDegrees: number): number[] {
  return Array.from({ length: FULL_TURN_DEGREES / stepDegrees }, (_, index) => index * stepDegrees);
}

/** Returns the angle, clockwise from the top, of a point relative to the centre. y points down. */
export function getPointAngleDegrees(x: number, y: number): number {
  return convertToDegrees(Math.atan2(x, -y));
}

function formatPoint(distance: number, degrees: number): string {
  const radians = convertToRadians(degrees);
  return `${(distance * Math.sin(radians)).toFixed(2)} ${(-distance * Math.cos(radians)).toFixed(2)}`;
}

function getRadialLinesPath(
  anglesDegrees: number[],
  innerRadius: number,
  outerRadius: number,
): string {
  return anglesDegrees
    .map(degrees => `M${formatPoint(innerRadius, degrees)}L${formatPoint(outerRadius, degrees)}`)
    .join('');
}

export function getTicksPath(radius: number): string {
  const rim = radius * RING_RADII.rim;
  return (
    getRadialLinesPath(listAngles(MINOR_TICK_STEP_DEGREES), radius * RING_RADII.minorTicks, rim) +
    getRadialLinesPath(listAngles(MOUNTAIN_SPAN_DEGREES), radius * RING_RADII.majorTicks, rim)
  );
}

export function getMountainBoundariesPath(radius: number): string {
  return getRadialLinesPath(
    MOUNTAINS.map(({ centerDegrees }) => centerDegrees + MOUNTAIN_SPAN_DEGREES / 2),
    radius * RING_RADII.mountainsInner,
    radius * RING_RADII.mountainsOuter,
  );
}

/** Returns an arc along the inner edge of the three mountains at the top of the dial. */
export function getSectorArcPath(radius: number): string {
  const distance = radius * RING_RADII.mountainsInner;
  const endDegrees = DIRECTION_SPAN_DEGREES / 2 - SECTOR_ARC_INSET_DEGREES;
  return `M${formatPoint(distance, -endDegrees)}A${distance} ${distance} 0 0 1 ${formatPoint(distance, endDegrees)}`;
}

/** Returns a trigram at the top of the dial, with its bottom line nearest the centre. */
export function getTrigramPath(yangLines: boolean[], radius: number): string {
  const halfWidth = radius * TRIGRAM_HALF_WIDTH;
  const halfGap = radius * TRIGRAM_HALF_GAP;
  return yangLines
    .map((isYang, index) => {
      const y = -radius * (RING_RADII.trigramBottomLine + index * TRIGRAM_LINE_PITCH);
      const gap = isYang ? '' : `H${-halfGap}M${halfGap} ${y}`;
      return `M${-halfWidth} ${y}${gap}H${halfWidth}`;
    })
    .join('');
}
