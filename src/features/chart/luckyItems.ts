import type { Element } from '../cycle';
import type { LuckyItems } from './types';

const LUCKY_ITEMS_BY_ELEMENT: Record<Element, LuckyItems> = {
  wood: { luckyNumbers: [3, 8], luckyDirections: ['E'], luckyColours: ['green'] },
  fire: { luckyNumbers: [2, 7], luckyDirections: ['S'], luckyColours: ['red', 'purple'] },
  earth: {
    luckyNumbers: [5, 10],
    luckyDirections: ['NE', 'SW'],
    luckyColours: ['yellow', 'brown'],
  },
  metal: { luckyNumbers: [4, 9], luckyDirections: ['W'], luckyColours: ['white', 'gold'] },
  water: { luckyNumbers: [1, 6], luckyDirections: ['N'], luckyColours: ['black', 'blue'] },
};

/** Returns the numbers, directions and colours of elements, in the order given. */
export function getLuckyItems(elements: Element[]): LuckyItems {
  const items = elements.map(element => LUCKY_ITEMS_BY_ELEMENT[element]);
  return {
    luckyNumbers: items.flatMap(item => item.luckyNumbers),
    luckyDirections: items.flatMap(item => item.luckyDirections),
    luckyColours: items.flatMap(item => item.luckyColours),
  };
}
