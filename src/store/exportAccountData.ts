import type { PointEntry } from '../features/points';
import { COLLECTION_NAMES, selectRecordFields } from '../features/records';
import { BackendError } from '../services/firebase/errors';
import type { LedgerCursor } from '../services/firebase/ledger';
import type { ActiveAccount } from './DataController';

const EXPORT_LEDGER_PAGE_SIZE = 1_000;

function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

async function fetchWholeLedger({ api }: ActiveAccount): Promise<PointEntry[]> {
  const entries: PointEntry[] = [];
  let cursor: LedgerCursor | undefined;
  do {
    const page = await api.fetchLedgerPage(cursor, EXPORT_LEDGER_PAGE_SIZE);
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

/** Returns everything stored for account as JSON, with ISO 8601 instants. It syncs first. */
export async function exportAccountData(account: ActiveAccount, nowMs: number): Promise<string> {
  await account.syncEngine.syncNow();
  const { failureReason } = account.stores.syncStatus.getState();
  const { user } = account.stores.account.getState();
  if (failureReason || !user) {
    throw new BackendError(failureReason ?? 'unknown');
  }
  const collections = COLLECTION_NAMES.map(collectionName => [
    collectionName,
    account.local.getRecords(collectionName).map(record => ({
      id: record.id,
      ...selectRecordFields(collectionName, record, formatInstant),
    })),
  ]);
  const pointEntries = await fetchWholeLedger(account);
  const data = {
    exportedAt: formatInstant(nowMs),
    user: {
      ...user,
      createdAt: formatInstant(user.createdAt),
      membershipUntil: user.membershipUntil && formatInstant(user.membershipUntil),
    },
    ...Object.fromEntries(collections),
    pointEntries: pointEntries.map(entry => ({
      ...entry,
      createdAt: formatInstant(entry.createdAt),
    })),
  };
  return JSON.stringify(data, null, 2);
}
