import {
  collection,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type DocumentReference,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import type { PointEntry } from '../../features/points';

const LEDGER_PAGE_SIZE = 30;

export type LedgerCursor = QueryDocumentSnapshot;
export type LedgerPage = { entries: PointEntry[]; nextCursor: LedgerCursor | undefined };

/** A check-in or ad reward. id is the ID of its ledger entry. */
export type DailyAward = { id: string; reason: 'checkin' | 'ad'; localDate: string };

/** Returns the ledger entries that are older than cursor, newest first. */
export async function fetchLedgerPage(
  userRef: DocumentReference,
  cursor?: LedgerCursor,
  pageSize: number = LEDGER_PAGE_SIZE,
): Promise<LedgerPage> {
  const firstPage = query(
    collection(userRef, 'pointEntries'),
    orderBy('createdAt', 'desc'),
    limit(pageSize),
  );
  const { docs } = await getDocs(cursor ? query(firstPage, startAfter(cursor)) : firstPage);
  const entries = docs.map(snapshot => {
    const { delta, reason, localDate, createdAt } = snapshot.data();
    return { id: snapshot.id, delta, reason, localDate, createdAt: createdAt.toMillis() };
  });
  return { entries, nextCursor: docs[pageSize - 1] };
}

export async function fetchDailyAwards(
  userRef: DocumentReference,
  localDate: string,
): Promise<DailyAward[]> {
  const { docs } = await getDocs(
    query(collection(userRef, 'pointEntries'), where('localDate', '==', localDate)),
  );
  return docs.map(snapshot => ({ id: snapshot.id, reason: snapshot.get('reason'), localDate }));
}
