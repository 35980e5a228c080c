import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { CollectionName, UserRecord } from '../features/records';
import { getQueuedChanges, mergeRecords } from '../services/sync/recordViews';
import { useCollectionState, useOutboxState } from './useDataStores';

/** Returns the records of collectionName in no particular order, including unsent changes. */
export function useRecords<Name extends CollectionName>(collectionName: Name): UserRecord<Name>[] {
  const records = useCollectionState(collectionName, state => state.records);
  const queuedChanges = useOutboxState(
    useShallow(({ entries }) => getQueuedChanges(entries, collectionName)),
  );
  return useMemo(() => mergeRecords<Name>(records, queuedChanges), [records, queuedChanges]);
}

export function useRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string | undefined,
): UserRecord<Name> | undefined {
  return useRecords(collectionName).find(record => record.id === id);
}
