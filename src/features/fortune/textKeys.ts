import type { Chart } from '../chart';
import type { ElementRole } from '../cycle';
import { mapAreas } from './areas';
import { readPillar } from './elementInfluences';
import { getTone } from './scorePillar';
import {
  AREAS,
  type Area,
  type CompanionKey,
  type DailyTextKeys,
  type Factor,
  type Fortune,
  type PassageKey,
  type RelationTopic,
  type ScoredStar,
  type Tone,
} from './types';

/** Whether a factor has a passage that agrees with a score of each tone. */
const PASSAGE_FILTERS: Record<Tone, (factor: Factor) => boolean> = {
  high: factor => factor.delta > 0,
  steady: factor => 'reading' in factor,
  low: factor => factor.delta < 0,
};

function getNatalTopic(factor: Factor): ScoredStar | RelationTopic {
  if (factor.kind === 'star') {
    return factor.key;
  }
  return factor.delta > 0 ? 'harmony' : 'friction';
}

/** Low scores are the least frequent, so the two Ten Gods of a role share one low passage. */
function getPassageTopic(factor: Factor, tone: Tone): string {
  if ('reading' in factor) {
    return tone === 'low' ? factor.reading.role : factor.reading.tenGod;
  }
  return getNatalTopic(factor);
}

/**
 * Selects the passage of the strongest factor that agrees with the area's score. A stem's element
 * lasts two days, so each area gives precedence to its other factors on one of them, and adjacent
 * areas do so on different days.
 */
function selectPassageKey(fortune: Fortune, area: Area, stemRole: ElementRole): PassageKey {
  const tone = getTone(fortune.areaScores[area]);
  const factors = fortune.areaFactors[area].filter(PASSAGE_FILTERS[tone]);
  const skipsStem = (fortune.pillar.stem + AREAS.indexOf(area)) % 2 === 1;
  const isSkipped = (factor: Factor): boolean =>
    skipsStem && 'reading' in factor && factor.reading.role === stemRole;
  const selectedFactor = factors.find(factor => !isSkipped(factor)) ?? factors[0];
  // weights.ts gives a relation or a star a delta only in the areas that have its passage.
  return `${area}.${tone}.${getPassageTopic(selectedFactor, tone)}` as PassageKey;
}

/** Friction with the natal day branch takes precedence over the usual fault of the day's Ten God. */
function selectCautionKey({ factors, theme }: Fortune): DailyTextKeys['caution'] {
  const dayRelations = factors
    .filter(factor => factor.kind === 'relation' && factor.position === 'day')
    .map(factor => factor.key);
  return (
    dayRelations.find(key => key === 'clash' || key === 'harm' || key === 'punishment') ?? theme
  );
}

/**
 * The stem selects the headline and the branch the suggestion, so no two days fewer than thirty
 * days apart have the same pair.
 */
export function selectDailyTextKeys(chart: Chart, fortune: Fortune): DailyTextKeys {
  const { stem, branch } = readPillar(chart, fortune.pillar);
  const tone = getTone(fortune.total);
  return {
    headline: `${stem.tenGod}.${tone}`,
    passages: mapAreas(area => selectPassageKey(fortune, area, stem.role)),
    suggestion: `${branch.tenGod}.${tone}`,
    caution: selectCautionKey(fortune),
  };
}

function getCompanionKey(factor: Factor): CompanionKey {
  if ('reading' in factor) {
    return `${factor.reading.element}.${factor.delta > 0 ? 'helpful' : 'taxing'}`;
  }
  return getNatalTopic(factor);
}

/** Returns the companion's distinct remarks on the factors of the total, strongest first. */
export function listCompanionKeys(fortune: Fortune): CompanionKey[] {
  return Array.from(new Set(fortune.factors.map(getCompanionKey)));
}
