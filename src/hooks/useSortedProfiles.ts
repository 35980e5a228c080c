import { useMemo } from 'react';

import { sortPeople } from '../features/profile';
import type { Profile } from '../features/records';
import { useFormatters } from './useFormatters';
import { useRecords } from './useRecords';

/** Returns the user's own profile, then the saved people in the locale's alphabetical order. */
export function useSortedProfiles(): Profile[] {
  const { locale } = useFormatters();
  const profiles = useRecords('profiles');
  return useMemo(() => {
    const collator = new Intl.Collator(locale);
    return sortPeople(profiles, (first, second) => collator.compare(first, second));
  }, [profiles, locale]);
}
