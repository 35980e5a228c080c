import type { Chart } from '../chart';
import { getRoleElement, getStemElement, type Element, type ElementRole } from '../cycle';
import { getScore, type MonthlyFortune, type ScoreKind } from '../fortune';
import type { TermId } from '../glossary';
import { findExtremes } from './findExtremes';
import type { ParagraphValue } from './types';

export function createTermValue(termId: TermId): ParagraphValue {
  return { kind: 'term', termId };
}

export function createShareValue(ratio: number): ParagraphValue {
  return { kind: 'share', ratio };
}

/** Returns the months with the highest and the lowest score of scoreKind. */
export function createTimingValues(
  fortunes: MonthlyFortune[],
  scoreKind: ScoreKind,
): Record<'best' | 'lowest', ParagraphValue> {
  const { highest, lowest } = findExtremes(fortunes, fortune => getScore(fortune, scoreKind));
  return {
    best: { kind: 'month', month: highest.month },
    lowest: { kind: 'month', month: lowest.month },
  };
}

export function getChartElement(chart: Chart, role: ElementRole): Element {
  return getRoleElement(getStemElement(chart.dayMaster), role);
}
