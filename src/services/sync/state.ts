import type { StoreApi } from 'zustand';
import type { User } from '../../features/account';
import type { ReferralStatus } from '../../features/points';
import type { CollectionName, RecordData } from '../../features/records';
import type { FailureReason } from '../firebase/errors';
import type { DailyAward } from '../firebase/ledger';
import type { PullCursor } from '../firebase/records';
import type { OutboxEntry } from './outbox';

/** The last known server state of the account. */
export type AccountState = {
  user: User | null;
  /** The most recently confirmed check-ins and ad rewards. */
  dailyAwards: DailyAward[];
  /** The result for the referral code that this device submitted, until the user dismisses it. */
  referralStatus: ReferralStatus;
  /** Why the server refused a queued claim, until the user dismisses it. */
  claimRefusal: 'daily_limit' | 'date_out_of_range' | null;
};

/** The last known server state of one collection. Local changes exist only in the outbox. */
export type CollectionState = {
  records: Record<string, RecordData>;
  cursor: PullCursor | null;
  /** Whether a pull has ever reached the end of the collection. */
  hasPulled: boolean;
};

export type OutboxState = { entries: OutboxEntry[] };

export type SyncStatus = { isSyncing: boolean; failureReason: FailureReason | null };

export type AccountStores = {
  account: StoreApi<AccountState>;
  outbox: StoreApi<OutboxState>;
  collections: Record<CollectionName, StoreApi<CollectionState>>;
  /** Not persisted. */
  syncStatus: StoreApi<SyncStatus>;
};
