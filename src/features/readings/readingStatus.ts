import type { ReadingData } from '../records';

/** Well above a request's lifetime, to allow for a device clock that differs from the server's. */
const PENDING_READING_TIMEOUT_MS = 60_000;

/** Returns the status to show. A reading stays pending in Firestore if its function crashed. */
export function getReadingStatus(
  { status, createdAt }: Pick<ReadingData, 'status' | 'createdAt'>,
  nowMs: number,
): ReadingData['status'] {
  return status === 'pending' && nowMs - createdAt >= PENDING_READING_TIMEOUT_MS
    ? 'failed'
    : status;
}
