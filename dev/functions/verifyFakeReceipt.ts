import { assertReceipt } from '../../functions/src/purchases/receiptVerifier';
import type { VerifiedPurchase } from '../../functions/src/purchases/receiptVerifier';
import { PRODUCTS } from '../../src/features/points';
import type { Receipt } from '../../src/features/points';
import { decodeFakeReceipt } from '../../test/fakes/fakeReceipt';

/** Accepts the unsigned receipts of FakeStore. */
export async function verifyFakeReceipt(receipt: Receipt): Promise<VerifiedPurchase> {
  const transaction = decodeFakeReceipt(receipt);
  assertReceipt(
    transaction?.productId === receipt.productId,
    `token is not a fake receipt for productId ${receipt.productId}.`,
  );
  const product = PRODUCTS[receipt.productId];
  return {
    purchaseId: transaction.transactionId,
    accountToken: transaction.accountToken,
    grant:
      product.kind === 'pack'
        ? product
        : { kind: 'membership', expiresAtMs: transaction.expiresAtMs ?? 0 },
  };
}
