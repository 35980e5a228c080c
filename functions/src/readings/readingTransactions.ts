import { FieldValue } from 'firebase-admin/firestore';
import type { DocumentReference } from 'firebase-admin/firestore';

import { isMembershipActive } from '../../../src/features/account';
import { READING_PRICE_POINTS } from '../../../src/features/points';
import { MAX_DAILY_READING_ATTEMPTS } from '../../../src/features/readings';
import type {
  ReadingResult,
  SubmitReadingRequest,
  SubmitReadingResponse,
} from '../../../src/features/readings';
import { getMembershipUntilMs, getUserCollection, getUserRef } from '../documents';
import {
  applyPointEntry,
  assertNotExpired,
  assertSufficientBalance,
  hasPointEntry,
} from '../ledger';
import type { Account } from '../ledger';
import { RefusalError } from '../RefusalError';

/** The request without its image, which therefore cannot reach Firestore from this module. */
type ReadingRequest = Omit<SubmitReadingRequest, 'image'>;

const INTERRUPTED_READING: ReadingResult = {
  status: 'failed',
  text: null,
  failureReason: 'interrupted',
};

export function getAttemptCounterRef(uid: string): DocumentReference {
  return getUserRef(uid).collection('counters').doc('readingAttempts');
}

function getReadingRef({ uid }: Account, requestId: string): DocumentReference {
  return getUserCollection(uid, 'readings').doc(requestId);
}

function getPointEntryId(requestId: string): string {
  return `reading_${requestId}`;
}

function getPricePoints({ user }: Account): number {
  return isMembershipActive(getMembershipUntilMs(user), Date.now()) ? 0 : READING_PRICE_POINTS;
}

function writeReading(
  account: Account,
  { requestId, kind, language }: ReadingRequest,
  result: ReadingResult | { status: 'pending'; text: null },
): void {
  account.transaction.set(getReadingRef(account, requestId), {
    ...result,
    kind,
    language,
    input: 'photo',
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Returns the response to a requestId that has already finished, or null. */
async function readFinishedResponse(
  account: Account,
  requestId: string,
): Promise<SubmitReadingResponse | null> {
  const snapshot = await account.transaction.get(getReadingRef(account, requestId));
  const { status, text = null, failureReason = null } = snapshot.data() ?? {};
  if (status === 'done' || status === 'failed') {
    const { pointBalance } = account.user;
    return { reading: { status, text, failureReason }, pointBalance, overlay: null };
  }
  if (await hasPointEntry(account, getPointEntryId(requestId))) {
    throw new RefusalError(
      'already_claimed',
      `requestId ${requestId} belongs to a deleted reading.`,
    );
  }
  return null;
}

/** Counts by UTC date in a document of its own, which deleting readings does not reset. */
async function countAttempt({ uid, transaction }: Account, nowMs: number): Promise<void> {
  const utcDate = new Date(nowMs).toISOString().slice(0, 10);
  const counter = await transaction.get(getAttemptCounterRef(uid));
  const attemptCount: number = counter.get('utcDate') === utcDate ? counter.get('attemptCount') : 0;
  if (attemptCount >= MAX_DAILY_READING_ATTEMPTS) {
    throw new RefusalError(
      'daily_limit',
      `attemptCount for ${utcDate} is already ${attemptCount}.`,
    );
  }
  transaction.set(counter.ref, { utcDate, attemptCount: attemptCount + 1 });
}

/** Writes a pending reading and returns null, or returns the response to a repeated request. */
export async function beginReading(
  account: Account,
  request: ReadingRequest,
): Promise<SubmitReadingResponse | null> {
  const finishedResponse = await readFinishedResponse(account, request.requestId);
  if (finishedResponse) {
    return finishedResponse;
  }
  assertNotExpired(request.expiresAt);
  assertSufficientBalance(account, getPricePoints(account));
  await countAttempt(account, Date.now());
  writeReading(account, request, { status: 'pending', text: null });
  return null;
}

/** Stores the text and, only if the reading is done, debits its price in the same transaction. */
export async function finishReading(
  account: Account,
  request: ReadingRequest,
  { reading, overlay }: Omit<SubmitReadingResponse, 'pointBalance'>,
): Promise<SubmitReadingResponse> {
  const finishedResponse = await readFinishedResponse(account, request.requestId);
  if (finishedResponse) {
    return finishedResponse;
  }
  assertNotExpired(request.expiresAt);
  const pricePoints = reading.status === 'done' ? getPricePoints(account) : 0;
  if (pricePoints > 0) {
    applyPointEntry(account, {
      id: getPointEntryId(request.requestId),
      delta: -pricePoints,
      reason: 'reading',
    });
  }
  writeReading(account, request, reading);
  return { reading, overlay, pointBalance: account.user.pointBalance };
}

/** Marks the reading as failed, unless a concurrent request with the same ID has finished it. */
export async function abortReading(account: Account, request: ReadingRequest): Promise<void> {
  const snapshot = await account.transaction.get(getReadingRef(account, request.requestId));
  if (snapshot.get('status') === 'pending') {
    writeReading(account, request, INTERRUPTED_READING);
  }
}
