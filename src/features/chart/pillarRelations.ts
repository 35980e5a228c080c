import { getBranchRelations, isStemCombination, type BranchRelation, type Pillar } from '../cycle';

type RelationKind = BranchRelation | 'stem_combination';

/** A relation between two pillars of a list; firstIndex is less than secondIndex. */
export type PillarRelation = { kind: RelationKind; firstIndex: number; secondIndex: number };

function getRelationKinds(first: Pillar, second: Pillar): RelationKind[] {
  const branchRelations = getBranchRelations(first.branch, second.branch);
  return isStemCombination(first.stem, second.stem)
    ? ['stem_combination', ...branchRelations]
    : branchRelations;
}

/** Returns the stem and branch relations between every pair of pillars. */
export function findPillarRelations(pillars: Pillar[]): PillarRelation[] {
  return pillars.flatMap((second, secondIndex) =>
    pillars
      .slice(0, secondIndex)
      .flatMap((first, firstIndex) =>
        getRelationKinds(first, second).map(kind => ({ kind, firstIndex, secondIndex })),
      ),
  );
}
