import {
  findPillarRelations,
  listPillarDetails,
  PILLAR_POSITIONS,
  type Chart,
  type SymbolicStar,
} from '../chart';
import {
  ELEMENTS,
  getBranchElement,
  getElementRole,
  getStemElement,
  isHarmoniousRelation,
  type ElementRole,
} from '../cycle';
import { EVEN_ELEMENT_SHARE } from '../fortune';
import { getTermId, type TermId } from '../glossary';
import { findExtremes } from './findExtremes';
import { createPassage, createSection } from './passages';
import type { Paragraph, Passage, ReportSection } from './types';
import { createShareValue, createTermValue, getChartElement } from './values';

const DAY_PILLAR_INDEX = PILLAR_POSITIONS.indexOf('day');

type RoleAnalysis = {
  level: 'prominent' | 'quiet';
  effect: 'helpful' | 'taxing';
  termIds: TermId[];
  values: Paragraph['values'];
};

function analyzeRole(chart: Chart, role: ElementRole): RoleAnalysis {
  const element = getChartElement(chart, role);
  const share = chart.elementShares[element];
  const isFavorable = chart.favorableElements.includes(element);
  return {
    level: share > EVEN_ELEMENT_SHARE ? 'prominent' : 'quiet',
    effect: isFavorable ? 'helpful' : 'taxing',
    termIds: [
      `role.${role}`,
      isFavorable ? 'concept.favorable_element' : 'concept.unfavorable_element',
      `element.${element}`,
    ],
    values: { element: createTermValue(`element.${element}`), share: createShareValue(share) },
  };
}

function getBranchRole(chart: Chart, branch: number): ElementRole {
  return getElementRole(getStemElement(chart.dayMaster), getBranchElement(branch));
}

/** Returns a passage for each of stars that a natal pillar carries. */
function describeStars(chart: Chart, stars: SymbolicStar[]): Passage[] {
  const natalStars = listPillarDetails(chart).flatMap(detail => detail.stars);
  return stars
    .filter(star => natalStars.includes(star))
    .map(star => createPassage(`natal.stars.${star}`, [`star.${star}`]));
}

function describeRoleLevel(chart: Chart, role: 'output' | 'resource'): Passage {
  const { level, values } = analyzeRole(chart, role);
  return createPassage(`natal.${role}.${level}`, [`role.${role}`], values);
}

function describeRoleEffect(chart: Chart, role: 'officer' | 'wealth'): Passage[] {
  const { level, effect, termIds, values } = analyzeRole(chart, role);
  return [
    createPassage(`natal.${role}.intro`, termIds, values),
    createPassage(`natal.${role}.${level}.${effect}`, []),
  ];
}

function describeDayBranchRelations(chart: Chart): Passage {
  const kinds = findPillarRelations(chart.pillars)
    .filter(({ firstIndex, secondIndex }) => [firstIndex, secondIndex].includes(DAY_PILLAR_INDEX))
    .map(({ kind }) => kind)
    .filter(kind => kind !== 'stem_combination');
  if (kinds.length === 0) {
    return createPassage('natal.dayBranch.none', []);
  }
  return createPassage(
    `natal.dayBranch.${kinds.every(isHarmoniousRelation) ? 'harmony' : 'friction'}`,
    kinds.map((kind): TermId => `relation.${kind}`),
  );
}

function composeCharacter(chart: Chart): ReportSection {
  const [, month] = chart.pillars;
  const monthRole = getBranchRole(chart, month.branch);
  return createSection('character', [
    createPassage('natal.intro', ['concept.day_master']),
    createPassage(`natal.dayMaster.${getStemElement(chart.dayMaster)}`, [
      getTermId('stem', chart.dayMaster),
    ]),
    createPassage(`natal.motive.${monthRole}`, ['concept.month_pillar', `role.${monthRole}`]),
    createPassage(`natal.strength.${chart.strength}`, ['concept.strength'], {
      share: createShareValue(chart.supportShare),
    }),
  ]);
}

function composeStrengths(chart: Chart): ReportSection {
  const { highest, lowest } = findExtremes(ELEMENTS, element => chart.elementShares[element]);
  return createSection('strengths', [
    createPassage('natal.spread', ['concept.five_elements'], {
      most: createTermValue(`element.${highest}`),
      mostShare: createShareValue(chart.elementShares[highest]),
      least: createTermValue(`element.${lowest}`),
      leastShare: createShareValue(chart.elementShares[lowest]),
    }),
    describeRoleLevel(chart, 'output'),
    describeRoleLevel(chart, 'resource'),
    ...describeStars(chart, ['nobleman', 'academic']),
  ]);
}

function composeCareer(chart: Chart): ReportSection {
  const [element] = chart.favorableElements;
  return createSection('career', [
    ...describeRoleEffect(chart, 'officer'),
    createPassage(`natal.fields.${element}`, ['concept.favorable_element', `element.${element}`]),
    ...describeStars(chart, ['travelling_horse']),
  ]);
}

function composeWealth(chart: Chart): ReportSection {
  return createSection('wealth', [
    ...describeRoleEffect(chart, 'wealth'),
    createPassage(`natal.sharing.${analyzeRole(chart, 'companion').level}`, ['role.companion']),
  ]);
}

function composeRelationships(chart: Chart, isChild: boolean): ReportSection {
  const { branch } = chart.pillars[DAY_PILLAR_INDEX];
  const branchTermId = getTermId('branch', branch);
  const role = getBranchRole(chart, branch);
  return createSection('relationships', [
    createPassage('natal.closeness.intro', ['concept.day_pillar', branchTermId], {
      branch: createTermValue(branchTermId),
    }),
    createPassage(`natal.closeness.${role}`, [`role.${role}`]),
    describeDayBranchRelations(chart),
    ...describeStars(chart, isChild ? [] : ['peach_blossom']),
  ]);
}

function composeWellBeing(chart: Chart): ReportSection {
  const [element] = chart.favorableElements;
  return createSection('wellBeing', [
    createPassage('natal.balance', ['concept.favorable_element'], {
      element: createTermValue(`element.${element}`),
    }),
    createPassage(`natal.restoration.${element}`, [`element.${element}`]),
  ]);
}

export function composeNatalSections(chart: Chart, isChild: boolean): ReportSection[] {
  return [
    composeCharacter(chart),
    composeStrengths(chart),
    composeCareer(chart),
    composeWealth(chart),
    composeRelationships(chart, isChild),
    composeWellBeing(chart),
  ];
}
