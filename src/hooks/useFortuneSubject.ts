import type { Chart } from '../features/chart';
import type { LoveStar } from '../features/fortune';
import type { Profile } from '../features/records';
import { useChart } from './useChart';
import { usePreferences } from './usePreferences';
import { useSelfProfile } from './useSelfProfile';

export type FortuneSubject = { profile: Profile; chart: Chart; loveStar: LoveStar };

/** Returns the inputs of the user's own fortunes, or null during sign-out. */
export function useFortuneSubject(): FortuneSubject | null {
  const profile = useSelfProfile();
  const chart = useChart(profile);
  const { loveStar } = usePreferences();
  return profile && chart ? { profile, chart, loveStar } : null;
}
