import type { ProfileData } from '../../../src/features/records';
import { getUserCollection } from '../documents';
import type { Account } from '../ledger';
import { RefusalError } from '../RefusalError';

export async function readProfile(account: Account, profileId: string): Promise<ProfileData> {
  const profileRef = getUserCollection(account.uid, 'profiles').doc(profileId);
  const snapshot = await account.transaction.get(profileRef);
  if (!snapshot.exists || snapshot.get('deletedAt')) {
    throw new RefusalError('profile_missing', `Profile ${profileId} does not exist.`);
  }
  return snapshot.data() as ProfileData;
}
