import { randomUUID } from 'node:crypto';

import { encodeFakeReceipt } from '../fakes/fakeReceipt';
import type { FakeTransaction } from '../fakes/fakeReceipt';

/** Returns a fake receipt of the user's, by default for a new 100-point pack. */
export function createReceipt({ accountToken }, fields: Partial<FakeTransaction> = {}) {
  return encodeFakeReceipt({
    transactionId: randomUUID(),
    productId: 'points_100',
    accountToken,
    expiresAtMs: null,
    ...fields,
  });
}
