import type { ChartPillar } from '../../../features/chart';
import { getTermId, type TermId } from '../../../features/glossary';

/** Equal columns cannot widen, so their labels scale less than other text. */
export const COLUMN_LABEL_PROPS = { align: 'center', maxFontSizeMultiplier: 1.2 } as const;

export function getTenGodTermId({ tenGod }: ChartPillar): TermId {
  return tenGod === 'day_master' ? 'concept.day_master' : `tenGod.${tenGod}`;
}

/** Returns the terms of a pillar's Ten God, stem and branch. */
export function listPillarTermIds(pillar: ChartPillar): TermId[] {
  return [
    getTenGodTermId(pillar),
    getTermId('stem', pillar.stem),
    getTermId('branch', pillar.branch),
  ];
}
