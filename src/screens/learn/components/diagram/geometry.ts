import { convertToRadians, FULL_TURN_DEGREES } from '../../../../features/compass';
import { BRANCH_COUNT } from '../../../../features/cycle';
import { getPalaceRows, type Palace } from '../../../../features/flyingStars';

/** In viewBox units, with the origin at the diagram's centre and y pointing down. */
export type Point = { x: number; y: number };

/** The side of a diagram in viewBox units. One unit is 1 dp on a 320 dp screen. */
export const DIAGRAM_SIZE = 256;

export const ORIGIN: Point = { x: 0, y: 0 };

/** Returns the point at distance from the origin, degrees clockwise from the top. */
export function getRingPoint(distance: number, degrees: number): Point {
  const radians = convertToRadians(degrees);
  return { x: distance * Math.sin(radians), y: -distance * Math.cos(radians) };
}

/** Returns a clockwise arc around the origin. It must span less than 180°. */
export function getArcPath(distance: number, startDegrees: number, endDegrees: number): string {
  const start = getRingPoint(distance, startDegrees);
  const end = getRingPoint(distance, endDegrees);
  return `M${start.x} ${start.y}A${distance} ${distance} 0 0 1 ${end.x} ${end.y}`;
}

/** Returns the angle of a branch on a ring with 子 at the bottom. branch may be fractional. */
export function getBranchDegrees(branch: number): number {
  return (branch / BRANCH_COUNT + 0.5) * FULL_TURN_DEGREES;
}

/** The nine palaces in row-major order, with south at the top. */
export const GRID_PALACES = getPalaceRows('S').flat();

/** Returns the centre of a palace on a 3 x 3 grid whose cell centres are pitch apart. */
export function getPalacePoint(palace: Palace, pitch: number): Point {
  const index = GRID_PALACES.indexOf(palace);
  return { x: ((index % 3) - 1) * pitch, y: (Math.floor(index / 3) - 1) * pitch };
}
