import type { Chart } from '../chart';
import {
  getBranchRelations,
  getElementRole,
  getStemElement,
  isHarmoniousRelation,
  isStemCombination,
  type BranchRelation,
  type Element,
  type ElementRole,
} from '../cycle';

/** A chart supplies an element when it holds at least an even share, one fifth, of it. */
const MIN_SUPPLIED_SHARE = 0.2;
const MIN_HARMONIOUS_MARGIN = 2;

export type ReasonTone = 'harmonious' | 'neutral' | 'challenging';

/** Which argument of computeCompatibility generates, controls or supplies. */
type PersonIndex = 0 | 1;

type DayMasterReason = {
  kind: 'combination' | 'same_element' | 'generates' | 'controls';
  sourceIndex: PersonIndex;
  tone: ReasonTone;
};

type BranchReason = { relation: BranchRelation | null; tone: ReasonTone };

/** elements are the other person's favourable ones that the chart at sourceIndex supplies. */
type SupplyReason = { sourceIndex: PersonIndex; elements: Element[]; tone: ReasonTone };

export type Compatibility = {
  verdict: 'harmonious' | 'mixed' | 'challenging';
  dayMaster: DayMasterReason;
  dayBranch: BranchReason[];
  yearBranch: BranchReason[];
  supplies: SupplyReason[];
  isApproximate: boolean;
};

/** Keyed by what the second Day Master's element is to the first's. */
const DAY_MASTER_REASONS: Record<ElementRole, DayMasterReason> = {
  companion: { kind: 'same_element', sourceIndex: 0, tone: 'neutral' },
  output: { kind: 'generates', sourceIndex: 0, tone: 'harmonious' },
  resource: { kind: 'generates', sourceIndex: 1, tone: 'harmonious' },
  wealth: { kind: 'controls', sourceIndex: 0, tone: 'challenging' },
  officer: { kind: 'controls', sourceIndex: 1, tone: 'challenging' },
};

function compareDayMasters(first: number, second: number): DayMasterReason {
  if (isStemCombination(first, second)) {
    return { kind: 'combination', sourceIndex: 0, tone: 'harmonious' };
  }
  return DAY_MASTER_REASONS[getElementRole(getStemElement(first), getStemElement(second))];
}

function compareBranches(first: number, second: number): BranchReason[] {
  const relations = getBranchRelations(first, second);
  if (relations.length === 0) {
    return [{ relation: null, tone: 'neutral' }];
  }
  return relations.map(relation => ({
    relation,
    tone: isHarmoniousRelation(relation) ? 'harmonious' : 'challenging',
  }));
}

function findSupply(source: Chart, recipient: Chart, sourceIndex: PersonIndex): SupplyReason {
  const elements = recipient.favorableElements.filter(
    element => source.elementShares[element] >= MIN_SUPPLIED_SHARE,
  );
  return { sourceIndex, elements, tone: elements.length > 0 ? 'harmonious' : 'neutral' };
}

function getVerdict(reasons: { tone: ReasonTone }[]): Compatibility['verdict'] {
  const countTone = (tone: ReasonTone): number =>
    reasons.filter(reason => reason.tone === tone).length;
  const margin = countTone('harmonious') - countTone('challenging');
  if (margin >= MIN_HARMONIOUS_MARGIN) {
    return 'harmonious';
  }
  return margin < 0 ? 'challenging' : 'mixed';
}

/** Compares two charts. Swapping them swaps the roles in the reasons and keeps the verdict. */
export function computeCompatibility(first: Chart, second: Chart): Compatibility {
  const [firstYear, , firstDay] = first.pillars;
  const [secondYear, , secondDay] = second.pillars;
  const dayMaster = compareDayMasters(first.dayMaster, second.dayMaster);
  const dayBranch = compareBranches(firstDay.branch, secondDay.branch);
  const yearBranch = compareBranches(firstYear.branch, secondYear.branch);
  const supplies = [findSupply(first, second, 0), findSupply(second, first, 1)];
  return {
    verdict: getVerdict([dayMaster, ...dayBranch, ...yearBranch, ...supplies]),
    dayMaster,
    dayBranch,
    yearBranch,
    supplies,
    isApproximate: first.isApproximate || second.isApproximate,
  };
}
