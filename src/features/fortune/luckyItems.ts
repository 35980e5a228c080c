import { getLuckyItems, type Chart } from '../chart';
import {
  getClashBranch,
  getRoleElement,
  getStemElement,
  isYang,
  type Element,
  type ElementRole,
  type Pillar,
} from '../cycle';
import { listAuspiciousHours } from '../hours';
import type { DailyLuckyItems } from './types';

/** In order of preference: the stem's own element, the one that drains it, the one that controls it. */
const LUCKY_ROLES: ElementRole[] = ['companion', 'output', 'officer'];

function selectLuckyElement({ favorableElements }: Chart, dayStem: number): Element {
  const candidates = LUCKY_ROLES.map(role => getRoleElement(getStemElement(dayStem), role));
  return candidates.find(element => favorableElements.includes(element)) ?? favorableElements[0];
}

/** A yang stem selects the first item and a yin stem the last. */
function selectByPolarity<Item>(items: Item[], dayStem: number): Item {
  return items[isYang(dayStem) ? 0 : items.length - 1];
}

export function getDailyLuckyItems(chart: Chart, { stem, branch }: Pillar): DailyLuckyItems {
  const items = getLuckyItems([selectLuckyElement(chart, stem)]);
  const [, , natalDay] = chart.pillars;
  const clashBranch = getClashBranch(natalDay.branch);
  return {
    luckyColour: selectByPolarity(items.luckyColours, stem),
    luckyNumber: selectByPolarity(items.luckyNumbers, stem),
    luckyDirection: selectByPolarity(items.luckyDirections, stem),
    bestHours: listAuspiciousHours(branch).filter(hour => hour.branch !== clashBranch),
  };
}
