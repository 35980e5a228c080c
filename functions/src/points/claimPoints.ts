import { z } from 'zod';

import type { CallableResponse } from '../../../src/features/account';
import {
  AWARD_POINTS,
  DAILY_AD_LIMIT,
  getClaimEntryId,
  isClaimDateAccepted,
} from '../../../src/features/points';
import type { PointClaim } from '../../../src/features/points';
import { defineCallable } from '../callable';
import { getUserCollection } from '../documents';
import { applyPointEntry, hasPointEntry, runAccountTransaction } from '../ledger';
import type { Account } from '../ledger';
import { RefusalError } from '../RefusalError';
import { claimProfileAward } from './claimProfileAward';

type DailyClaim = Extract<PointClaim, { localDate: string }>;
type ClaimResponse = CallableResponse<'claimPoints'>;

const requestSchema = z.discriminatedUnion('reason', [
  z.object({ reason: z.literal('checkin'), localDate: z.iso.date() }),
  z.object({ reason: z.literal('profile') }),
  z.object({
    reason: z.literal('ad'),
    localDate: z.iso.date(),
    requestId: z.string().regex(/^[\w-]{1,64}$/),
  }),
]);

/**
 * Counts outside the transaction, to take no range lock. The count cannot become stale, because every
 * award also writes the user document, which the transaction has already read.
 */
async function assertBelowAdLimit(account: Account, localDate: string): Promise<void> {
  const snapshot = await getUserCollection(account.uid, 'pointEntries')
    .where('localDate', '==', localDate)
    .where('reason', '==', 'ad')
    .count()
    .get();
  const adCount = snapshot.data().count;
  if (adCount >= DAILY_AD_LIMIT) {
    throw new RefusalError('daily_limit', `localDate ${localDate} has ${adCount} ad entries.`);
  }
}

async function claimDailyAward(account: Account, claim: DailyClaim): Promise<ClaimResponse> {
  const { reason, localDate } = claim;
  const id = getClaimEntryId(claim);
  if (await hasPointEntry(account, id)) {
    if (reason === 'checkin') {
      throw new RefusalError('already_claimed', `Ledger entry ${id} exists.`);
    }
    // A repeated requestId is a retry after a lost response.
    return { pointBalance: account.user.pointBalance };
  }
  if (!isClaimDateAccepted(localDate, account.user.createdAt.toMillis(), Date.now())) {
    throw new RefusalError(
      'date_out_of_range',
      `localDate ${localDate} is outside the claim window.`,
    );
  }
  if (reason === 'ad') {
    await assertBelowAdLimit(account, localDate);
  }
  applyPointEntry(account, { id, delta: AWARD_POINTS[reason], reason, localDate });
  return { pointBalance: account.user.pointBalance };
}

function handleRequest(uid: string, claim: PointClaim): Promise<ClaimResponse> {
  return runAccountTransaction(uid, account =>
    claim.reason === 'profile' ? claimProfileAward(account) : claimDailyAward(account, claim),
  );
}

export const claimPoints = defineCallable(requestSchema, handleRequest);
