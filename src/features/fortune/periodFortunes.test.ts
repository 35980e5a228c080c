import { createBirth } from '../../../test/support/births';
import { sampleCharts } from '../../../test/support/sampleCharts';
import { computeChart } from '../chart';
import { formatPillar } from '../cycle';
import {
  computeYearlyFortune,
  computeYearlyTotal,
  groupYearsByLuckCycle,
  listTrendFortunes,
} from './periodFortunes';
import { scorePillar } from './scorePillar';
import type { Fortune } from './types';

/** Luck starts on 1993-07-11. The 己卯 cycle gives way to 戊寅 on 2023-07-11. */
const chart = computeChart(createBirth());

function listLuckTenGods({ factors }: Fortune) {
  return factors.flatMap(factor =>
    factor.kind === 'element' && factor.key.startsWith('luck_') ? [factor.reading.tenGod] : [],
  );
}

test('the trend starts with the solar month that contains the date', () => {
  const fortunes = listTrendFortunes(chart, '2026-12-06');

  expect(fortunes).toHaveLength(12);
  expect(formatPillar(fortunes[0].pillar)).toBe('己亥');
  expect(fortunes[0].month).toMatchObject({ startDate: '2026-11-07', endDate: '2026-12-07' });
});

test('the trend advances on the date of a solar term', () => {
  expect(listTrendFortunes(chart, '2026-12-07')[0].month.startDate).toBe('2026-12-07');
});

test('a month takes the luck cycle that is in force on its first day', () => {
  const [july, august] = listTrendFortunes(chart, '2023-07-20');

  expect(listLuckTenGods(july)).toEqual(['indirect_resource', 'indirect_wealth']);
  expect(listLuckTenGods(august)).toEqual(['direct_resource', 'direct_wealth']);
});

test("a year has its pillar's factors and the luck cycle's", () => {
  const fortune = computeYearlyFortune(chart, 2026);
  const pillarFactors = scorePillar(chart, fortune.pillar, 'auto').factors;

  expect(formatPillar(fortune.pillar)).toBe('丙午');
  expect(fortune.factors).toEqual(expect.arrayContaining(pillarFactors));
  expect(listLuckTenGods(fortune)).toEqual(['direct_resource', 'direct_wealth']);
});

test('a year before the first luck cycle has no luck factor', () => {
  expect(listLuckTenGods(computeYearlyFortune(chart, 1991))).toEqual([]);
});

test('the year index starts with the years before the first luck cycle', () => {
  const [childhood, firstCycle] = groupYearsByLuckCycle(chart);

  expect(childhood).toEqual({ luckCycle: null, solarYears: [1990, 1991, 1992] });
  expect(firstCycle.luckCycle).toBe(chart.luckCycles[0]);
  expect(firstCycle.solarYears).toHaveLength(10);
});

test('the year index lists each year once, in order from the birth', () => {
  for (const natalChart of sampleCharts(100)) {
    const solarYears = groupYearsByLuckCycle(natalChart).flatMap(group => group.solarYears);

    expect(solarYears.length).toBeGreaterThanOrEqual(100);
    expect(solarYears).toEqual(solarYears.map((_, index) => natalChart.solarYear + index));
  }
});

test.each([1991, 2027])('computeYearlyTotal equals the total of the fortune of %d', solarYear => {
  expect(computeYearlyTotal(chart, solarYear)).toBe(computeYearlyFortune(chart, solarYear).total);
});
