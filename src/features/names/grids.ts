import { ELEMENTS, wrapIndex, type Element } from '../cycle';
import type { Grids } from './types';

export type NumberRating = 'auspicious' | 'mixed' | 'demanding';

const MAX_NUMBER = 81;

// prettier-ignore
const AUSPICIOUS_NUMBERS = [
  1, 3, 5, 6, 7, 8, 11, 13, 15, 16, 17, 18, 21, 23, 24, 25, 29, 31, 32, 33, 35, 37, 39, 41, 45, 47,
  48, 52, 57, 61, 63, 65, 67, 68, 81,
];
const MIXED_NUMBERS = [26, 27, 30, 38, 40, 42, 49, 50, 51, 53, 55, 58, 71, 72, 73, 75, 77, 78];

function sumCounts(strokeCounts: number[]): number {
  return strokeCounts.reduce((sum, strokeCount) => sum + strokeCount, 0);
}

function sumNamePart(strokeCounts: number[]): number {
  return sumCounts(strokeCounts) + (strokeCounts.length === 1 ? 1 : 0);
}

/** 81 stands for a return to 1, so the cycle has 80 steps and 82 gives 2. */
function reduceNumber(sum: number): number {
  return sum > MAX_NUMBER ? reduceNumber(sum - (MAX_NUMBER - 1)) : sum;
}

/** [16] and [8, 12] give Heaven 17, Person 24, Earth 20, Outer 13 and Total 36. */
export function computeGrids(surnameCounts: number[], givenCounts: number[]): Grids {
  const heaven = sumNamePart(surnameCounts);
  const earth = sumNamePart(givenCounts);
  const person = surnameCounts[surnameCounts.length - 1] + givenCounts[0];
  return {
    heaven: reduceNumber(heaven),
    person: reduceNumber(person),
    earth: reduceNumber(earth),
    outer: reduceNumber(heaven + earth - person),
    total: reduceNumber(sumCounts([...surnameCounts, ...givenCounts])),
  };
}

/** By last digit: 1-2 Wood, 3-4 Fire, 5-6 Earth, 7-8 Metal, 9-0 Water. */
export function getNumberElement(number: number): Element {
  return ELEMENTS[Math.floor(wrapIndex(number - 1, 10) / 2)];
}

export function getNumberRating(number: number): NumberRating {
  if (AUSPICIOUS_NUMBERS.includes(number)) {
    return 'auspicious';
  }
  return MIXED_NUMBERS.includes(number) ? 'mixed' : 'demanding';
}
