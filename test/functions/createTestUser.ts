import { callEmulatedFunction, fetchIdToken } from '../../dev/callableClient';
import { createSeededAccount } from '../../dev/seedAccount';
import type { SeedOptions } from '../../dev/seedAccount';

/** Longer than the app's request lifetime, because the emulator resolves contention by lock timeout. */
const REQUEST_LIFETIME_MS = 60_000;

const START_TIME_MS = Date.now();

/** Returns the UTC date dayOffset days after the test file started, so midnight does not change it. */
export function getUtcDate(dayOffset = 0) {
  return new Date(START_TIME_MS + dayOffset * 86_400_000).toISOString().slice(0, 10);
}

/** Seeds an account and returns it with its callables. */
export async function createTestUser(options: SeedOptions = {}) {
  const account = await createSeededAccount(options);
  const idToken = await fetchIdToken(account);
  const callFunction = (name, request) => callEmulatedFunction(name, request, idToken);
  return {
    ...account,
    callFunction,
    initializeAccount: () =>
      callFunction('initializeAccount', { language: 'en', ageConfirmed: true }),
    claimPoints: claim => callFunction('claimPoints', claim),
    spendPoints: request =>
      callFunction('spendPoints', { expiresAt: Date.now() + REQUEST_LIFETIME_MS, ...request }),
    verifyPurchase: receipt => callFunction('verifyPurchase', { receipt }),
    deleteAccount: () => callFunction('deleteAccount', {}),
  };
}

export function expectRefusal(result: Promise<unknown>, reason: string) {
  return expect(result).rejects.toMatchObject({ details: { reason } });
}
