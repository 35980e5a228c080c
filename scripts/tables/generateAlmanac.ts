import { LunarUtil } from 'lunar-javascript';

import { ACTIVITY_GLYPHS, SYMBOL_GLYPHS, type DayListRow } from '../../src/features/almanac';
import { BRANCH_COUNT, CYCLE_LENGTH, formatPillar, getCyclePillar } from '../../src/features/cycle';
import { writeTable } from './writeTable';

/** lunar-javascript returns this single entry for an empty list. */
const EMPTY_LIST_ENTRY = '无';

function encodeEntries(entries: string[], glyphsByKey: Record<string, string>): number[] {
  const knownEntries = Object.values(glyphsByKey);
  return entries
    .filter(entry => entry !== EMPTY_LIST_ENTRY)
    .map(entry => {
      if (!knownEntries.includes(entry)) {
        throw new Error(`entry ${entry} has no key in src/features/almanac`);
      }
      return knownEntries.indexOf(entry);
    });
}

function createRow(monthBranch: number, dayCycleIndex: number): DayListRow {
  // The five month pillars of a branch have the same lists, so the first stands for all.
  const monthPillar = formatPillar(getCyclePillar(monthBranch));
  const dayPillar = formatPillar(getCyclePillar(dayCycleIndex));
  const symbols = [
    ...LunarUtil.getDayJiShen(monthBranch, dayPillar),
    ...LunarUtil.getDayXiongSha(monthBranch, dayPillar),
  ];
  return [
    encodeEntries(LunarUtil.getDayYi(monthPillar, dayPillar), ACTIVITY_GLYPHS),
    encodeEntries(LunarUtil.getDayJi(monthPillar, dayPillar), ACTIVITY_GLYPHS),
    encodeEntries(symbols, SYMBOL_GLYPHS),
  ];
}

const table = Array.from({ length: BRANCH_COUNT * CYCLE_LENGTH }, (_, rowIndex) =>
  createRow(Math.floor(rowIndex / CYCLE_LENGTH), rowIndex % CYCLE_LENGTH),
);

writeTable('almanac.json', table);
