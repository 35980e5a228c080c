import type { Chart } from '../chart';
import { getTenGod, type Pillar } from '../cycle';
import { mapAreas } from './areas';
import { getElementInfluence, listBalanceInfluences, readPillar } from './elementInfluences';
import { listRelationInfluences, listStarInfluences } from './natalInfluences';
import { getLoveRule, getRulerInfluence, listCautionInfluences } from './tenGodInfluences';
import type { Factor, Fortune, Influence, LoveStar, ScoreKind, Tone } from './types';
import { BASE_SCORE, MAX_SCORE, MIN_HIGH_SCORE, MIN_STEADY_SCORE } from './weights';

function listInfluences(
  chart: Chart,
  pillar: Pillar,
  loveStar: LoveStar,
  luckPillar: Pillar | null,
): Influence[] {
  const { stem, branch } = readPillar(chart, pillar);
  const loveRule = getLoveRule(chart, loveStar);
  return [
    getElementInfluence(chart, 'stem_element', stem),
    getElementInfluence(chart, 'branch_element', branch),
    getRulerInfluence(chart, 'stem_ruler', stem, loveRule),
    getRulerInfluence(chart, 'branch_ruler', branch, loveRule),
    ...listCautionInfluences(chart, stem, loveRule),
    ...listBalanceInfluences(chart, stem),
    ...listRelationInfluences(chart, pillar),
    ...listStarInfluences(chart, pillar),
    ...listLuckInfluences(chart, luckPillar),
  ];
}

function listLuckInfluences(chart: Chart, luckPillar: Pillar | null): Influence[] {
  if (!luckPillar) {
    return [];
  }
  const { stem, branch } = readPillar(chart, luckPillar);
  return [
    getElementInfluence(chart, 'luck_stem_element', stem),
    getElementInfluence(chart, 'luck_branch_element', branch),
  ];
}

function selectFactors(influences: Influence[], scoreKind: ScoreKind): Factor[] {
  const factors: Factor[] = [];
  for (const { cause, deltas } of influences) {
    const delta = deltas[scoreKind];
    if (delta) {
      factors.push({ ...cause, delta });
    }
  }
  return factors.sort((first, second) => Math.abs(second.delta) - Math.abs(first.delta));
}

/** Returns the score before it is clamped to 0-100. */
export function sumFactors(factors: Factor[]): number {
  return factors.reduce((sum, factor) => sum + factor.delta, BASE_SCORE);
}

function computeScore(factors: Factor[]): number {
  return Math.min(MAX_SCORE, Math.max(0, sumFactors(factors)));
}

export function getTone(score: number): Tone {
  if (score >= MIN_HIGH_SCORE) {
    return 'high';
  }
  return score >= MIN_STEADY_SCORE ? 'steady' : 'low';
}

/** Equals scorePillar's total, on which loveStar has no effect, without scoring the five areas. */
export function computePillarTotal(
  chart: Chart,
  pillar: Pillar,
  luckPillar: Pillar | null,
): number {
  return computeScore(selectFactors(listInfluences(chart, pillar, 'auto', luckPillar), 'total'));
}

/** Scores the pillar of a day, a month or a year against a chart. A day has no luckPillar. */
export function scorePillar(
  chart: Chart,
  pillar: Pillar,
  loveStar: LoveStar,
  luckPillar: Pillar | null = null,
): Fortune {
  const influences = listInfluences(chart, pillar, loveStar, luckPillar);
  const factors = selectFactors(influences, 'total');
  const areaFactors = mapAreas(area => selectFactors(influences, area));
  return {
    pillar,
    theme: getTenGod(chart.dayMaster, pillar.stem),
    baseScore: BASE_SCORE,
    total: computeScore(factors),
    factors,
    areaScores: mapAreas(area => computeScore(areaFactors[area])),
    areaFactors,
  };
}
