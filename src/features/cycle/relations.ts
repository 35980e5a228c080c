import { BRANCH_COUNT, parseBranches } from './stemsAndBranches';

export type BranchRelation = 'combination' | 'trine' | 'clash' | 'harm' | 'punishment';

const TRINE_COUNT = 4;

const PUNISHMENT_GROUPS = ['寅巳申', '丑戌未', '子卯'].map(parseBranches);
const SELF_PUNISHING_BRANCHES = parseBranches('辰午酉亥');

export function getClashBranch(branch: number): number {
  return (branch + BRANCH_COUNT / 2) % BRANCH_COUNT;
}

/** Returns 0 for 申子辰, 1 for 巳酉丑, 2 for 寅午戌 and 3 for 亥卯未. */
export function getTrineIndex(branch: number): number {
  return branch % TRINE_COUNT;
}

/** 甲己, 乙庚, 丙辛, 丁壬 and 戊癸. */
export function isStemCombination(first: number, second: number): boolean {
  return Math.abs(first - second) === 5;
}

function isPunishment(first: number, second: number): boolean {
  if (first === second) {
    return SELF_PUNISHING_BRANCHES.includes(first);
  }
  return PUNISHMENT_GROUPS.some(group => group.includes(first) && group.includes(second));
}

/** Returns every relation between two branches. 巳 and 申 both combine and punish. */
export function getBranchRelations(first: number, second: number): BranchRelation[] {
  const relations: BranchRelation[] = [];
  // Mod 12, the indexes of each combining pair (子丑) sum to 1 and of each harming pair (子未) to 7.
  const indexSum = (first + second) % BRANCH_COUNT;
  if (indexSum === 1) {
    relations.push('combination');
  }
  if (first !== second && getTrineIndex(first) === getTrineIndex(second)) {
    relations.push('trine');
  }
  if (getClashBranch(first) === second) {
    relations.push('clash');
  }
  if (indexSum === 7) {
    relations.push('harm');
  }
  if (isPunishment(first, second)) {
    relations.push('punishment');
  }
  return relations;
}

/** Combinations and trines join their pillars; the other relations set them against each other. */
export function isHarmoniousRelation(relation: BranchRelation | 'stem_combination'): boolean {
  return relation === 'stem_combination' || relation === 'combination' || relation === 'trine';
}
