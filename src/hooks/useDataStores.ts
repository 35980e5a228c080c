import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { CollectionName } from '../features/records';
import type {
  AccountState,
  CollectionState,
  OutboxState,
  SyncStatus,
} from '../services/sync/state';
import {
  INITIAL_ACCOUNT_STATE,
  INITIAL_COLLECTION_STATE,
  INITIAL_OUTBOX_STATE,
  INITIAL_SYNC_STATUS,
} from '../store/accountStores';
import type { ActiveAccount, DataController } from '../store/DataController';

export const DataContext = createContext<DataController | null>(null);

export function useDataController(): DataController {
  const controller = useContext(DataContext);
  if (!controller) {
    throw new Error('useDataController requires a DataProvider');
  }
  return controller;
}

/** Returns null while signed out. */
export function useActiveAccount(): ActiveAccount | null {
  return useStore(useDataController().activeAccount);
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** Like useStore, but selects from signedOutState while there is no store. */
function useOptionalStore<State, Slice>(
  store: StoreApi<State> | undefined,
  signedOutState: State,
  selectSlice: (state: State) => Slice,
): Slice {
  return useSyncExternalStore(store?.subscribe ?? skipSubscription, () =>
    selectSlice(store?.getState() ?? signedOutState),
  );
}

export function useAccountState<Slice>(selectSlice: (state: AccountState) => Slice): Slice {
  return useOptionalStore(useActiveAccount()?.stores.account, INITIAL_ACCOUNT_STATE, selectSlice);
}

export function useOutboxState<Slice>(selectSlice: (state: OutboxState) => Slice): Slice {
  return useOptionalStore(useActiveAccount()?.stores.outbox, INITIAL_OUTBOX_STATE, selectSlice);
}

export function useSyncStatus<Slice>(selectSlice: (state: SyncStatus) => Slice): Slice {
  return useOptionalStore(useActiveAccount()?.stores.syncStatus, INITIAL_SYNC_STATUS, selectSlice);
}

export function useCollectionState<Slice>(
  collectionName: CollectionName,
  selectSlice: (state: CollectionState) => Slice,
): Slice {
  const store = useActiveAccount()?.stores.collections[collectionName];
  return useOptionalStore(store, INITIAL_COLLECTION_STATE, selectSlice);
}
