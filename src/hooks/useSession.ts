import { useStore } from 'zustand';
import {
  useAccountState,
  useActiveAccount,
  useCollectionState,
  useDataController,
  useSyncStatus,
} from './useDataStores';

export type Session = {
  hasAcceptedWelcome: boolean;
  uid: string | null;
  /**
   * ready: this device has pulled the user and the profiles at least once, so a missing self
   * profile really is missing. It stays ready offline.
   */
  accountStatus: 'loading' | 'ready' | 'failed';
};

export function useSession(): Session {
  const hasAcceptedWelcome = useStore(
    useDataController().session,
    state => state.hasAcceptedWelcome,
  );
  const uid = useActiveAccount()?.uid ?? null;
  const hasUser = useAccountState(({ user }) => user !== null);
  const hasProfiles = useCollectionState('profiles', ({ hasPulled }) => hasPulled);
  const accountStatus = useSyncStatus(({ isSyncing, failureReason }) => {
    if (hasUser && hasProfiles) {
      return 'ready';
    }
    return failureReason && !isSyncing ? 'failed' : 'loading';
  });
  return { hasAcceptedWelcome, uid, accountStatus };
}
