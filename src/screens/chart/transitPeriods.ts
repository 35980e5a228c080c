import type { SolarMonth } from '../../features/calendar';
import { getYearPillar, type Pillar } from '../../features/cycle';

/** A luck cycle, year or month. kind is its key in the glossary. */
export type TransitPeriod = {
  kind: 'luck_cycle' | 'annual_pillar' | 'monthly_pillar';
  pillar: Pillar;
  startDate: string;
  endDate: string;
};

/** months are the twelve months of one solar year. */
export function createYearPeriod(months: SolarMonth[]): TransitPeriod {
  const { solarYear, startDate } = months[0];
  const { endDate } = months[months.length - 1];
  return { kind: 'annual_pillar', pillar: getYearPillar(solarYear), startDate, endDate };
}

export function createMonthPeriod({ pillar, startDate, endDate }: SolarMonth): TransitPeriod {
  return { kind: 'monthly_pillar', pillar, startDate, endDate };
}
