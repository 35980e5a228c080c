import type { TermKey } from '../glossary';

export type SymbolicStar = TermKey<'star'>;

/** The part of the natal chart that selects a column of a rule's targets. */
export type StarSource =
  'day_stem' | 'year_branch' | 'month_branch' | 'year_trine' | 'month_trine' | 'day_trine';

type StarRule = {
  star: SymbolicStar;
  sources: StarSource[];
  /** For each column, the glyphs of the stems or branches that carry the star. */
  targets: string[];
};

function createRule(star: SymbolicStar, sources: StarSource[], targetRow: string): StarRule {
  return { star, sources, targets: targetRow.split(' ') };
}

export const STAR_RULES: StarRule[] = [
  // Columns: 甲 乙 丙 丁 戊 己 庚 辛 壬 癸
  createRule('nobleman', ['day_stem'], '丑未 子申 亥酉 亥酉 丑未 子申 丑未 寅午 卯巳 卯巳'),
  createRule('academic', ['day_stem'], '巳 午 申 酉 申 酉 亥 子 寅 卯'),
  createRule('prosperity', ['day_stem'], '寅 卯 巳 午 巳 午 申 酉 亥 子'),
  createRule('goat_blade', ['day_stem'], '卯 - 午 - 午 - 酉 - 子 -'),
  createRule('golden_carriage', ['day_stem'], '辰 巳 未 申 未 申 戌 亥 丑 寅'),
  createRule('taiji', ['day_stem'], '子午 子午 卯酉 卯酉 辰戌丑未 辰戌丑未 寅亥 寅亥 巳申 巳申'),

  // Columns: 申子辰 巳酉丑 寅午戌 亥卯未
  createRule('peach_blossom', ['year_trine', 'day_trine'], '酉 午 卯 子'),
  createRule('travelling_horse', ['year_trine', 'day_trine'], '寅 亥 申 巳'),
  createRule('canopy', ['year_trine', 'day_trine'], '辰 丑 戌 未'),
  createRule('general', ['year_trine', 'day_trine'], '子 酉 午 卯'),
  createRule('robbery', ['year_trine', 'day_trine'], '巳 寅 亥 申'),
  createRule('lost_spirit', ['year_trine', 'day_trine'], '亥 申 巳 寅'),
  createRule('calamity', ['year_trine'], '午 卯 子 酉'),
  createRule('monthly_virtue', ['month_trine'], '壬 庚 丙 甲'),

  // Columns: 子 丑 寅 卯 辰 巳 午 未 申 酉 戌 亥
  createRule('heavenly_virtue', ['month_branch'], '巳 庚 丁 申 壬 辛 亥 甲 癸 寅 丙 乙'),
  createRule('red_phoenix', ['year_branch'], '卯 寅 丑 子 亥 戌 酉 申 未 午 巳 辰'),
  createRule('heavenly_joy', ['year_branch'], '酉 申 未 午 巳 辰 卯 寅 丑 子 亥 戌'),
  createRule('solitary', ['year_branch'], '寅 寅 巳 巳 巳 申 申 申 亥 亥 亥 寅'),
  createRule('lonesome', ['year_branch'], '戌 戌 丑 丑 丑 辰 辰 辰 未 未 未 戌'),
];

export const COMMANDER_DAY_PILLARS = ['庚辰', '庚戌', '壬辰', '戊戌'];
