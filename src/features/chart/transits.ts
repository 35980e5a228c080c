import { getBranchElement, getStemElement, getTenGod, type Pillar, type TenGod } from '../cycle';
import { annotatePillar } from './natalPillars';
import { findPillarRelations, type PillarRelation } from './pillarRelations';
import type { SymbolicStar } from './starTables';
import { findSymbolicStars } from './symbolicStars';
import type { Chart, ChartPillar } from './types';

/** Indexed by how many of a pillar's two elements the chart favours. */
const TRANSIT_TONES = ['demanding', 'mixed', 'supportive'] as const;

/** A luck, annual or monthly pillar read against a natal chart. */
export type Transit = {
  pillar: ChartPillar & { tenGod: TenGod };
  /** The Ten God of the branch's main hidden stem. */
  branchTenGod: TenGod;
  tone: (typeof TRANSIT_TONES)[number];
  /** firstIndex is the natal pillar; secondIndex is chart.pillars.length, for the transit. */
  relations: PillarRelation[];
  stars: SymbolicStar[];
};

export function analyzeTransit(chart: Chart, pillar: Pillar): Transit {
  const annotated = annotatePillar(chart.dayMaster, pillar);
  const favorableCount = [getStemElement(pillar.stem), getBranchElement(pillar.branch)].filter(
    element => chart.favorableElements.includes(element),
  ).length;
  return {
    pillar: annotated,
    branchTenGod: getTenGod(chart.dayMaster, annotated.hiddenStems[0]),
    tone: TRANSIT_TONES[favorableCount],
    relations: findPillarRelations([...chart.pillars, pillar]).filter(
      relation => relation.secondIndex === chart.pillars.length,
    ),
    stars: findSymbolicStars(chart.pillars, pillar),
  };
}
