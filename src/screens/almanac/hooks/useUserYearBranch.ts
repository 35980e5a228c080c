import { useChart } from '../../../hooks/useChart';
import { useSelfProfile } from '../../../hooks/useSelfProfile';

/** Returns the branch of the user's year pillar, or undefined during sign-out. */
export function useUserYearBranch(): number | undefined {
  return useChart(useSelfProfile())?.pillars[0].branch;
}
