import { SELF_PROFILE_ID } from '../../features/records';
import { getLocalDate } from '../device';
import type { AccountApi } from '../firebase/AccountApi';
import { toBackendError } from '../firebase/errors';
import type { AppServices } from '../types';
import { getRetryDelayMs } from './backoff';
import { appendEntry, type OutboxEntry } from './outbox';
import { pullChanges } from './pull';
import { pushEntry } from './push';
import type { AccountStores } from './state';
import { TaskQueue } from './TaskQueue';

export type SyncServices = Pick<AppServices, 'clock' | 'network' | 'appState' | 'getRandom'>;

type SyncCallbacks = {
  /** Returns the language that a new account starts with. */
  getLanguage: () => string;
  /** Resolves when every change to the stores has been written to storage, or has failed to. */
  flushStorage: () => Promise<void>;
  onAccountDeleted: () => void;
};

/**
 * Decides when one account is synchronised. Pushes and pulls run one at a time, so that an older
 * response never overwrites a newer one.
 */
export class SyncEngine {
  private readonly taskQueue = new TaskQueue();
  private subscriptions: (() => void)[] = [];
  private isRunning = false;
  private hasRequeuedProfileClaim = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private waitingSync: Promise<void> | undefined;

  constructor(
    private readonly api: AccountApi,
    private readonly stores: AccountStores,
    private readonly services: SyncServices,
    private readonly callbacks: SyncCallbacks,
  ) {}

  start(): void {
    const syncIfAvailable = (isAvailable: boolean): void => {
      if (isAvailable) {
        void this.syncNow();
      }
    };
    this.isRunning = true;
    this.subscriptions = [
      this.services.network.subscribe(syncIfAvailable),
      this.services.appState.subscribe(syncIfAvailable),
    ];
    void this.syncNow();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /** Queues entry and sends it at once, unless the device is offline or a retry is scheduled. */
  enqueueEntry(entry: OutboxEntry): void {
    this.stores.outbox.setState(({ entries }) => ({ entries: appendEntry(entries, entry) }));
    void this.taskQueue.runTask(async () => {
      if (this.failureCount === 0) {
        await this.runAttempt(() => this.pushOutbox());
      }
    });
  }

  /** Refreshes the user, sends the outbox and pulls. Never rejects: a failure schedules a retry. */
  syncNow(): Promise<void> {
    this.waitingSync ??= this.taskQueue.runTask(() => {
      this.waitingSync = undefined;
      return this.runAttempt(async () => {
        await this.refreshUser();
        await this.pushOutbox();
        await pullChanges(this.api, this.stores, getLocalDate(this.services.clock));
        this.enqueueMissingProfileClaim();
      });
    });
    return this.waitingSync;
  }

  retryRefusedEntries(): Promise<void> {
    this.stores.outbox.setState(({ entries }) => ({
      entries: entries.map(entry => (entry.isRefused ? { ...entry, isRefused: false } : entry)),
    }));
    return this.syncNow();
  }

  /** Sends the outbox and resolves to server time minus device time, in ms. Rejects on failure. */
  prepareOnlineAction(): Promise<number> {
    return this.taskQueue.runTask(async () => {
      const clockOffsetMs = await this.refreshUser();
      await this.pushOutbox();
      return clockOffsetMs;
    });
  }

  /** Creates the account on its first call. Resolves to server time minus device time, in ms. */
  private async refreshUser(): Promise<number> {
    const { user, serverTime } = await this.api.callFunction('initializeAccount', {
      language: this.callbacks.getLanguage(),
      ageConfirmed: true,
    });
    this.stores.account.setState({ user });
    return serverTime - this.services.clock.getNow();
  }

  private async pushOutbox(): Promise<void> {
    while (this.isRunning) {
      const entry = this.stores.outbox.getState().entries.find(({ isRefused }) => !isRefused);
      if (!entry) {
        return;
      }
      await this.callbacks.flushStorage();
      if ((await pushEntry(this.api, this.stores, entry)) === 'refused') {
        // Another device may have claimed the points or deleted the account.
        void this.syncNow();
      }
    }
  }

  /** Runs at most once per launch, because a refusal of the claim starts another sync. */
  private enqueueMissingProfileClaim(): void {
    const { account, collections } = this.stores;
    if (
      !this.hasRequeuedProfileClaim &&
      SELF_PROFILE_ID in collections.profiles.getState().records &&
      !account.getState().user?.hasProfileAward
    ) {
      this.hasRequeuedProfileClaim = true;
      this.enqueueEntry({ kind: 'claim', claim: { reason: 'profile' } });
    }
  }

  private async runAttempt(attempt: () => Promise<void>): Promise<void> {
    const { syncStatus } = this.stores;
    clearTimeout(this.retryTimer);
    if (!this.isRunning) {
      return;
    }
    if (!this.services.network.isOnline()) {
      syncStatus.setState({ failureReason: 'offline' });
      return;
    }
    syncStatus.setState({ isSyncing: true });
    try {
      await attempt();
      this.failureCount = 0;
      syncStatus.setState({ isSyncing: false, failureReason: null });
    } catch (error) {
      const { reason } = toBackendError(error);
      syncStatus.setState({ isSyncing: false, failureReason: reason });
      if (reason === 'account_deleted') {
        this.callbacks.onAccountDeleted();
      } else if (this.isRunning) {
        this.scheduleRetry();
      }
    }
  }

  private scheduleRetry(): void {
    this.failureCount += 1;
    const delayMs = getRetryDelayMs(this.failureCount, this.services.getRandom());
    this.retryTimer = setTimeout(() => void this.syncNow(), delayMs);
  }
}
