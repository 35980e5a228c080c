import { useMemo } from 'react';
import { createUuid, type RecordData, type WritableCollectionName } from '../features/records';
import { useActiveAccount } from './useDataStores';
import { useServices } from './useServices';

type RecordActions<Name extends WritableCollectionName> = {
  /** Returns the ID of the new record. */
  createRecord: (data: RecordData<Name>) => string;
  /** Creates the record or replaces all of its fields. */
  saveRecord: (id: string, data: RecordData<Name>) => void;
  deleteRecord: (id: string) => void;
};

/** Each action applies at once, also offline, and is sent through the outbox. */
export function useRecordActions<Name extends WritableCollectionName>(
  collectionName: Name,
): RecordActions<Name> {
  const local = useActiveAccount()?.local;
  const { getRandom } = useServices();
  return useMemo(
    () => ({
      createRecord: data => {
        const id = createUuid(getRandom);
        local?.saveRecord(collectionName, id, data);
        return id;
      },
      saveRecord: (id, data) => local?.saveRecord(collectionName, id, data),
      deleteRecord: id => local?.deleteRecord(collectionName, id),
    }),
    [local, collectionName, getRandom],
  );
}
