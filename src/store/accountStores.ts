import { createStore } from 'zustand';
import { COLLECTION_NAMES, hasRequiredFields, type CollectionName } from '../features/records';
import type { OutboxEntry } from '../services/sync/outbox';
import type {
  AccountState,
  AccountStores,
  CollectionState,
  OutboxState,
  SyncStatus,
} from '../services/sync/state';
import type { PersistedStore, Persistence } from './Persistence';

export const INITIAL_ACCOUNT_STATE: AccountState = {
  user: null,
  dailyAwards: [],
  referralStatus: 'none',
  claimRefusal: null,
};
export const INITIAL_OUTBOX_STATE: OutboxState = { entries: [] };
export const INITIAL_COLLECTION_STATE: CollectionState = {
  records: {},
  cursor: null,
  hasPulled: false,
};
export const INITIAL_SYNC_STATUS: SyncStatus = { isSyncing: false, failureReason: null };

export type PersistedAccountStores = AccountStores & { detach: () => void };

function getStorageKey(uid: string, storeName: string): string {
  return `jiazi/users/${uid}/${storeName}`;
}

function isValidEntry(entry: OutboxEntry): boolean {
  switch (entry.kind) {
    case 'record':
      return entry.data === null || hasRequiredFields(entry.collectionName, entry.data);
    case 'preferences':
      return typeof entry.preferences === 'object';
    case 'claim':
      return typeof entry.claim.reason === 'string';
  }
}

function loadCollectionStore(
  persistence: Persistence,
  uid: string,
  collectionName: CollectionName,
): Promise<PersistedStore<CollectionState>> {
  return persistence.loadStore({
    key: getStorageKey(uid, collectionName),
    initialState: INITIAL_COLLECTION_STATE,
    isValid: ({ records, cursor }) =>
      (cursor === null || typeof cursor.seconds === 'number') &&
      Object.values(records).every(data => hasRequiredFields(collectionName, data)),
  });
}

export async function loadAccountStores(
  persistence: Persistence,
  uid: string,
): Promise<PersistedAccountStores> {
  const persistedStores = await Promise.all([
    persistence.loadStore({
      key: getStorageKey(uid, 'account'),
      initialState: INITIAL_ACCOUNT_STATE,
      isValid: ({ user, dailyAwards }) =>
        (user === null || typeof user.pointBalance === 'number') && Array.isArray(dailyAwards),
    }),
    persistence.loadStore({
      key: getStorageKey(uid, 'outbox'),
      initialState: INITIAL_OUTBOX_STATE,
      isValid: ({ entries }) => entries.every(isValidEntry),
      hasBackup: true,
    }),
    ...COLLECTION_NAMES.map(name => loadCollectionStore(persistence, uid, name)),
  ]);
  const [account, outbox, ...collectionStores] = persistedStores;
  return {
    account,
    outbox,
    collections: Object.fromEntries(
      COLLECTION_NAMES.map((name, index) => [name, collectionStores[index]]),
    ) as Record<CollectionName, PersistedStore<CollectionState>>,
    syncStatus: createStore(() => INITIAL_SYNC_STATUS),
    detach: () => persistedStores.forEach(store => store.detach()),
  };
}

export function removeAccountStorage(
  persistence: Persistence,
  uid: string,
  { keepsOutbox }: { keepsOutbox: boolean },
): Promise<void> {
  return persistence.storage.removeKeys(
    key =>
      key.startsWith(getStorageKey(uid, '')) &&
      !(keepsOutbox && key.startsWith(getStorageKey(uid, 'outbox'))),
  );
}
