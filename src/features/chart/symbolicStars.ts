import { BRANCH_GLYPHS, formatPillar, getTrineIndex, STEM_GLYPHS, type Pillar } from '../cycle';
import {
  COMMANDER_DAY_PILLARS,
  STAR_RULES,
  type StarSource,
  type SymbolicStar,
} from './starTables';
import type { PillarPosition } from './types';

/** For each column of source, the rules that list each glyph: bit i stands for STAR_RULES[i]. */
type SourceIndex = { source: StarSource; ruleMasks: Record<string, number>[] };

function buildSourceIndex(source: StarSource): SourceIndex {
  const ruleMasks: SourceIndex['ruleMasks'] = [];
  for (const rule of STAR_RULES.filter(({ sources }) => sources.includes(source))) {
    rule.targets.forEach((glyphs, column) => {
      const masksByGlyph = (ruleMasks[column] ??= {});
      for (const glyph of glyphs) {
        masksByGlyph[glyph] = (masksByGlyph[glyph] ?? 0) | (1 << STAR_RULES.indexOf(rule));
      }
    });
  }
  return { source, ruleMasks };
}

const SOURCE_INDEXES = [...new Set(STAR_RULES.flatMap(rule => rule.sources))].map(buildSourceIndex);
const STARS = STAR_RULES.map(rule => rule.star);

/**
 * Returns the stars that pillar carries for a natal chart. Pass position when pillar is itself a
 * natal pillar: a branch gives no trine star to itself, and only the day can be 魁罡.
 */
export function findSymbolicStars(
  natalPillars: Pillar[],
  pillar: Pillar,
  position?: PillarPosition,
): SymbolicStar[] {
  const [year, month, day] = natalPillars;
  const columns: Record<StarSource, number | null> = {
    day_stem: day.stem,
    year_branch: year.branch,
    month_branch: month.branch,
    year_trine: position === 'year' ? null : getTrineIndex(year.branch),
    month_trine: getTrineIndex(month.branch),
    day_trine: position === 'day' ? null : getTrineIndex(day.branch),
  };
  const stemGlyph = STEM_GLYPHS[pillar.stem];
  const branchGlyph = BRANCH_GLYPHS[pillar.branch];

  const ruleMask = SOURCE_INDEXES.reduce((mask, { source, ruleMasks }) => {
    const column = columns[source];
    return column === null
      ? mask
      : mask | (ruleMasks[column][stemGlyph] ?? 0) | (ruleMasks[column][branchGlyph] ?? 0);
  }, 0);
  const stars = STARS.filter((_, ruleIndex) => ruleMask & (1 << ruleIndex));

  const isCommander = position === 'day' && COMMANDER_DAY_PILLARS.includes(formatPillar(pillar));
  return isCommander ? [...stars, 'commander'] : stars;
}
