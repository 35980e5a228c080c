import { useState } from 'react';
import type { ElementNeeds } from '../../../features/names';
import type { Profile } from '../../../features/records';
import { useChart } from '../../../hooks/useChart';
import { useSortedProfiles } from '../../../hooks/useSortedProfiles';

export type FitSubject = {
  profiles: Profile[];
  profileId: string;
  needs: ElementNeeds;
  selectProfile: (profileId: string) => void;
};

/** Selects the person whose chart names are compared with, by default the user. null without a profile. */
export function useFitSubject(initialProfileId?: string): FitSubject | null {
  const profiles = useSortedProfiles();
  const [selectedId, setSelectedId] = useState(initialProfileId);
  const profile = profiles.find(({ id }) => id === selectedId) ?? profiles.at(0);
  const chart = useChart(profile);
  return profile && chart
    ? { profiles, profileId: profile.id, needs: chart, selectProfile: setSelectedId }
    : null;
}
