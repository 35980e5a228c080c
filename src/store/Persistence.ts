import { createStore, type StoreApi } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/device';
import { ChunkedStorage } from './ChunkedStorage';

/** A change to a stored format needs a new version and a migration; see docs/offline.md. */
const STORAGE_VERSION = 1;

type StoreDefinition<State> = {
  key: string;
  initialState: State;
  /** Checks a state that was read from storage. It may throw on a malformed one. */
  isValid: (state: State) => boolean;
  /** Keeps a second copy, for state that the server cannot restore. */
  hasBackup?: boolean;
};

type StorageStatus = {
  /** A change exists only in memory, for example because the device is full. */
  hasWriteError: boolean;
  /** A stored value was unreadable, and its store restarted from the initial state. */
  hasReadError: boolean;
};

export type PersistedStore<State> = StoreApi<State> & {
  /** Stops writing to storage, so a late response cannot recreate a removed key. */
  detach: () => void;
};

/** Creates the persisted stores of one app instance. */
export class Persistence {
  readonly status = createStore<StorageStatus>(() => ({
    hasWriteError: false,
    hasReadError: false,
  }));
  readonly storage: ChunkedStorage;

  constructor(storage: KeyValueStorage) {
    this.storage = new ChunkedStorage(storage, hasWriteError =>
      this.status.setState({ hasWriteError }),
    );
  }

  /** Resolves to a hydrated store. */
  async loadStore<State>(definition: StoreDefinition<State>): Promise<PersistedStore<State>> {
    const { key, initialState, isValid, hasBackup } = definition;
    const keys = hasBackup ? [key, `${key}.backup`] : [key];
    let isAttached = true;
    const storage: PersistStorage<State> = {
      getItem: () => this.readFirstValid(keys, isValid),
      setItem: (_, value) => {
        if (isAttached) {
          keys.forEach(copyKey => this.storage.writeJson(copyKey, value));
        }
      },
      removeItem: () => this.storage.removeKeys(storedKey => storedKey.startsWith(key)),
    };
    const store = createStore<State>()(
      persist(() => initialState, {
        name: key,
        version: STORAGE_VERSION,
        storage,
        skipHydration: true,
      }),
    );
    await store.persist.rehydrate();
    return {
      ...store,
      detach: () => {
        isAttached = false;
      },
    };
  }

  private async readFirstValid<State>(
    keys: string[],
    isValid: (state: State) => boolean,
  ): Promise<StorageValue<State> | null> {
    let hasReadError = false;
    for (const key of keys) {
      try {
        const value = (await this.storage.readJson(key)) as StorageValue<State> | undefined;
        if (value?.version === STORAGE_VERSION && isValid(value.state)) {
          return value;
        }
        hasReadError ||= value !== undefined;
      } catch {
        hasReadError = true;
      }
    }
    if (hasReadError) {
      this.status.setState({ hasReadError });
    }
    return null;
  }
}
