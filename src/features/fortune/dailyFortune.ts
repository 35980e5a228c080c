import { addDays, getDayPillar, parseDayNumber } from '../calendar';
import type { Chart } from '../chart';
import { getCycleIndex, type Pillar } from '../cycle';
import { getDailyLuckyItems } from './luckyItems';
import { scorePillar } from './scorePillar';
import { selectDailyTextKeys } from './textKeys';
import type { DailyFortune, LoveStar } from './types';

const PLANNER_DAY_COUNT = 15;

type UndatedFortune = Omit<DailyFortune, 'date'>;

/** A day's fortune depends only on its pillar, so a chart has sixty for each loveStar. */
const cachesByChart = new WeakMap<Chart, Map<string, UndatedFortune>>();

function computeUndatedFortune(chart: Chart, pillar: Pillar, loveStar: LoveStar): UndatedFortune {
  const fortune = scorePillar(chart, pillar, loveStar);
  return {
    ...fortune,
    ...getDailyLuckyItems(chart, pillar),
    textKeys: selectDailyTextKeys(chart, fortune),
  };
}

export function computeDailyFortune(
  chart: Chart,
  date: string,
  loveStar: LoveStar = 'auto',
): DailyFortune {
  const pillar = getDayPillar(parseDayNumber(date));
  const cache = cachesByChart.get(chart) ?? new Map<string, UndatedFortune>();
  const cacheKey = `${getCycleIndex(pillar)}/${loveStar}`;
  const fortune = cache.get(cacheKey) ?? computeUndatedFortune(chart, pillar, loveStar);
  cache.set(cacheKey, fortune);
  cachesByChart.set(chart, cache);
  return { ...fortune, date };
}

/** Returns the fortunes of fifteen consecutive days, from startDate. */
export function listPlannerFortunes(
  chart: Chart,
  startDate: string,
  loveStar: LoveStar = 'auto',
): DailyFortune[] {
  return Array.from({ length: PLANNER_DAY_COUNT }, (_, dayOffset) =>
    computeDailyFortune(chart, addDays(startDate, dayOffset), loveStar),
  );
}
