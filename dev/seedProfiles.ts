import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { getUserCollection } from '../functions/src/documents';
import { computeChart, createBirthInput } from '../src/features/chart';
import { DEFAULT_PREFERENCES, type ProfileData } from '../src/features/records';
import { SEED_PROFILE } from './seedAccount';

/** Clock time and true solar time give different hour pillars. */
export const KUALA_LUMPUR_PROFILE: Partial<ProfileData> = {
  name: 'Siew Lan',
  birthDate: '1978-08-20',
  birthTime: '07:30',
  placeName: 'Kuala Lumpur, Malaysia',
  lat: 3.14,
  lng: 101.69,
  utcOffsetMin: 450,
};

/** Born at an unknown time on the date of Lichun. */
export const UNKNOWN_TIME_PROFILE: Partial<ProfileData> = {
  name: 'Daniel',
  gender: 'male',
  birthDate: '1988-02-04',
  birthTime: null,
  timeUnknown: true,
};

/** Writes profiles, each given as its differences from SEED_PROFILE, to an emulator account. */
export async function seedProfiles(
  uid: string,
  changesById: Record<string, Partial<ProfileData>>,
): Promise<void> {
  const batch = getFirestore().batch();
  for (const [profileId, changes] of Object.entries(changesById)) {
    const profile = { ...SEED_PROFILE, ...changes };
    const { trueSolarTime } = computeChart(createBirthInput(profile, DEFAULT_PREFERENCES));
    const profileRef = getUserCollection(uid, 'profiles').doc(profileId);
    batch.set(profileRef, { ...profile, trueSolarTime, updatedAt: FieldValue.serverTimestamp() });
  }
  await batch.commit();
}
