import { getFirestore } from 'firebase-admin/firestore';
import type { CollectionReference, DocumentReference, Timestamp } from 'firebase-admin/firestore';

import type { User } from '../../src/features/account';
import type { CollectionName } from '../../src/features/records';

export type UserDocument = User<Timestamp>;

export function getUserRef(uid: string): DocumentReference {
  return getFirestore().collection('users').doc(uid);
}

export function getUserCollection(
  uid: string,
  collectionName: CollectionName | 'pointEntries',
): CollectionReference {
  return getUserRef(uid).collection(collectionName);
}

export function getTombstoneRef(uid: string): DocumentReference {
  return getFirestore().collection('deletedUsers').doc(uid);
}

export function getReferralCodeCollection(): CollectionReference {
  return getFirestore().collection('referralCodes');
}

export function getPurchaseCollection(): CollectionReference {
  return getFirestore().collection('purchases');
}

export function getMembershipUntilMs(user: UserDocument): number | null {
  return user.membershipUntil?.toMillis() ?? null;
}
