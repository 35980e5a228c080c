import { CYCLE_LENGTH, getCycleIndex, type Pillar } from '../cycle';
import { ACTIVITY_GLYPHS, type Activity } from './activities';
import { SYMBOL_GLYPHS, type DaySymbol } from './symbols';

/** One row of src/data/almanac.json, which scripts/tables/generateAlmanac.ts writes. */
export type DayListRow = [doIndexes: number[], avoidIndexes: number[], symbolIndexes: number[]];

export type DayLists = {
  dos: readonly Activity[];
  avoids: readonly Activity[];
  /** The auspicious symbols, then the inauspicious ones. */
  symbols: readonly DaySymbol[];
};

const ACTIVITIES = Object.keys(ACTIVITY_GLYPHS) as Activity[];
const SYMBOLS = Object.keys(SYMBOL_GLYPHS) as DaySymbol[];

const listsByRowIndex = new Map<number, DayLists>();

function decodeRow(rowIndex: number): DayLists {
  const rows: DayListRow[] = require('../../data/almanac.json');
  const [doIndexes, avoidIndexes, symbolIndexes] = rows[rowIndex];
  return {
    dos: doIndexes.map(index => ACTIVITIES[index]),
    avoids: avoidIndexes.map(index => ACTIVITIES[index]),
    symbols: symbolIndexes.map(index => SYMBOLS[index]),
  };
}

/** The lists depend only on the month's branch and the day's pillar: 12 × 60 rows. */
export function getDayLists(monthBranch: number, dayPillar: Pillar): DayLists {
  const rowIndex = monthBranch * CYCLE_LENGTH + getCycleIndex(dayPillar);
  const lists = listsByRowIndex.get(rowIndex) ?? decodeRow(rowIndex);
  listsByRowIndex.set(rowIndex, lists);
  return lists;
}
