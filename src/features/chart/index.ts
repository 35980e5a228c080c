export type { Direction } from '../compass';
export { createBirthInput, MAX_UTC_OFFSET_MIN } from './birthInput';
export { ASSUMED_BIRTH_TIME } from './birthMoment';
export { findBoundaryNotices } from './boundaryNotices';
export type { BoundaryNotice, PillarChange } from './boundaryNotices';
export { computeChart } from './computeChart';
export { getDerivation } from './derivation';
export type { Derivation } from './derivation';
export { STRONG_SHARE_LIMIT, WEAK_SHARE_LIMIT } from './elementAnalysis';
export { listKuaDirections } from './kua';
export type { KuaDirection } from './kua';
export { findLuckCycle, listSolarYears, YEARS_PER_CYCLE } from './luckCycles';
export { getLuckyItems } from './luckyItems';
export { listPillarDetails } from './pillarDetails';
export type { PillarDetail } from './pillarDetails';
export { findPillarRelations } from './pillarRelations';
export type { PillarRelation } from './pillarRelations';
export type { SymbolicStar } from './starTables';
export { findSymbolicStars } from './symbolicStars';
export { analyzeTransit } from './transits';
export type { Transit } from './transits';
export { PILLAR_POSITIONS } from './types';
export type {
  BirthInput,
  Chart,
  ChartPillar,
  LuckCycle,
  LuckyColour,
  PillarPosition,
} from './types';
