import { createHash } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { CallableResponse } from '../../../src/features/account';
import type { Receipt } from '../../../src/features/points';
import { getMembershipUntilMs, getPurchaseCollection } from '../documents';
import { applyPointEntry, updateUser } from '../ledger';
import type { Account } from '../ledger';
import { RefusalError } from '../RefusalError';
import type { VerifiedPurchase } from './receiptVerifier';

/** Account deletion removes uid from a purchase record, which lets a new account restore a membership. */
function isPurchaseOwner(
  account: Account,
  purchase: VerifiedPurchase,
  record: DocumentSnapshot,
): boolean {
  const linkedUid: string | undefined = record.get('uid');
  const hasAccountToken =
    purchase.accountToken !== undefined && purchase.accountToken === account.user.accountToken;
  const isUnlinkedMembership = purchase.grant.kind === 'membership' && record.exists && !linkedUid;
  return hasAccountToken || linkedUid === account.uid || isUnlinkedMembership;
}

/** Records the purchase and applies its grant. A replay adds no points and no membership time. */
export async function grantPurchase(
  account: Account,
  receipt: Receipt,
  purchase: VerifiedPurchase,
): Promise<CallableResponse<'verifyPurchase'>> {
  const hash = createHash('sha256').update(purchase.purchaseId).digest('hex');
  const recordRef = getPurchaseCollection().doc(`${receipt.store}_${hash}`);
  const record = await account.transaction.get(recordRef);
  if (!isPurchaseOwner(account, purchase, record)) {
    throw new RefusalError(
      'receipt_account_mismatch',
      `Purchase ${record.id} belongs to another account.`,
    );
  }

  const { grant } = purchase;
  let membershipUntil = getMembershipUntilMs(account.user);
  if (grant.kind === 'membership') {
    membershipUntil = Math.max(membershipUntil ?? 0, grant.expiresAtMs);
    updateUser(account, { membershipUntil: Timestamp.fromMillis(membershipUntil) });
  } else if (!record.exists) {
    applyPointEntry(account, {
      id: `purchase_${record.id}`,
      delta: grant.pointCount,
      reason: 'purchase',
    });
  }
  account.transaction.set(recordRef, { uid: account.uid, productId: receipt.productId });
  return { pointBalance: account.user.pointBalance, membershipUntil };
}
