import { REQUEST_LIFETIME_MS, type CallableRequest } from '../../features/account';
import type { Receipt } from '../../features/points';
import type { ReadingOverlay } from '../../features/readings';
import { createUuid, type Reading, type RecordData } from '../../features/records';
import type { AccountApi } from '../firebase/AccountApi';
import { BackendError, toBackendError } from '../firebase/errors';
import type { LedgerCursor, LedgerPage } from '../firebase/ledger';
import { runWithTimeout } from '../firebase/requests';
import { cacheRecord, cacheUserFields } from './push';
import type { AccountStores } from './state';
import type { SyncEngine, SyncServices } from './SyncEngine';

/** The limit for reading a paid action's result, which follows the action's own 20 s limit. */
const RESULT_READ_TIMEOUT_MS = 4_000;

type PhotoSubmission = Omit<CallableRequest<'submitReading'>, 'requestId' | 'expiresAt'>;

type PaidAction<Name extends 'reportUnlocks' | 'readings'> = {
  /** The collection and ID of the document that the action creates. */
  collectionName: Name;
  id: string;
  send: (expiresAt: number) => Promise<{ pointBalance: number }>;
  /** Returns whether data shows that an action without a response was committed. */
  isCommitted: (data: RecordData<Name>) => boolean;
};

/** The calls that are never queued. Each rejects with a BackendError. */
export class OnlineActions {
  constructor(
    private readonly api: AccountApi,
    private readonly stores: AccountStores,
    private readonly syncEngine: SyncEngine,
    private readonly services: SyncServices,
  ) {}

  spendPoints = async (reportKey: string): Promise<void> => {
    const previousUnlock = this.stores.collections.reportUnlocks.getState().records[reportKey] as
      RecordData<'reportUnlocks'> | undefined;
    await this.runPaidAction({
      collectionName: 'reportUnlocks',
      id: reportKey,
      send: expiresAt => this.api.callFunction('spendPoints', { reportKey, expiresAt }),
      isCommitted: ({ unlockedAt, refreshCount }) =>
        unlockedAt !== previousUnlock?.unlockedAt || refreshCount !== previousUnlock.refreshCount,
    });
  };

  /** overlay exists only in the response, so it is null when that was lost. */
  submitReading = async (
    submission: PhotoSubmission,
  ): Promise<{ reading: Reading; overlay: ReadingOverlay | null }> => {
    const requestId = createUuid(this.services.getRandom);
    let overlay: ReadingOverlay | null = null;
    const data = await this.runPaidAction({
      collectionName: 'readings',
      id: requestId,
      send: async expiresAt => {
        const request = { ...submission, requestId, expiresAt };
        const response = await this.api.callFunction('submitReading', request);
        overlay = response.overlay;
        return response;
      },
      isCommitted: ({ text }) => text !== null,
    });
    return { reading: { ...data, id: requestId, syncState: 'synced' }, overlay };
  };

  verifyPurchase = async (receipt: Receipt): Promise<void> => {
    cacheUserFields(this.stores, await this.api.callFunction('verifyPurchase', { receipt }));
    void this.syncEngine.syncNow();
  };

  fetchLedgerPage = (cursor?: LedgerCursor): Promise<LedgerPage> =>
    this.api.fetchLedgerPage(cursor);

  /** Sends the outbox first, because the action may depend on a queued profile or queued points. */
  private async sendWithExpiry(send: PaidAction<'readings'>['send']): Promise<void> {
    const startedAt = this.services.clock.getNow();
    const { pointBalance } = await runWithTimeout(async () => {
      const clockOffsetMs = await this.syncEngine.prepareOnlineAction();
      return send(startedAt + clockOffsetMs + REQUEST_LIFETIME_MS);
    });
    cacheUserFields(this.stores, { pointBalance });
  }

  private async readResult<Name extends 'reportUnlocks' | 'readings'>({
    collectionName,
    id,
  }: PaidAction<Name>): Promise<RecordData<Name>> {
    const change = await runWithTimeout(
      () => this.api.fetchRecord(collectionName, id),
      RESULT_READ_TIMEOUT_MS,
    );
    if (!change.data) {
      throw new BackendError('unknown', `${collectionName}/${id} does not exist`);
    }
    cacheRecord(this.stores, collectionName, change);
    return change.data as RecordData<Name>;
  }

  private async runPaidAction<Name extends 'reportUnlocks' | 'readings'>(
    action: PaidAction<Name>,
  ): Promise<RecordData<Name>> {
    try {
      await this.sendWithExpiry(action.send);
      return await this.readResult(action);
    } catch (error) {
      // A call that timed out or lost its response may still have been committed.
      const result = toBackendError(error).isTransient
        ? await this.readResult(action).catch(() => null)
        : null;
      if (result && action.isCommitted(result)) {
        return result;
      }
      throw error;
    } finally {
      void this.syncEngine.syncNow();
    }
  }
}
