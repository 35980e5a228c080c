import type { Auth } from 'firebase/auth';
import { BackendError, toBackendError } from './errors';

export const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Runs request and rejects with a BackendError if it fails or outlasts timeoutMs. The SDK's own
 * timeout is insufficient because it starts only after the ID token has been fetched.
 */
export function runWithTimeout<Result>(
  request: () => Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BackendError('timeout')), timeoutMs);
    request()
      .finally(() => clearTimeout(timer))
      .then(resolve, error => reject(toBackendError(error)));
  });
}

/**
 * Like runWithTimeout, but never sends request with the token of a user other than uid. If the
 * server rejects the ID token, which a wrong device clock can cause, retries once with a new one.
 */
export function runAsUser<Result>(
  auth: Auth,
  uid: string,
  request: () => Promise<Result>,
): Promise<Result> {
  async function sendRequest(shouldRefreshToken: boolean): Promise<Result> {
    await auth.authStateReady();
    await auth.currentUser?.getIdToken(shouldRefreshToken);
    if (auth.currentUser?.uid !== uid) {
      throw new BackendError('unauthenticated');
    }
    return request();
  }

  return runWithTimeout(() =>
    sendRequest(false).catch(error =>
      toBackendError(error).reason === 'unauthenticated'
        ? sendRequest(true)
        : Promise.reject(error),
    ),
  );
}
