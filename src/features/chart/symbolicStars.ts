import { BRANCH_GLYPHS, formatPillar, getTrineIndex, STEM_GLYPHS, type Pillar } from '../cycle';
import {
  COMMANDER_DAY_PILLARS,
  STAR_RULES,
  type StarSource,
  type SymbolicStar,
} from './starTables';
import type { PillarPosition } from './types';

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

  const stars = STAR_RULES.filter(({ sources, targets }) =>
    sources.some(source => {
      const column = columns[source];
      return (
        column !== null && (targets[column].includes(branchGlyph) || targets[column] === stemGlyph)
      );
    }),
  ).map(rule => rule.star);

  const isCommander = position === 'day' && COMMANDER_DAY_PILLARS.includes(formatPillar(pillar));
  return isCommander ? [...stars, 'commander'] : stars;
}
