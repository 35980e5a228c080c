import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { CallableRequest, CallableResponse } from '../../../src/features/account';
import { defineCallable, languageSchema } from '../callable';
import { getMembershipUntilMs, getTombstoneRef, getUserRef } from '../documents';
import type { UserDocument } from '../documents';
import { RefusalError } from '../RefusalError';
import { createAccount } from './createAccount';
import { deleteAccountData } from './deleteAccount';

const requestSchema = z.object({ language: languageSchema, ageConfirmed: z.literal(true) });

async function handleRequest(
  uid: string,
  request: CallableRequest<'initializeAccount'>,
): Promise<CallableResponse<'initializeAccount'>> {
  // Read without a transaction: this runs at every launch and must not lock out queued claims.
  const [tombstone, snapshot] = await getFirestore().getAll(getTombstoneRef(uid), getUserRef(uid));
  if (tombstone.exists) {
    await deleteAccountData(uid);
    throw new RefusalError('account_deleted', `uid ${uid} has a tombstone.`);
  }
  if (!snapshot.exists) {
    const { email = '' } = await getAuth().getUser(uid);
    await createAccount(uid, email, request.language);
    return handleRequest(uid, request);
  }
  const user = snapshot.data() as UserDocument;
  return {
    user: {
      ...user,
      createdAt: user.createdAt.toMillis(),
      membershipUntil: getMembershipUntilMs(user),
    },
    serverTime: Date.now(),
  };
}

export const initializeAccount = defineCallable(requestSchema, handleRequest);
