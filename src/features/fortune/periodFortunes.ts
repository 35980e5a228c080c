import { getCalendarDay, listSolarMonths, parseDayNumber, type SolarMonth } from '../calendar';
import { findLuckCycle, type Chart, type LuckCycle } from '../chart';
import { getYearPillar } from '../cycle';
import { computePillarTotal, scorePillar } from './scorePillar';
import type { LoveStar, MonthlyFortune, YearGroup, YearlyFortune } from './types';

/** Returns the middle of the year that starts at Lichun, about 4 February, of solarYear. */
function getMidyearDate(solarYear: number): string {
  return `${solarYear}-08-05`;
}

/** A year in which the luck cycle changes belongs to the cycle that covers most of it. */
function findYearLuckCycle(chart: Chart, solarYear: number): LuckCycle | null {
  return findLuckCycle(chart, getMidyearDate(solarYear));
}

export function computeMonthlyFortune(
  chart: Chart,
  month: SolarMonth,
  loveStar: LoveStar = 'auto',
): MonthlyFortune {
  const luckCycle = findLuckCycle(chart, month.startDate);
  return { ...scorePillar(chart, month.pillar, loveStar, luckCycle), month };
}

/** Returns the fortunes of twelve solar months, from the one that contains date. */
export function listTrendFortunes(
  chart: Chart,
  date: string,
  loveStar: LoveStar = 'auto',
): MonthlyFortune[] {
  const { solarYear, monthIndex } = getCalendarDay(parseDayNumber(date));
  return listSolarMonths(solarYear, monthIndex).map(month =>
    computeMonthlyFortune(chart, month, loveStar),
  );
}

export function computeYearlyFortune(
  chart: Chart,
  solarYear: number,
  loveStar: LoveStar = 'auto',
): YearlyFortune {
  const luckCycle = findYearLuckCycle(chart, solarYear);
  return { ...scorePillar(chart, getYearPillar(solarYear), loveStar, luckCycle), solarYear };
}

export function computeYearlyTotal(chart: Chart, solarYear: number): number {
  return computePillarTotal(chart, getYearPillar(solarYear), findYearLuckCycle(chart, solarYear));
}

/** Returns every year from the birth to the end of the last luck cycle, each in one group. */
export function groupYearsByLuckCycle(chart: Chart): YearGroup[] {
  const { endDate } = chart.luckCycles[chart.luckCycles.length - 1];
  const yearsByCycle = new Map<LuckCycle | null, number[]>();
  for (let solarYear = chart.solarYear; getMidyearDate(solarYear) < endDate; solarYear++) {
    const luckCycle = findYearLuckCycle(chart, solarYear);
    yearsByCycle.set(luckCycle, [...(yearsByCycle.get(luckCycle) ?? []), solarYear]);
  }
  return Array.from(yearsByCycle, ([luckCycle, solarYears]) => ({ luckCycle, solarYears }));
}
