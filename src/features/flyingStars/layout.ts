import { DIRECTIONS, type Direction } from '../compass';
import { wrapIndex } from '../cycle';
import type { Palace } from './flight';

/** Each cell's direction in clockwise 45° steps from the top of the grid; null is the centre. */
const CELL_STEPS = [
  [-1, 0, 1],
  [-2, null, 2],
  [-3, 4, 3],
];

/** Returns the 3 x 3 grid as a floor plan with facingDirection at the top. */
export function getPalaceRows(facingDirection: Direction): Palace[][] {
  const facingIndex = DIRECTIONS.indexOf(facingDirection);
  return CELL_STEPS.map(row =>
    row.map(step =>
      step === null ? 'C' : DIRECTIONS[wrapIndex(facingIndex + step, DIRECTIONS.length)],
    ),
  );
}
