import { useMemo } from 'react';

import { computeChart, createBirthInput, type BirthInput, type Chart } from '../features/chart';
import type { BirthData } from '../features/records';
import { usePreferences } from './usePreferences';

/** Returns the chart input of a profile under the user's day boundary and time basis. */
export function useBirthInput(birth: BirthData): BirthInput {
  const { dayBoundary, timeBasis } = usePreferences();
  return useMemo(
    () => createBirthInput(birth, { dayBoundary, timeBasis }),
    [birth, dayBoundary, timeBasis],
  );
}

export function useChart(birth: BirthData): Chart {
  const birthInput = useBirthInput(birth);
  return useMemo(() => computeChart(birthInput), [birthInput]);
}
