import { useStore } from 'zustand';
import {
  useAccountState,
  useActiveAccount,
  useCollectionState,
  useDataController,
} from './useDataStores';

type Session = {
  hasAcceptedWelcome: boolean;
  uid: string | null;
  /**
   * Whether this device has pulled the user and the profiles at least once, so that a missing self
   * profile really is missing. It stays true offline.
   */
  isAccountLoaded: boolean;
};

export function useSession(): Session {
  const hasAcceptedWelcome = useStore(
    useDataController().session,
    state => state.hasAcceptedWelcome,
  );
  const uid = useActiveAccount()?.uid ?? null;
  const hasUser = useAccountState(({ user }) => user !== null);
  const hasProfiles = useCollectionState('profiles', ({ hasPulled }) => hasPulled);
  return { hasAcceptedWelcome, uid, isAccountLoaded: hasUser && hasProfiles };
}
