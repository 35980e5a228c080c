import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { createAccount } from '../functions/src/account/createAccount';
import { getUserCollection, getUserRef } from '../functions/src/documents';
import { SELF_PROFILE_ID } from '../src/features/records';
import type { Preferences, ProfileData } from '../src/features/records';
import { connectAdminToEmulators, readUserDocument } from './emulatorAdmin';
import { createSeedLedger, getPastInstantMs } from './seedLedger';
import { TEST_PASSWORD } from './testAccounts';

const ACCOUNT_AGE_DAYS = 60;
const MEMBERSHIP_DURATION_MS = 30 * 86_400_000;

export const SEED_PROFILE: ProfileData = {
  name: 'Mei',
  gender: 'female',
  birthDate: '1990-06-15',
  birthTime: '12:00',
  timeUnknown: false,
  placeName: 'George Town, Malaysia',
  lat: 5.41,
  lng: 100.34,
  tzName: 'Asia/Kuala_Lumpur',
  utcOffsetMin: 480,
  trueSolarTime: '1990-06-15T10:41:06',
};

export type SeedOptions = Partial<Preferences> & {
  /** Defaults to a unique address. */
  email?: string;
  pointBalance?: number;
  isMember?: boolean;
  hasProfile?: boolean;
};

export type SeededAccount = {
  uid: string;
  email: string;
  password: string;
  referralCode: string;
  accountToken: string;
};

/** Creates an emulator account whose ledger sums to pointBalance. A profile is already awarded. */
export async function createSeededAccount({
  email = `user-${randomUUID().slice(0, 8)}@jiazi.test`,
  pointBalance = 0,
  isMember = false,
  hasProfile = true,
  language = 'en',
  ...preferences
}: SeedOptions = {}): Promise<SeededAccount> {
  connectAdminToEmulators();
  const { uid } = await getAuth().createUser({ email, password: TEST_PASSWORD });
  await createAccount(uid, email, language);

  const batch = getFirestore().batch();
  batch.update(getUserRef(uid), {
    ...Object.fromEntries(Object.entries(preferences).filter(([, value]) => value !== undefined)),
    pointBalance,
    hasProfileAward: hasProfile,
    createdAt: Timestamp.fromMillis(getPastInstantMs(ACCOUNT_AGE_DAYS)),
    membershipUntil: isMember ? Timestamp.fromMillis(Date.now() + MEMBERSHIP_DURATION_MS) : null,
  });
  if (hasProfile) {
    const profileRef = getUserCollection(uid, 'profiles').doc(SELF_PROFILE_ID);
    batch.create(profileRef, { ...SEED_PROFILE, updatedAt: FieldValue.serverTimestamp() });
  }
  for (const { id, createdAt, ...entry } of createSeedLedger(pointBalance, hasProfile)) {
    const instant = Timestamp.fromMillis(createdAt);
    const entryRef = getUserCollection(uid, 'pointEntries').doc(id);
    batch.create(entryRef, { ...entry, createdAt: instant, updatedAt: instant });
  }
  await batch.commit();

  const { referralCode, accountToken } = await readUserDocument(uid);
  return { uid, email, password: TEST_PASSWORD, referralCode, accountToken };
}
