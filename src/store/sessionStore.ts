import type { Preferences } from '../features/records';
import type { PersistedStore, Persistence } from './Persistence';

export type SessionEndReason = 'expired' | 'deleted' | null;

/** The state that belongs to the device rather than to an account. */
export type SessionState = {
  hasAcceptedWelcome: boolean;
  /** The signed-in user. Startup renders from it, because Auth's first event needs the network. */
  uid: string | null;
  /** Why the last session ended, or null if the user signed out. Sign-in explains it. */
  sessionEndReason: SessionEndReason;
  /** The language and theme that apply until an account's own are known. */
  devicePreferences: Partial<Preferences>;
  /** Preferences changed while signed out. They are queued for the next account that signs in. */
  unsyncedPreferences: Partial<Preferences> | null;
  /** The code typed at sign-in, kept for the first write of the self profile. */
  referralCode: string | null;
};

export function loadSessionStore(persistence: Persistence): Promise<PersistedStore<SessionState>> {
  return persistence.loadStore<SessionState>({
    key: 'jiazi/session',
    initialState: {
      hasAcceptedWelcome: false,
      uid: null,
      sessionEndReason: null,
      devicePreferences: {},
      unsyncedPreferences: null,
      referralCode: null,
    },
    isValid: ({ hasAcceptedWelcome, uid }) =>
      typeof hasAcceptedWelcome === 'boolean' && (uid === null || typeof uid === 'string'),
    hasBackup: true,
  });
}
