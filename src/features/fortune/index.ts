export { findBestByArea, getFactors, getScore } from './areas';
export { computeDailyFortune, listPlannerFortunes } from './dailyFortune';
export { EVEN_ELEMENT_SHARE } from './elementInfluences';
export { getFactorTermId } from './factorTerms';
export {
  findDifferingLunarBranch,
  getDayPeriod,
  isOpeningDue,
  OPENING_HIDE_DAY_COUNTS,
} from './opening';
export {
  computeMonthlyFortune,
  computeYearlyFortune,
  computeYearlyTotal,
  groupYearsByLuckCycle,
  listTrendFortunes,
} from './periodFortunes';
export { getTone, sumFactors } from './scorePillar';
export { listCompanionKeys } from './textKeys';
export { AREAS, SCORE_KINDS } from './types';
export type {
  Area,
  DailyFortune,
  Factor,
  Fortune,
  LoveStar,
  MonthlyFortune,
  ScoreKind,
  Tone,
  YearGroup,
  YearlyFortune,
} from './types';
export { MAX_SCORE } from './weights';
