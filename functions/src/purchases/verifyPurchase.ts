import type { CallableFunction } from 'firebase-functions/https';
import { z } from 'zod';

import type { CallableResponse } from '../../../src/features/account';
import { PRODUCT_IDS, STORE_NAMES } from '../../../src/features/points';
import { defineCallable } from '../callable';
import { runAccountTransaction } from '../ledger';
import { RefusalError } from '../RefusalError';
import { grantPurchase } from './grantPurchase';
import type { ReceiptVerifiers } from './receiptVerifier';

const MAX_TOKEN_LENGTH = 32_768;

const requestSchema = z.object({
  receipt: z.object({
    store: z.enum(STORE_NAMES),
    productId: z.enum(PRODUCT_IDS),
    token: z.string().min(1).max(MAX_TOKEN_LENGTH),
  }),
});

export function defineVerifyPurchase(
  verifiers: ReceiptVerifiers,
): CallableFunction<unknown, Promise<CallableResponse<'verifyPurchase'>>> {
  return defineCallable(requestSchema, async (uid, { receipt }) => {
    const verifyReceipt = verifiers[receipt.store];
    if (!verifyReceipt) {
      throw new RefusalError('store_not_configured', `Store ${receipt.store} has no verifier.`);
    }
    const purchase = await verifyReceipt(receipt);
    const response = await runAccountTransaction(uid, account =>
      grantPurchase(account, receipt, purchase),
    );
    // A failure here fails the call, so the app keeps the receipt and submits it again.
    await purchase.finishPurchase?.();
    return response;
  });
}
