import { useMemo } from 'react';

import type { Home } from '../../../features/records';
import { useRecords } from '../../../hooks/useRecords';

/** Returns the saved homes in alphabetical order. */
export function useSortedHomes(): Home[] {
  const homes = useRecords('homes');
  return useMemo(
    () => [...homes].sort((first, second) => first.name.localeCompare(second.name)),
    [homes],
  );
}
