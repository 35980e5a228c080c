import type { User } from '../../features/account';
import type { PointClaim } from '../../features/points';
import type { CollectionName } from '../../features/records';
import type { AccountApi } from '../firebase/AccountApi';
import { toBackendError, type FailureReason } from '../firebase/errors';
import type { RecordChange } from '../firebase/records';
import type { OutboxEntry } from './outbox';
import { confirmClaim } from './pointClaims';
import { applyChanges } from './recordViews';
import type { AccountStores } from './state';

const DEFINITE_REFUSALS: FailureReason[] = [
  'rejected',
  'already_claimed',
  'daily_limit',
  'date_out_of_range',
  'profile_missing',
];

/** Stores fields of the user document that the server has confirmed. */
export function cacheUserFields(stores: AccountStores, fields: Partial<User>): void {
  stores.account.setState(({ user }) => ({ user: user && { ...user, ...fields } }));
}

/** Stores a record that the server has confirmed. */
export function cacheRecord(
  stores: AccountStores,
  collectionName: CollectionName,
  change: RecordChange,
): void {
  stores.collections[collectionName].setState(({ records }) => ({
    records: applyChanges(records, [change]),
  }));
}

async function sendClaim(api: AccountApi, stores: AccountStores, claim: PointClaim): Promise<void> {
  const { pointBalance, referralStatus } = await api.callFunction('claimPoints', claim);
  cacheUserFields(stores, { pointBalance });
  stores.account.setState(state => ({
    ...confirmClaim(state, claim),
    referralStatus: referralStatus ?? state.referralStatus,
  }));
}

async function sendEntry(
  api: AccountApi,
  stores: AccountStores,
  entry: OutboxEntry,
): Promise<void> {
  switch (entry.kind) {
    case 'record':
      await api.writeRecord(entry.collectionName, entry);
      return cacheRecord(stores, entry.collectionName, entry);
    case 'preferences':
      await api.writePreferences(entry.preferences);
      return cacheUserFields(stores, entry.preferences);
    case 'claim':
      return sendClaim(api, stores, entry.claim);
  }
}

/** Entries are compared by identity, so an edit that superseded entry stays queued. */
function replaceEntry(stores: AccountStores, entry: OutboxEntry, replacement: OutboxEntry[]): void {
  stores.outbox.setState(({ entries }) => ({
    entries: entries.flatMap(other => (other === entry ? replacement : other)),
  }));
}

function recordRefusal(stores: AccountStores, entry: OutboxEntry, reason: FailureReason): void {
  if (entry.kind !== 'claim') {
    replaceEntry(stores, entry, [{ ...entry, isRefused: true }]);
    return;
  }
  if (reason === 'already_claimed') {
    stores.account.setState(state => confirmClaim(state, entry.claim));
  } else if (reason === 'daily_limit' || reason === 'date_out_of_range') {
    stores.account.setState({ claimRefusal: reason });
  }
  replaceEntry(stores, entry, []);
}

/**
 * Sends entry and removes it from the outbox. A refused write is marked instead of removed.
 * Rejects and leaves entry queued after any failure that is not a definite refusal.
 */
export async function pushEntry(
  api: AccountApi,
  stores: AccountStores,
  entry: OutboxEntry,
): Promise<'accepted' | 'refused'> {
  try {
    await sendEntry(api, stores, entry);
  } catch (error) {
    const { reason } = toBackendError(error);
    if (!DEFINITE_REFUSALS.includes(reason)) {
      throw error;
    }
    recordRefusal(stores, entry, reason);
    return 'refused';
  }
  replaceEntry(stores, entry, []);
  return 'accepted';
}
