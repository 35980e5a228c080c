import { findSymbolicStars, PILLAR_POSITIONS, type Chart, type SymbolicStar } from '../chart';
import { getBranchRelations, isStemCombination, type Pillar } from '../cycle';
import type { Influence, ScoredStar } from './types';
import { RELATION_DELTAS, STAR_DELTAS, STEM_COMBINATION_DELTAS } from './weights';

/** Returns the branch's relations with each natal branch, and the stem's with the Day Master. */
export function listRelationInfluences(chart: Chart, pillar: Pillar): Influence[] {
  const influences = chart.pillars.flatMap((natalPillar, pillarIndex) => {
    const position = PILLAR_POSITIONS[pillarIndex];
    return getBranchRelations(natalPillar.branch, pillar.branch).map((key): Influence => ({
      cause: { kind: 'relation', key, position },
      deltas: RELATION_DELTAS[position][key],
    }));
  });
  if (isStemCombination(chart.dayMaster, pillar.stem)) {
    influences.push({
      cause: { kind: 'relation', key: 'stem_combination', position: 'day' },
      deltas: STEM_COMBINATION_DELTAS,
    });
  }
  return influences;
}

function isScoredStar(star: SymbolicStar): star is ScoredStar {
  return star in STAR_DELTAS;
}

export function listStarInfluences(chart: Chart, pillar: Pillar): Influence[] {
  return findSymbolicStars(chart.pillars, pillar)
    .filter(isScoredStar)
    .map(key => ({ cause: { kind: 'star', key }, deltas: STAR_DELTAS[key] }));
}
