import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand';
import type { Preferences } from '../features/records';
import { AccountApi } from '../services/firebase/AccountApi';
import { OnlineActions } from '../services/sync/OnlineActions';
import { getQueuedPreferences } from '../services/sync/outbox';
import { SyncEngine, type SyncServices } from '../services/sync/SyncEngine';
import { TaskQueue } from '../services/sync/TaskQueue';
import type { AppServices } from '../services/types';
import {
  loadAccountStores,
  removeAccountStorage,
  type PersistedAccountStores,
} from './accountStores';
import { LocalAccount } from './LocalAccount';
import { Persistence, type PersistedStore } from './Persistence';
import { resolvePreferences, type ResolvedPreferences } from './resolvePreferences';
import { loadSessionStore, type SessionEndReason, type SessionState } from './sessionStore';

type DataServices = SyncServices &
  Pick<AppServices, 'firebase' | 'storage' | 'getDeviceLanguageTags'>;

export type ActiveAccount = {
  uid: string;
  api: AccountApi;
  stores: PersistedAccountStores;
  syncEngine: SyncEngine;
  local: LocalAccount;
  online: OnlineActions;
};

/** Owns the stores of one app instance, and opens and closes an account's as its user changes. */
export class DataController {
  readonly activeAccount = createStore<ActiveAccount | null>(() => null);
  private readonly transitionQueue = new TaskQueue();
  private unsubscribeFromAuth: (() => void) | undefined;

  private constructor(
    private readonly services: DataServices,
    readonly persistence: Persistence,
    readonly session: PersistedStore<SessionState>,
  ) {}

  /** Resolves once the stores are hydrated, without waiting for the network. */
  static async start(services: DataServices): Promise<DataController> {
    const persistence = new Persistence(services.storage);
    const session = await loadSessionStore(persistence);
    const controller = new DataController(services, persistence, session);
    await controller.switchAccount(session.getState().uid);
    controller.unsubscribeFromAuth = onAuthStateChanged(services.firebase.auth, user => {
      void controller.switchAccount(user?.uid ?? null);
    });
    return controller;
  }

  stop(): Promise<void> {
    this.unsubscribeFromAuth?.();
    return this.transitionQueue.runTask(() => {
      this.stopActiveAccount();
      return this.persistence.storage.flush();
    });
  }

  getPreferences(): ResolvedPreferences {
    const stores = this.activeAccount.getState()?.stores;
    return resolvePreferences(
      this.services.getDeviceLanguageTags(),
      this.session.getState().devicePreferences,
      stores?.account.getState().user,
      stores && getQueuedPreferences(stores.outbox.getState().entries),
    );
  }

  updatePreferences = (changes: Partial<Preferences>): void => {
    const account = this.activeAccount.getState();
    if (account) {
      account.local.updatePreferences(changes);
    } else {
      this.session.setState(({ devicePreferences, unsyncedPreferences }) => ({
        devicePreferences: { ...devicePreferences, ...changes },
        unsyncedPreferences: { ...unsyncedPreferences, ...changes },
      }));
    }
  };

  /** Unsent changes stay on the device until the same user signs in again. */
  signOut(): Promise<void> {
    return this.endSession(null);
  }

  async deleteAccount(): Promise<void> {
    const account = this.activeAccount.getState();
    if (!account) {
      return;
    }
    try {
      await account.api.callFunction('deleteAccount', {});
    } catch (error) {
      // If only the response was lost, the sync finds the account deleted and ends the session.
      void account.syncEngine.syncNow();
      throw error;
    }
    await this.removeDeletedAccount(account.uid);
  }

  /** The server's answer can arrive after another user has signed in, whose session must continue. */
  private removeDeletedAccount(uid: string): Promise<void> {
    return this.activeAccount.getState()?.uid === uid
      ? this.endSession('deleted')
      : removeAccountStorage(this.persistence, uid, { keepsOutbox: false });
  }

  private endSession(reason: SessionEndReason): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      await Promise.all([this.closeAccount(reason), signOut(this.services.firebase.auth)]);
    });
  }

  private switchAccount(uid: string | null): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      const activeUid = this.activeAccount.getState()?.uid ?? null;
      if (uid === activeUid) {
        return;
      }
      await this.closeAccount(uid === null ? 'expired' : null);
      if (uid) {
        await this.openAccount(uid);
      }
    });
  }

  private async openAccount(uid: string): Promise<void> {
    const { services, session } = this;
    const stores = await loadAccountStores(this.persistence, uid);
    const api = new AccountApi(services.firebase, uid);
    const syncEngine = new SyncEngine(api, stores, services, {
      getLanguage: () => this.getPreferences().language,
      flushStorage: () => this.persistence.storage.flush(),
      onAccountDeleted: () => void this.removeDeletedAccount(uid),
    });
    const local = new LocalAccount(stores, session, syncEngine, services);
    const online = new OnlineActions(api, stores, syncEngine, services);

    // The first sync creates the user document, so it must precede the preferences write.
    syncEngine.start();
    const { unsyncedPreferences } = session.getState();
    if (unsyncedPreferences) {
      local.updatePreferences(unsyncedPreferences);
    }
    session.setState({ uid, sessionEndReason: null, unsyncedPreferences: null });
    this.activeAccount.setState({ uid, api, stores, syncEngine, local, online }, true);
  }

  private stopActiveAccount(): void {
    const account = this.activeAccount.getState();
    account?.syncEngine.stop();
    account?.stores.detach();
  }

  private async closeAccount(reason: SessionEndReason): Promise<void> {
    const account = this.activeAccount.getState();
    if (!account) {
      return;
    }
    const { language, theme } = this.getPreferences();
    const keepsOutbox = reason !== 'deleted' && account.stores.outbox.getState().entries.length > 0;
    this.stopActiveAccount();
    this.session.setState({
      uid: null,
      sessionEndReason: reason,
      referralCode: null,
      devicePreferences: { language, theme },
    });
    this.activeAccount.setState(null, true);
    await removeAccountStorage(this.persistence, account.uid, { keepsOutbox });
  }
}
