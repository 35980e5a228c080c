import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { CallableResponse } from '../../../src/features/account';
import { defineCallable } from '../callable';
import {
  getPurchaseCollection,
  getReferralCodeCollection,
  getTombstoneRef,
  getUserRef,
} from '../documents';

/** Longer than the one-hour lifetime of an ID token. */
const TOMBSTONE_LIFETIME_MS = 24 * 3_600_000;

async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
}

/** Deletes the referral code and unlinks the purchases, whose hashes remain to prevent replays. */
async function deleteUidReferences(uid: string): Promise<void> {
  const [referralCodes, purchases] = await Promise.all([
    getReferralCodeCollection().where('uid', '==', uid).get(),
    getPurchaseCollection().where('uid', '==', uid).get(),
  ]);
  await Promise.all([
    ...referralCodes.docs.map(({ ref }) => ref.delete()),
    ...purchases.docs.map(({ ref }) => ref.update({ uid: FieldValue.delete() })),
  ]);
}

/**
 * Deletes everything that belongs to uid. Each step is idempotent. The tombstone is written first,
 * to block new writes, and gets its TTL last, so that it outlives an interrupted deletion.
 */
export async function deleteAccountData(uid: string): Promise<void> {
  const tombstoneRef = getTombstoneRef(uid);
  await tombstoneRef.set({ deletedAt: FieldValue.serverTimestamp() });
  await getFirestore().recursiveDelete(getUserRef(uid));
  await deleteUidReferences(uid);
  await deleteAuthUser(uid);
  await tombstoneRef.update({
    expiresAt: Timestamp.fromMillis(Date.now() + TOMBSTONE_LIFETIME_MS),
  });
}

async function handleRequest(uid: string): Promise<CallableResponse<'deleteAccount'>> {
  await deleteAccountData(uid);
  return {};
}

export const deleteAccount = defineCallable(z.object({}).nullish(), handleRequest, {
  timeoutSeconds: 300,
});
