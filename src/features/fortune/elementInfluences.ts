import type { Chart } from '../chart';
import {
  ELEMENTS,
  getElementRole,
  getHiddenStems,
  getStemElement,
  getTenGod,
  type Element,
  type Pillar,
} from '../cycle';
import { mapAreas } from './areas';
import type { Influence, StemReading } from './types';
import {
  AREA_ELEMENT_MULTIPLIER,
  ELEMENT_BALANCE_POINTS,
  ELEMENT_MULTIPLIERS,
  ELEMENT_POINTS,
  SCARCITY_POINTS,
} from './weights';

export const EVEN_ELEMENT_SHARE = 1 / ELEMENTS.length;

function readStem({ dayMaster }: Chart, stem: number): StemReading {
  const element = getStemElement(stem);
  return {
    element,
    role: getElementRole(getStemElement(dayMaster), element),
    tenGod: getTenGod(dayMaster, stem),
  };
}

export function readPillar(chart: Chart, pillar: Pillar): Record<keyof Pillar, StemReading> {
  return {
    stem: readStem(chart, pillar.stem),
    branch: readStem(chart, getHiddenStems(pillar.branch)[0]),
  };
}

function getPreferencePoints({ favorableElements }: Chart, element: Element): number {
  if (element === favorableElements[0]) {
    return ELEMENT_POINTS.mostFavorable;
  }
  return favorableElements.includes(element)
    ? ELEMENT_POINTS.favorable
    : ELEMENT_POINTS.unfavorable;
}

/**
 * A favourable element gains more the less of it the chart has, and an unfavourable one loses more
 * the more of it the chart has. An unfavourable stem with a 40% share gives -9 - 3 = -12.
 */
export function getElementInfluence(
  chart: Chart,
  key: keyof typeof ELEMENT_MULTIPLIERS,
  reading: StemReading,
): Influence {
  const scarcity = EVEN_ELEMENT_SHARE - chart.elementShares[reading.element];
  const points =
    (getPreferencePoints(chart, reading.element) + scarcity * SCARCITY_POINTS) *
    ELEMENT_MULTIPLIERS[key];
  const areaDelta = Math.round(points * AREA_ELEMENT_MULTIPLIER);
  return {
    cause: { kind: 'element', key, reading },
    deltas: { total: Math.round(points), ...mapAreas(() => areaDelta) },
  };
}

/** Health gains from a stem of the chart's scarcest element and loses from its most plentiful. */
export function listBalanceInfluences(chart: Chart, reading: StemReading): Influence[] {
  const weights = Object.values(chart.elementCounts);
  const weight = chart.elementCounts[reading.element];
  const cause = { kind: 'element', key: 'element_balance', reading } as const;
  if (weight === Math.min(...weights)) {
    return [{ cause, deltas: { health: ELEMENT_BALANCE_POINTS } }];
  }
  if (weight === Math.max(...weights)) {
    return [{ cause, deltas: { health: -ELEMENT_BALANCE_POINTS } }];
  }
  return [];
}
