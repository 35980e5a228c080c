import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { PRODUCTS } from '../../../src/features/points';
import type { Receipt } from '../../../src/features/points';
import { RefusalError } from '../RefusalError';
import { assertReceipt } from './receiptVerifier';
import type { ReceiptVerifier, VerifiedPurchase } from './receiptVerifier';

const REQUEST_TIMEOUT_MS = 8_000;
/** A token is a URL path segment, so it may contain no separator and may not be a dot segment. */
const TOKEN_PATTERN = /^[\w-][\w.-]*$/;
const INVALID_TOKEN_STATUS_CODES = [400, 404, 410];
const PURCHASE_STATE = { purchased: 0, pending: 2 };
const CONSUMED_STATE = 1;
const ENTITLED_SUBSCRIPTION_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

type GooglePlayConfig = {
  packageName: string;
  baseUrl: string;
  getAuthHeaders: () => Promise<Headers>;
};

const productPurchaseSchema = z.object({
  purchaseState: z.number(),
  consumptionState: z.number(),
  productId: z.string().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.string().optional() })),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});

async function sendRequest(
  config: GooglePlayConfig,
  method: 'GET' | 'POST',
  path: string,
): Promise<Response> {
  const { baseUrl, packageName } = config;
  const url = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
  const response = await fetch(url, {
    method,
    headers: await config.getAuthHeaders(),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) {
    return response;
  }
  const message = `The Android Publisher API answered ${method} with status ${response.status}.`;
  throw method === 'GET' && INVALID_TOKEN_STATUS_CODES.includes(response.status)
    ? new RefusalError('invalid_receipt', message)
    : new HttpsError('unavailable', message);
}

async function verifyPack(
  config: GooglePlayConfig,
  { productId, token }: Receipt,
  packPointCount: number,
): Promise<VerifiedPurchase> {
  const path = `products/${productId}/tokens/${token}`;
  const response = await sendRequest(config, 'GET', path);
  const purchase = productPurchaseSchema.parse(await response.json());
  const stateMessage = `purchaseState is ${purchase.purchaseState}.`;
  if (purchase.purchaseState === PURCHASE_STATE.pending) {
    throw new RefusalError('purchase_pending', stateMessage);
  }
  assertReceipt(purchase.purchaseState === PURCHASE_STATE.purchased, stateMessage);
  assertReceipt(
    (purchase.productId ?? productId) === productId,
    `Unexpected productId ${purchase.productId}.`,
  );
  return {
    purchaseId: token,
    accountToken: purchase.obfuscatedExternalAccountId,
    grant: { kind: 'pack', pointCount: packPointCount * purchase.quantity },
    finishPurchase: async () => {
      if (purchase.consumptionState !== CONSUMED_STATE) {
        await sendRequest(config, 'POST', `${path}:consume`);
      }
    },
  };
}

async function verifyMembership(
  config: GooglePlayConfig,
  { productId, token }: Receipt,
): Promise<VerifiedPurchase> {
  const response = await sendRequest(config, 'GET', `subscriptionsv2/tokens/${token}`);
  const purchase = subscriptionPurchaseSchema.parse(await response.json());
  const stateMessage = `subscriptionState is ${purchase.subscriptionState}.`;
  if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    throw new RefusalError('purchase_pending', stateMessage);
  }
  assertReceipt(ENTITLED_SUBSCRIPTION_STATES.includes(purchase.subscriptionState), stateMessage);
  const expiryTime = purchase.lineItems.find(item => item.productId === productId)?.expiryTime;
  assertReceipt(expiryTime, `No line item has productId ${productId} and an expiryTime.`);
  const expiresAtMs = Date.parse(expiryTime);
  assertReceipt(expiresAtMs > Date.now(), `expiryTime ${expiryTime} is in the past.`);
  return {
    purchaseId: token,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    grant: { kind: 'membership', expiresAtMs },
    finishPurchase: async () => {
      if (purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
        await sendRequest(config, 'POST', `subscriptions/${productId}/tokens/${token}:acknowledge`);
      }
    },
  };
}

/** Returns a verifier of purchase tokens that calls the Android Publisher v3 REST API. */
export function createGooglePlayVerifier(config: GooglePlayConfig): ReceiptVerifier {
  return async receipt => {
    assertReceipt(TOKEN_PATTERN.test(receipt.token), `token must match ${TOKEN_PATTERN}.`);
    const product = PRODUCTS[receipt.productId];
    return product.kind === 'pack'
      ? verifyPack(config, receipt, product.pointCount)
      : verifyMembership(config, receipt);
  };
}
