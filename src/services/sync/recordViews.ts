import type {
  CollectionName,
  RecordData,
  RecordSyncState,
  UserRecord,
} from '../../features/records';
import type { RecordChange } from '../firebase/records';
import type { OutboxEntry } from './outbox';
import type { CollectionState } from './state';

type Records = CollectionState['records'];

/** Gives an unchanged record the same identity in every list, so memoised rows skip rendering. */
const viewCache = new WeakMap<RecordData, { id: string; syncState: RecordSyncState }>();

function getRecordView<Name extends CollectionName>(
  id: string,
  data: RecordData,
  syncState: RecordSyncState,
): UserRecord<Name> {
  let view = viewCache.get(data);
  if (view?.id !== id || view.syncState !== syncState) {
    view = { ...data, id, syncState };
    viewCache.set(data, view);
  }
  return view as UserRecord<Name>;
}

export function applyChanges(records: Records, changes: RecordChange[]): Records {
  const updatedRecords = { ...records };
  for (const { id, data } of changes) {
    if (data) {
      updatedRecords[id] = data;
    } else {
      delete updatedRecords[id];
    }
  }
  return updatedRecords;
}

type QueuedChange = RecordChange & Pick<OutboxEntry, 'isRefused'>;

export function getQueuedChanges(
  entries: OutboxEntry[],
  collectionName: CollectionName,
): QueuedChange[] {
  return entries
    .filter(entry => entry.kind === 'record')
    .filter(entry => entry.collectionName === collectionName);
}

/** Returns the records that the user sees: the server's, overlaid with the queued local changes. */
export function mergeRecords<Name extends CollectionName>(
  records: Records,
  queuedChanges: QueuedChange[],
): UserRecord<Name>[] {
  const viewsById = new Map(
    Object.entries(records).map(([id, data]) => [id, getRecordView<Name>(id, data, 'synced')]),
  );
  for (const { id, data, isRefused } of queuedChanges) {
    if (data) {
      viewsById.set(id, getRecordView<Name>(id, data, isRefused ? 'refused' : 'pending'));
    } else {
      viewsById.delete(id);
    }
  }
  return [...viewsById.values()];
}
