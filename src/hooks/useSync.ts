import { useCallback } from 'react';
import { useActiveAccount, useOutboxState, useSyncStatus } from './useDataStores';

type Sync = {
  isSyncing: boolean;
  /** The number of changes and claims that wait to be sent. */
  pendingCount: number;
  /** The number of changes that the server rejected. */
  refusedCount: number;
  /** Never rejects. */
  syncNow: () => Promise<void>;
};

export function useSync(): Sync {
  const syncEngine = useActiveAccount()?.syncEngine;
  const isSyncing = useSyncStatus(status => status.isSyncing);
  const entries = useOutboxState(state => state.entries);
  const refusedCount = entries.filter(({ isRefused }) => isRefused).length;
  const syncNow = useCallback(async () => syncEngine?.syncNow(), [syncEngine]);
  return { isSyncing, pendingCount: entries.length - refusedCount, refusedCount, syncNow };
}
