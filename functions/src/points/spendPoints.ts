import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { isMembershipActive } from '../../../src/features/account';
import type { CallableResponse } from '../../../src/features/account';
import {
  getReportAccess,
  parseReportKey,
  REPORT_PRICE_POINTS,
  selectReportBirth,
} from '../../../src/features/points';
import type { ReportUnlockData } from '../../../src/features/records';
import { defineCallable, expiresAtSchema } from '../callable';
import { getMembershipUntilMs, getUserCollection } from '../documents';
import { applyPointEntry, assertNotExpired, runAccountTransaction } from '../ledger';
import type { Account } from '../ledger';
import { readProfile } from './readProfile';

/** revision counts the unlock's writes, which gives each repeated charge its own ledger entry ID. */
type StoredUnlock = Pick<ReportUnlockData, 'birth' | 'refreshCount'> & { revision: number };

const requestSchema = z
  .object({ reportKey: z.string(), expiresAt: expiresAtSchema })
  .transform((request, context) => {
    const subject = parseReportKey(request.reportKey);
    if (!subject) {
      context.addIssue('reportKey must be natal_{profileId} or annual_{profileId}_{year}.');
      return z.NEVER;
    }
    return { ...request, profileId: subject.profileId };
  });

type UnlockRequest = z.output<typeof requestSchema>;

async function unlockReport(account: Account, request: UnlockRequest): Promise<void> {
  const { reportKey, profileId, expiresAt } = request;
  const unlockRef = getUserCollection(account.uid, 'reportUnlocks').doc(reportKey);
  const unlock = (await account.transaction.get(unlockRef)).data() as StoredUnlock | undefined;
  const birth = selectReportBirth(await readProfile(account, profileId));
  const isMember = isMembershipActive(getMembershipUntilMs(account.user), Date.now());
  const access = getReportAccess({ unlock, profile: birth, isMember });
  if (access === 'unlocked') {
    return;
  }
  assertNotExpired(expiresAt);

  const revision = (unlock?.revision ?? 0) + 1;
  if (access === 'paid') {
    const id = `report_${revision}_${reportKey}`;
    applyPointEntry(account, { id, delta: -REPORT_PRICE_POINTS, reason: 'report' });
  }
  account.transaction.set(unlockRef, {
    reportKey,
    birth,
    revision,
    refreshCount: unlock && access === 'free_refresh' ? unlock.refreshCount + 1 : 0,
    unlockedAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

function handleRequest(
  uid: string,
  request: UnlockRequest,
): Promise<CallableResponse<'spendPoints'>> {
  return runAccountTransaction(uid, async account => {
    await unlockReport(account, request);
    return { pointBalance: account.user.pointBalance };
  });
}

export const spendPoints = defineCallable(requestSchema, handleRequest);
