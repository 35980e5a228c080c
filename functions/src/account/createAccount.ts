import { randomInt, randomUUID } from 'node:crypto';

import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { createReferralCode } from '../../../src/features/points';
import { getReferralCodeCollection, getUserRef } from '../documents';
import type { UserDocument } from '../documents';
import { readAccount } from '../ledger';

/**
 * Creates users/{uid} and its referral code unless the account exists or has a tombstone. A referral
 * code collision fails the transaction, and the caller's retry generates another code.
 */
export async function createAccount(uid: string, email: string, language: string): Promise<void> {
  const user: UserDocument = {
    email,
    language,
    ageConfirmed: true,
    referralCode: createReferralCode(length => randomInt(length)),
    referredBy: null,
    referralStatus: 'none',
    hasProfileAward: false,
    accountToken: randomUUID(),
    membershipUntil: null,
    pointBalance: 0,
    openingHiddenUntil: null,
    createdAt: Timestamp.now(),
  };
  await getFirestore().runTransaction(async transaction => {
    const lookup = await readAccount(transaction, uid);
    if (!lookup.account && lookup.reason === 'account_not_initialized') {
      transaction.create(getUserRef(uid), user);
      transaction.create(getReferralCodeCollection().doc(user.referralCode), { uid });
    }
  });
}
