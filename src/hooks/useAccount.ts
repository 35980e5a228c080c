import { useMemo } from 'react';
import { isMembershipActive, type User } from '../features/account';
import { useAccountState } from './useDataStores';
import { useServices } from './useServices';

export type Account = User & { isMember: boolean };

/** Returns the user document as last confirmed by the server. For preferences see usePreferences. */
export function useAccount(): Account | undefined {
  const { clock } = useServices();
  const user = useAccountState(state => state.user);
  const isMember = isMembershipActive(user?.membershipUntil ?? null, clock.getNow());
  return useMemo(() => (user ? { ...user, isMember } : undefined), [user, isMember]);
}
