/** The app's own weights. Tradition gives each cause a direction but no size. */
import type { PillarPosition } from '../chart';
import type { BranchRelation, TenGod } from '../cycle';
import type { Area, Deltas, ScoredStar } from './types';

export const BASE_SCORE = 60;
export const MAX_SCORE = 100;
export const MIN_HIGH_SCORE = 70;
export const MIN_STEADY_SCORE = 50;

export const ELEMENT_POINTS = { mostFavorable: 13, favorable: 10, unfavorable: -9 };
/** Points per unit of share by which the chart has less of an element than an even fifth. */
export const SCARCITY_POINTS = 15;
export const ELEMENT_MULTIPLIERS = {
  stem_element: 1,
  branch_element: 0.85,
  luck_stem_element: 0.35,
  luck_branch_element: 0.35,
};
/** The fraction of an element's points that each area receives. */
export const AREA_ELEMENT_MULTIPLIER = 0.7;

export const RULER_POINTS = {
  stem_ruler: { favorable: 9, unfavorable: 4 },
  branch_ruler: { favorable: 5, unfavorable: 2 },
};

/** The Ten Gods that govern each area. Those of love are in LOVE_RULES. */
export const AREA_RULERS: Record<Exclude<Area, 'love'>, TenGod[]> = {
  career: ['direct_officer', 'seven_killings', 'direct_resource', 'indirect_resource'],
  wealth: ['direct_wealth', 'indirect_wealth', 'eating_god', 'hurting_officer'],
  health: ['direct_resource', 'indirect_resource', 'eating_god'],
  social: ['friend', 'rob_wealth', 'eating_god', 'hurting_officer'],
};

export type LoveRule = { rulers: TenGod[]; rival: TenGod };

export const LOVE_RULES: Record<'wealth' | 'officer', LoveRule> = {
  wealth: { rulers: ['direct_wealth', 'indirect_wealth'], rival: 'rob_wealth' },
  officer: { rulers: ['direct_officer', 'seven_killings'], rival: 'hurting_officer' },
};

export const RIVAL_POINTS = -11;
export const OFFICER_CONFLICT_DELTAS: Deltas = { career: -12 };
export const HEAVY_WEALTH_DELTAS: Deltas = { wealth: -9 };
export const ELEMENT_BALANCE_POINTS = 5;

export const STEM_COMBINATION_DELTAS: Deltas = { total: 3, love: 6 };

/** The year branch stands for social life, the month for career, and the day for love and health. */
export const RELATION_DELTAS: Record<PillarPosition, Record<BranchRelation, Deltas>> = {
  year: {
    combination: { total: 3, social: 12 },
    trine: { total: 2, social: 7 },
    clash: { total: -4, social: -12 },
    harm: { total: -2, social: -10 },
    punishment: { total: -2, social: -10 },
  },
  month: {
    combination: { total: 3, career: 12 },
    trine: { total: 2, career: 7 },
    clash: { total: -4, career: -14 },
    harm: { total: -2, career: -7 },
    punishment: { total: -2, career: -7 },
  },
  day: {
    combination: { total: 4, love: 14, health: 8 },
    trine: { total: 3, love: 8, health: 4 },
    clash: { total: -5, love: -14, health: -12 },
    harm: { total: -3, love: -7, health: -4 },
    punishment: { total: -3, love: -6, health: -9 },
  },
  hour: {
    combination: { total: 2 },
    trine: { total: 1 },
    clash: { total: -2 },
    harm: { total: -1 },
    punishment: { total: -1 },
  },
};

export const STAR_DELTAS: Record<ScoredStar, Deltas> = {
  nobleman: { total: 4, social: 12 },
  academic: { total: 2, career: 9 },
  prosperity: { total: 3, wealth: 12 },
  peach_blossom: { total: 2, love: 13 },
  red_phoenix: { total: 2, love: 12 },
  travelling_horse: { total: 1, career: 7 },
  goat_blade: { total: -3, health: -11 },
};
