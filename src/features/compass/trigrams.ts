import type { Direction } from './mountains';

/**
 * The Later Heaven arrangement, indexed by trigram. A trigram is three bits: 1 is a yang line, and
 * the lowest bit is the bottom line.
 */
export const DIRECTION_BY_TRIGRAM: readonly Direction[] = [
  'SW',
  'E',
  'N',
  'W',
  'NE',
  'S',
  'SE',
  'NW',
];

/** Returns whether each line of the direction's trigram is yang, bottom line first. */
export function getDirectionTrigram(direction: Direction): boolean[] {
  const trigram = DIRECTION_BY_TRIGRAM.indexOf(direction);
  return [0b001, 0b010, 0b100].map(lineMask => (trigram & lineMask) !== 0);
}
