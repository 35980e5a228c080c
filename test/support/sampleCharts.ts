import fc from 'fast-check';

import { addDays } from '../../src/features/calendar';
import { computeChart } from '../../src/features/chart';
import { birthArbitrary } from './births';

/** Returns the same uniformly sampled charts on every run. Each fifth one has no birth time. */
export function sampleCharts(chartCount: number) {
  return fc
    .sample(birthArbitrary, { seed: 60, numRuns: chartCount, unbiased: true })
    .map((birth, index) => computeChart(index % 5 === 0 ? { ...birth, birthTime: null } : birth));
}

export function listDates(startDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, dayOffset) => addDays(startDate, dayOffset));
}
