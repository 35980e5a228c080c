import type { SolarMonth } from '../calendar';
import type { LuckCycle, LuckyColour, PillarPosition } from '../chart';
import type { Direction } from '../compass';
import type { BranchRelation, Element, ElementRole, Pillar, TenGod } from '../cycle';
import type { DoubleHour } from '../hours';
import type { Preferences } from '../records';

export const AREAS = ['love', 'career', 'wealth', 'health', 'social'] as const;
export type Area = (typeof AREAS)[number];
export const SCORE_KINDS = ['total', ...AREAS] as const;
export type ScoreKind = (typeof SCORE_KINDS)[number];

export type Tone = 'high' | 'steady' | 'low';

/** 'auto' reads love from Wealth for a man and from Officer for a woman. */
export type LoveStar = Preferences['loveStar'];

export type ScoredStar =
  | 'nobleman'
  | 'academic'
  | 'prosperity'
  | 'peach_blossom'
  | 'red_phoenix'
  | 'travelling_horse'
  | 'goat_blade';

/** A stem, or the main hidden stem of a branch, as seen from the Day Master. */
export type StemReading = { element: Element; role: ElementRole; tenGod: TenGod };

export type ElementCauseKey =
  | 'stem_element'
  | 'branch_element'
  | 'luck_stem_element'
  | 'luck_branch_element'
  | 'element_balance';
export type TenGodCauseKey =
  'stem_ruler' | 'branch_ruler' | 'rival' | 'officer_conflict' | 'heavy_wealth';

/** A feature of a pillar, read against a chart, that changes at least one score. */
export type Cause =
  | { kind: 'element'; key: ElementCauseKey; reading: StemReading }
  | { kind: 'ten_god'; key: TenGodCauseKey; reading: StemReading }
  | { kind: 'relation'; key: BranchRelation | 'stem_combination'; position: PillarPosition }
  | { kind: 'star'; key: ScoredStar };

export type Deltas = Partial<Record<ScoreKind, number>>;

/** A cause with its effect on every score. */
export type Influence = { cause: Cause; deltas: Deltas };

/** A cause with its effect on one score. delta is a non-zero integer. */
export type Factor = Cause & { delta: number };

/** Each score is baseScore plus its factors' deltas, clamped to 0-100. Factors are strongest first. */
export type Fortune = {
  pillar: Pillar;
  /** The Ten God of the pillar's stem. */
  theme: TenGod;
  baseScore: number;
  total: number;
  factors: Factor[];
  areaScores: Record<Area, number>;
  areaFactors: Record<Area, Factor[]>;
};

export type RelationTopic = 'harmony' | 'friction';

/** An area, the tone of its score and the topic of a factor. */
export type PassageKey =
  | `${Area}.${'high' | 'steady'}.${TenGod}`
  | `${Area}.low.${ElementRole}`
  | `${Exclude<Area, 'wealth'>}.${'high.harmony' | 'low.friction'}`
  | `love.high.${'peach_blossom' | 'red_phoenix'}`
  | `career.high.${'academic' | 'travelling_horse'}`
  | 'wealth.high.prosperity'
  | 'health.low.goat_blade'
  | 'social.high.nobleman';

export type CompanionKey = `${Element}.${'helpful' | 'taxing'}` | RelationTopic | ScoredStar;

/** Keys of a day's texts, each relative to the group of the same name in the fortune namespace. */
export type DailyTextKeys = {
  headline: `${TenGod}.${Tone}`;
  passages: Record<Area, PassageKey>;
  suggestion: `${TenGod}.${Tone}`;
  caution: TenGod | 'clash' | 'harm' | 'punishment';
};

export type DailyLuckyItems = {
  luckyColour: LuckyColour;
  luckyNumber: number;
  luckyDirection: Direction;
  bestHours: DoubleHour[];
};

export type DailyFortune = Fortune & DailyLuckyItems & { date: string; textKeys: DailyTextKeys };

export type MonthlyFortune = Fortune & { month: SolarMonth };

export type YearlyFortune = Fortune & { solarYear: number };

/** luckCycle is null for the years before the first cycle. */
export type YearGroup = { luckCycle: LuckCycle | null; solarYears: number[] };
