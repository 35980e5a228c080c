import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase/firestore/lite';
import {
  hasRequiredFields,
  selectRecordFields,
  type CollectionName,
  type RecordData,
} from '../../features/records';

const PULL_PAGE_SIZE = 500;

/** data is null for a deleted record. */
export type RecordChange = { id: string; data: RecordData | null };

/** The updatedAt and ID of the last pulled document. The ID orders equal timestamps. */
export type PullCursor = { seconds: number; nanoseconds: number; id: string };

export type ChangePage = { changes: RecordChange[]; cursor: PullCursor | null; hasMore: boolean };

function decodeRecord(collectionName: CollectionName, snapshot: DocumentSnapshot): RecordChange {
  const fields = snapshot.data();
  // The document of a deleted record has only deletedAt and updatedAt.
  if (!fields || !hasRequiredFields(collectionName, fields)) {
    return { id: snapshot.id, data: null };
  }
  const data = selectRecordFields(collectionName, fields, (instant: Timestamp) =>
    instant.toMillis(),
  );
  return { id: snapshot.id, data: data as RecordData };
}

function getPullCursor(snapshot: DocumentSnapshot): PullCursor {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('updatedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

export function writeRecord(
  userRef: DocumentReference,
  collectionName: CollectionName,
  { id, data }: RecordChange,
): Promise<void> {
  const fields = data
    ? selectRecordFields(collectionName, data, (epochMs: number) => Timestamp.fromMillis(epochMs))
    : { deletedAt: serverTimestamp() };
  return setDoc(doc(userRef, collectionName, id), { ...fields, updatedAt: serverTimestamp() });
}

export async function fetchRecord(
  userRef: DocumentReference,
  collectionName: CollectionName,
  id: string,
): Promise<RecordChange> {
  return decodeRecord(collectionName, await getDoc(doc(userRef, collectionName, id)));
}

/** Returns the next page of documents that were written after cursor, oldest first. */
export async function fetchChanges(
  userRef: DocumentReference,
  collectionName: CollectionName,
  cursor: PullCursor | null,
): Promise<ChangePage> {
  const firstPage = query(
    collection(userRef, collectionName),
    orderBy('updatedAt'),
    orderBy(documentId()),
    limit(PULL_PAGE_SIZE),
  );
  const { docs } = await getDocs(
    cursor
      ? query(firstPage, startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id))
      : firstPage,
  );
  const lastSnapshot = docs[docs.length - 1];
  return {
    changes: docs.map(snapshot => decodeRecord(collectionName, snapshot)),
    cursor: lastSnapshot ? getPullCursor(lastSnapshot) : cursor,
    hasMore: docs.length === PULL_PAGE_SIZE,
  };
}
