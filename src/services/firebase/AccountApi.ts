import { doc, updateDoc, type DocumentReference } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import type { CallableName, CallableRequest, CallableResponse } from '../../features/account';
import type { CollectionName, Preferences } from '../../features/records';
import type { FirebaseClients } from './clients';
import {
  fetchDailyAwards,
  fetchLedgerPage,
  type DailyAward,
  type LedgerCursor,
  type LedgerPage,
} from './ledger';
import {
  fetchChanges,
  fetchRecord,
  writeRecord,
  type ChangePage,
  type PullCursor,
  type RecordChange,
} from './records';
import { runAsUser } from './requests';

/** Every server request of one account. Each method has a timeout and rejects with a BackendError. */
export class AccountApi {
  private readonly userRef: DocumentReference;

  constructor(
    private readonly firebase: FirebaseClients,
    private readonly uid: string,
  ) {
    this.userRef = doc(firebase.firestore, 'users', uid);
  }

  async callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>> {
    const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(
      this.firebase.functions,
      name,
    );
    return (await this.runRequest(() => callable(request))).data;
  }

  writePreferences(preferences: Partial<Preferences>): Promise<void> {
    return this.runRequest(() => updateDoc(this.userRef, preferences));
  }

  writeRecord(collectionName: CollectionName, change: RecordChange): Promise<void> {
    return this.runRequest(() => writeRecord(this.userRef, collectionName, change));
  }

  fetchRecord(collectionName: CollectionName, id: string): Promise<RecordChange> {
    return this.runRequest(() => fetchRecord(this.userRef, collectionName, id));
  }

  fetchChanges(collectionName: CollectionName, cursor: PullCursor | null): Promise<ChangePage> {
    return this.runRequest(() => fetchChanges(this.userRef, collectionName, cursor));
  }

  fetchDailyAwards(localDate: string): Promise<DailyAward[]> {
    return this.runRequest(() => fetchDailyAwards(this.userRef, localDate));
  }

  fetchLedgerPage(cursor?: LedgerCursor, pageSize?: number): Promise<LedgerPage> {
    return this.runRequest(() => fetchLedgerPage(this.userRef, cursor, pageSize));
  }

  private runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    return runAsUser(this.firebase.auth, this.uid, request);
  }
}
