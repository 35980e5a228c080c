import type { Chart } from '../chart';
import { isYang, type ElementRole } from '../cycle';
import { mapAreas } from './areas';
import { readPillar } from './elementInfluences';
import { getTone } from './scorePillar';
import type {
  Area,
  CompanionKey,
  DailyTextKeys,
  Factor,
  Fortune,
  PassageKey,
  RelationTopic,
  Tone,
} from './types';

/** Whether a factor has a passage that agrees with a score of each tone. */
const PASSAGE_FILTERS: Record<Tone, (factor: Factor) => boolean> = {
  high: factor => factor.delta > 0,
  steady: factor => 'reading' in factor,
  low: factor => factor.delta < 0,
};

function getRelationTopic(factor: Factor): RelationTopic {
  return factor.delta > 0 ? 'harmony' : 'friction';
}

function getPassageKey(area: Area, factor: Factor, tone: Tone): PassageKey {
  if ('reading' in factor) {
    return `${area}.${factor.reading.role}.${tone}`;
  }
  // weights.ts gives a relation or a star a delta only in the areas that have its passage.
  return `${area}.${factor.kind === 'star' ? factor.key : getRelationTopic(factor)}` as PassageKey;
}

/**
 * Selects the passage of the strongest factor that agrees with the area's score. A stem's element
 * lasts two days, so on the second, the yin day, any other agreeing passage takes precedence.
 */
function selectPassageKey(fortune: Fortune, area: Area, stemRole: ElementRole): PassageKey {
  const tone = getTone(fortune.areaScores[area]);
  const keys = fortune.areaFactors[area]
    .filter(PASSAGE_FILTERS[tone])
    .map(factor => getPassageKey(area, factor, tone));
  if (isYang(fortune.pillar.stem)) {
    return keys[0];
  }
  return keys.find(key => key !== `${area}.${stemRole}.${tone}`) ?? keys[0];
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
    suggestion: `${branch.tenGod}.${tone === 'low' ? 'gentle' : 'active'}`,
    caution: selectCautionKey(fortune),
  };
}

function getCompanionKey(factor: Factor): CompanionKey {
  if ('reading' in factor) {
    return `${factor.reading.element}.${factor.delta > 0 ? 'helpful' : 'taxing'}`;
  }
  return factor.kind === 'star' ? factor.key : getRelationTopic(factor);
}

/** Returns the companion's distinct remarks on the factors of the total, strongest first. */
export function listCompanionKeys(fortune: Fortune): CompanionKey[] {
  return Array.from(new Set(fortune.factors.map(getCompanionKey)));
}
