import { BackendError } from '../services/firebase/errors';
import type { OnlineActions } from '../services/sync/OnlineActions';
import { useActiveAccount } from './useDataStores';

type Backend = Pick<
  OnlineActions,
  'spendPoints' | 'submitReading' | 'verifyPurchase' | 'fetchLedgerPage'
>;

function rejectAsSignedOut(): Promise<never> {
  return Promise.reject(new BackendError('unauthenticated'));
}

const SIGNED_OUT_BACKEND: Backend = {
  spendPoints: rejectAsSignedOut,
  submitReading: rejectAsSignedOut,
  verifyPurchase: rejectAsSignedOut,
  fetchLedgerPage: rejectAsSignedOut,
};

/** Returns the calls that need a connection. Run them through useOnlineAction or react-query. */
export function useBackend(): Backend {
  return useActiveAccount()?.online ?? SIGNED_OUT_BACKEND;
}
