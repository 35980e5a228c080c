import type { SolarMonth } from '../../features/calendar';
import { getYearPillar, type Pillar } from '../../features/cycle';

/** A luck cycle, year or month. kind is its key in the glossary. */
export type TransitPeriod = {
  kind: 'luck_cycle' | 'annual_pillar' | 'monthly_pillar';
  pillar: Pillar;
  startDate: string;
  endDate: string;
  /** The solar term that starts a year or month. */
  termIndex?: number;
};

/** months are the twelve months of one solar year. */
export function createYearPeriod(months: SolarMonth[]): TransitPeriod {
  const { solarYear, startDate, termIndex } = months[0];
  const { endDate } = months[months.length - 1];
  return { kind: 'annual_pillar', pillar: getYearPillar(solarYear), startDate, endDate, termIndex };
}

export function createMonthPeriod({
  pillar,
  startDate,
  endDate,
  termIndex,
}: SolarMonth): TransitPeriod {
  return { kind: 'monthly_pillar', pillar, startDate, endDate, termIndex };
}
