export { reduceToDigit, wrapIndex } from './arithmetic';
export { ELEMENT_ROLES, ELEMENTS, getElementRole, getRoleElement } from './elements';
export type { Element, ElementRole } from './elements';
export { getLifeStageIndex, getVoidBranches } from './pillarAttributes';
export {
  CYCLE_LENGTH,
  formatPillar,
  getCycleIndex,
  getCyclePillar,
  getHourPillar,
  getMonthPillar,
  getYearPillar,
  shiftPillar,
} from './pillars';
export type { Pillar } from './pillars';
export {
  getBranchRelations,
  getClashBranch,
  getTrineIndex,
  isHarmoniousRelation,
  isStemCombination,
} from './relations';
export type { BranchRelation } from './relations';
export {
  BRANCH_COUNT,
  BRANCH_GLYPHS,
  getBranchElement,
  getHiddenStems,
  getStemElement,
  isYang,
  parseBranches,
  parseStems,
  STEM_COUNT,
  STEM_GLYPHS,
} from './stemsAndBranches';
export { getTenGod } from './tenGods';
export type { TenGod } from './tenGods';
