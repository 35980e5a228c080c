import { addDays, getDayPillar, parseDayNumber } from '../calendar';
import type { Chart } from '../chart';
import { getDailyLuckyItems } from './luckyItems';
import { scorePillar } from './scorePillar';
import { selectDailyTextKeys } from './textKeys';
import type { DailyFortune, LoveStar } from './types';

const PLANNER_DAY_COUNT = 15;

export function computeDailyFortune(
  chart: Chart,
  date: string,
  loveStar: LoveStar = 'auto',
): DailyFortune {
  const pillar = getDayPillar(parseDayNumber(date));
  const fortune = scorePillar(chart, pillar, loveStar);
  return {
    ...fortune,
    ...getDailyLuckyItems(chart, pillar),
    date,
    textKeys: selectDailyTextKeys(chart, fortune),
  };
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
