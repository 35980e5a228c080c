import { DAILY_AD_LIMIT } from '../features/points';
import {
  createUuid,
  SELF_PROFILE_ID,
  selectRecordFields,
  type CollectionName,
  type Preferences,
  type Profile,
  type ProfileData,
  type RecordData,
  type UserRecord,
  type WritableCollectionName,
} from '../features/records';
import { getLocalDate } from '../services/device';
import {
  getQueuedClaims,
  getQueuedPreferences,
  hasQueuedProfileClaim,
} from '../services/sync/outbox';
import { summarizePoints, type PointSummary } from '../services/sync/pointClaims';
import { getQueuedChanges, mergeRecords } from '../services/sync/recordViews';
import type { AccountStores } from '../services/sync/state';
import type { SyncEngine, SyncServices } from '../services/sync/SyncEngine';
import type { PersistedStore } from './Persistence';
import type { SessionState } from './sessionStore';

/** Reads and changes an account's data on the device. Changes apply at once and are queued. */
export class LocalAccount {
  constructor(
    private readonly stores: AccountStores,
    private readonly session: PersistedStore<SessionState>,
    private readonly syncEngine: SyncEngine,
    private readonly services: SyncServices,
  ) {}

  getRecords<Name extends CollectionName>(collectionName: Name): UserRecord<Name>[] {
    return mergeRecords(
      this.stores.collections[collectionName].getState().records,
      getQueuedChanges(this.stores.outbox.getState().entries, collectionName),
    );
  }

  getPointSummary(): PointSummary {
    return summarizePoints(
      this.stores.account.getState(),
      getQueuedClaims(this.stores.outbox.getState().entries),
      getLocalDate(this.services.clock),
    );
  }

  saveRecord<Name extends WritableCollectionName>(
    collectionName: Name,
    id: string,
    data: RecordData<Name>,
  ): void {
    if (collectionName === 'profiles' && id === SELF_PROFILE_ID) {
      this.saveSelfProfile(data as ProfileData);
    } else {
      this.enqueueRecord(collectionName, id, data);
    }
  }

  deleteRecord(collectionName: WritableCollectionName, id: string): void {
    this.syncEngine.enqueueEntry({ kind: 'record', collectionName, id, data: null });
  }

  updatePreferences(changes: Partial<Preferences>): void {
    const preferences = {
      ...getQueuedPreferences(this.stores.outbox.getState().entries),
      ...changes,
    };
    this.syncEngine.enqueueEntry({ kind: 'preferences', preferences });
  }

  checkIn(): void {
    if (!this.getPointSummary().hasCheckedInToday) {
      const localDate = getLocalDate(this.services.clock);
      this.syncEngine.enqueueEntry({ kind: 'claim', claim: { reason: 'checkin', localDate } });
    }
  }

  claimAdReward(): void {
    if (this.getPointSummary().adCountToday < DAILY_AD_LIMIT) {
      const localDate = getLocalDate(this.services.clock);
      const requestId = createUuid(this.services.getRandom);
      this.syncEngine.enqueueEntry({
        kind: 'claim',
        claim: { reason: 'ad', localDate, requestId },
      });
    }
  }

  /** Replaces a code that the server did not accept. The profile claim binds the referral. */
  submitReferralCode(referralCode: string): void {
    const profile = this.getSelfProfile();
    if (profile) {
      this.dismissReferralStatus();
      this.enqueueRecord('profiles', SELF_PROFILE_ID, { ...profile, referralCode });
      this.enqueueProfileClaim();
    }
  }

  dismissReferralStatus(): void {
    this.stores.account.setState({ referralStatus: 'none' });
  }

  dismissClaimRefusal(): void {
    this.stores.account.setState({ claimRefusal: null });
  }

  private getSelfProfile(): Profile | undefined {
    return this.getRecords('profiles').find(({ id }) => id === SELF_PROFILE_ID);
  }

  private saveSelfProfile(data: ProfileData): void {
    const { referralCode } = this.getSelfProfile() ?? this.session.getState();
    this.enqueueRecord('profiles', SELF_PROFILE_ID, {
      ...data,
      referralCode: referralCode ?? undefined,
    });
    // The claim reads the profile, so a queued one moves behind this write.
    if (
      !this.stores.account.getState().user?.hasProfileAward ||
      hasQueuedProfileClaim(this.stores.outbox.getState().entries)
    ) {
      this.enqueueProfileClaim();
    }
  }

  private enqueueRecord(
    collectionName: WritableCollectionName,
    id: string,
    source: RecordData,
  ): void {
    const data = selectRecordFields(collectionName, source) as RecordData;
    this.syncEngine.enqueueEntry({ kind: 'record', collectionName, id, data });
  }

  private enqueueProfileClaim(): void {
    this.syncEngine.enqueueEntry({ kind: 'claim', claim: { reason: 'profile' } });
  }
}
