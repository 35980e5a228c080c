import type { Chart } from '../chart';
import { mapAreas } from './areas';
import { EVEN_ELEMENT_SHARE, readPillar } from './elementInfluences';
import type { Deltas, Influence, LoveStar, StemReading, TenGodCauseKey } from './types';
import {
  AREA_RULERS,
  HEAVY_WEALTH_DELTAS,
  LOVE_RULES,
  OFFICER_CONFLICT_DELTAS,
  RIVAL_POINTS,
  RULER_POINTS,
  type LoveRule,
} from './weights';

function createInfluence(key: TenGodCauseKey, reading: StemReading, deltas: Deltas): Influence {
  return { cause: { kind: 'ten_god', key, reading }, deltas };
}

export function getLoveRule(chart: Chart, loveStar: LoveStar): LoveRule {
  if (loveStar === 'auto') {
    return chart.gender === 'male' ? LOVE_RULES.wealth : LOVE_RULES.officer;
  }
  return LOVE_RULES[loveStar];
}

/** A Ten God raises the areas that it governs, by less when its element is unfavourable. */
export function getRulerInfluence(
  chart: Chart,
  key: keyof typeof RULER_POINTS,
  reading: StemReading,
  loveRule: LoveRule,
): Influence {
  const isFavorable = chart.favorableElements.includes(reading.element);
  const points = RULER_POINTS[key][isFavorable ? 'favorable' : 'unfavorable'];
  const deltas = mapAreas(area => {
    const rulers = area === 'love' ? loveRule.rulers : AREA_RULERS[area];
    return rulers.includes(reading.tenGod) ? points : 0;
  });
  return createInfluence(key, reading, deltas);
}

function hasDirectOfficer(chart: Chart): boolean {
  return chart.pillars.some(pillar => {
    const { stem, branch } = readPillar(chart, pillar);
    return stem.tenGod === 'direct_officer' || branch.tenGod === 'direct_officer';
  });
}

/** Returns the traditional cautions that a stem raises: 劫财, 伤官见官 and 财多身弱. */
export function listCautionInfluences(
  chart: Chart,
  reading: StemReading,
  loveRule: LoveRule,
): Influence[] {
  const influences: Influence[] = [];
  if (reading.tenGod === loveRule.rival) {
    influences.push(createInfluence('rival', reading, { love: RIVAL_POINTS }));
  }
  if (reading.tenGod === 'rob_wealth') {
    influences.push(createInfluence('rival', reading, { wealth: RIVAL_POINTS }));
  }
  if (reading.tenGod === 'hurting_officer' && hasDirectOfficer(chart)) {
    influences.push(createInfluence('officer_conflict', reading, OFFICER_CONFLICT_DELTAS));
  }
  const isPlentiful = chart.elementShares[reading.element] > EVEN_ELEMENT_SHARE;
  if (reading.role === 'wealth' && chart.strength === 'weak' && isPlentiful) {
    influences.push(createInfluence('heavy_wealth', reading, HEAVY_WEALTH_DELTAS));
  }
  return influences;
}
