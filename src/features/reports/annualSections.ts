import { PILLAR_POSITIONS, type Chart, type PillarPosition } from '../chart';
import type { ElementRole } from '../cycle';
import {
  getFactorTermId,
  getTone,
  type Area,
  type Factor,
  type MonthlyFortune,
  type YearlyFortune,
} from '../fortune';
import { getTermId, type TermId } from '../glossary';
import { createPassage, createSection } from './passages';
import type { Passage, ReportSection } from './types';
import { createTermValue, createTimingValues, getChartElement } from './values';

const MAX_FACTOR_COUNT = 3;

/** The natal branch or element from which each area is read. */
const AREA_SOURCES: Record<Area, { position: PillarPosition } | { role: ElementRole }> = {
  love: { position: 'day' },
  career: { position: 'month' },
  wealth: { role: 'wealth' },
  health: { role: 'companion' },
  social: { position: 'year' },
};

type AnnualFortunes = { year: YearlyFortune; months: MonthlyFortune[] };

function listStrongestTermIds(factors: Factor[]): TermId[] {
  return factors.slice(0, MAX_FACTOR_COUNT).map(getFactorTermId);
}

function describeSource(chart: Chart, area: Area): Passage {
  const source = AREA_SOURCES[area];
  const key = `annual.${area}.intro`;
  if ('role' in source) {
    const termId: TermId = `element.${getChartElement(chart, source.role)}`;
    return createPassage(key, [termId], { element: createTermValue(termId) });
  }
  const { branch } = chart.pillars[PILLAR_POSITIONS.indexOf(source.position)];
  return createPassage(key, [`concept.${source.position}_pillar`], {
    branch: createTermValue(getTermId('branch', branch)),
  });
}

/** Describes the strongest relation with the area's natal branch, unless it opposes the score. */
function describeBranchRelation(year: YearlyFortune, area: Area): Passage[] {
  const factor = year.areaFactors[area].find(
    ({ kind, key }) => kind === 'relation' && key !== 'stem_combination',
  );
  if (!factor || 'role' in AREA_SOURCES[area]) {
    return [];
  }
  const isHarmony = factor.delta > 0;
  if (getTone(year.areaScores[area]) === (isHarmony ? 'low' : 'high')) {
    return [];
  }
  const key = `annual.${area}.${isHarmony ? 'harmony' : 'friction'}`;
  return [createPassage(key, [getFactorTermId(factor)])];
}

export function composeThemeSection({ year, months }: AnnualFortunes): ReportSection {
  const stemTermId = getTermId('stem', year.pillar.stem);
  const branchTermId = getTermId('branch', year.pillar.branch);
  const section = createSection('theme', [
    createPassage('annual.intro', [stemTermId, branchTermId], {
      date: { kind: 'date', date: months[0].month.startDate },
      stem: createTermValue(stemTermId),
      branch: createTermValue(branchTermId),
    }),
    createPassage(`annual.theme.${year.theme}`, [`tenGod.${year.theme}`]),
    createPassage(`annual.tone.${getTone(year.total)}`, listStrongestTermIds(year.factors), {
      score: { kind: 'integer', integer: year.total },
    }),
  ]);
  return { ...section, score: year.total };
}

export function composeAreaSection(
  chart: Chart,
  { year, months }: AnnualFortunes,
  area: Area,
): ReportSection {
  const score = year.areaScores[area];
  const section = createSection(area, [
    describeSource(chart, area),
    createPassage(`annual.${area}.${getTone(score)}`, listStrongestTermIds(year.areaFactors[area])),
    ...describeBranchRelation(year, area),
    createPassage(`annual.${area}.timing`, [], createTimingValues(months, area)),
  ]);
  return { ...section, score };
}
