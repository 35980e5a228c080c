import type { Profile } from '../features/records';
import { useRecord } from './useRecords';
import { useSelfProfile } from './useSelfProfile';

/** Returns the profile with profileId, or the user's own when none is given or it was deleted. */
export function useChartProfile(profileId: string | undefined): Profile | undefined {
  const selfProfile = useSelfProfile();
  return useRecord('profiles', profileId) ?? selfProfile;
}
