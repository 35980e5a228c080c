import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { getUserCollection, getUserRef } from '../functions/src/documents';
import { resolveCasting } from '../src/features/iching';
import { AWARD_POINTS } from '../src/features/points';
import { FIELD_LIMITS } from '../src/features/records';
import { getPastInstantMs } from './seedLedger';
import { seedProfiles } from './seedProfiles';

export const PERSON_COUNT = 200;
export const CASTING_COUNT = 2_000;
export const LEDGER_ENTRY_COUNT = 5_000;
export const LONGEST_QUESTION = '问'.repeat(FIELD_LIMITS.castingQuestion);

const CASTING_LINES = [7, 8, 9, 7, 6, 8];

/** One batch gives every document the same updatedAt, so paging must also order by ID. */
async function seedCopies(
  uid: string,
  collectionName: 'castings' | 'pointEntries',
  copyCount: number,
  fields: object,
): Promise<void> {
  const batch = getFirestore().batch();
  const createdAt = Timestamp.fromMillis(getPastInstantMs(1));
  for (let index = 0; index < copyCount; index += 1) {
    const reference = getUserCollection(uid, collectionName).doc(`seeded-${index}`);
    batch.set(reference, { ...fields, createdAt, updatedAt: FieldValue.serverTimestamp() });
  }
  await batch.commit();
}

/** Adds the saved people, castings and ledger entries of a heavy user to an emulator account. */
export async function seedLargeAccount(uid: string): Promise<void> {
  const people = Array.from({ length: PERSON_COUNT }, (_, index) => [
    `person-${index}`,
    { name: `Person ${index}`, birthDate: `${1920 + (index % 100)}-06-15` },
  ]);
  await seedProfiles(uid, Object.fromEntries(people));
  const { primary, transformed } = resolveCasting(CASTING_LINES);
  await seedCopies(uid, 'castings', CASTING_COUNT, {
    primary,
    transformed,
    lines: CASTING_LINES,
    question: LONGEST_QUESTION,
  });
  await seedCopies(uid, 'pointEntries', LEDGER_ENTRY_COUNT, {
    delta: AWARD_POINTS.ad,
    reason: 'ad',
  });
  await getUserRef(uid).update({
    pointBalance: FieldValue.increment(LEDGER_ENTRY_COUNT * AWARD_POINTS.ad),
  });
}
