import type { Receipt, StoreName } from '../../../src/features/points';
import { RefusalError } from '../RefusalError';

export type VerifiedPurchase = {
  /** Identifies one pack purchase, or one membership across its renewals. */
  purchaseId: string;
  accountToken: string | undefined;
  /** Consumes or acknowledges the purchase at the store, after the grant. Idempotent. */
  finishPurchase?: () => Promise<void>;
  grant: { kind: 'pack'; pointCount: number } | { kind: 'membership'; expiresAtMs: number };
};

/** Confirms with the store that receipt is a paid purchase of its productId, or throws RefusalError. */
export type ReceiptVerifier = (receipt: Receipt) => Promise<VerifiedPurchase>;

/** A store without a verifier is not configured, and its receipts are refused. */
export type ReceiptVerifiers = Partial<Record<StoreName, ReceiptVerifier>>;

export function assertReceipt(condition: unknown, failureMessage: string): asserts condition {
  if (!condition) {
    throw new RefusalError('invalid_receipt', failureMessage);
  }
}
