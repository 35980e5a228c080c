import { useMemo } from 'react';

import { computeChart, createBirthInput, type Chart } from '../features/chart';
import type { BirthData } from '../features/records';
import { usePreferences } from './usePreferences';

/** Returns the chart of a birth under the user's day boundary and time basis. */
export function useChart(birth: BirthData): Chart;
export function useChart(birth: BirthData | undefined): Chart | undefined;
export function useChart(birth: BirthData | undefined): Chart | undefined {
  const { dayBoundary, timeBasis } = usePreferences();
  return useMemo(
    () => birth && computeChart(createBirthInput(birth, { dayBoundary, timeBasis })),
    [birth, dayBoundary, timeBasis],
  );
}
