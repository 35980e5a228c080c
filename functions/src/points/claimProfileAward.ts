import type { CallableResponse } from '../../../src/features/account';
import {
  AWARD_POINTS,
  getClaimEntryId,
  isReferralCodeWellFormed,
  normalizeReferralCode,
} from '../../../src/features/points';
import type { ReferralStatus } from '../../../src/features/points';
import { SELF_PROFILE_ID } from '../../../src/features/records';
import { getReferralCodeCollection } from '../documents';
import { applyPointEntry, hasPointEntry, readAccount, updateUser } from '../ledger';
import type { Account } from '../ledger';
import { RefusalError } from '../RefusalError';
import { readProfile } from './readProfile';

/** inviter is set only when this claim binds the referral. */
type Referral = { status: ReferralStatus; inviter?: Account };

async function findInviter({ transaction }: Account, code: string): Promise<Account | null> {
  if (!isReferralCodeWellFormed(code)) {
    return null;
  }
  const codeSnapshot = await transaction.get(getReferralCodeCollection().doc(code));
  return codeSnapshot.exists
    ? (await readAccount(transaction, codeSnapshot.get('uid'))).account
    : null;
}

async function resolveReferral(account: Account, code: string): Promise<Referral> {
  const { referredBy, referralCode: ownCode } = account.user;
  if (referredBy) {
    return { status: 'applied' };
  }
  if (code === '') {
    return { status: 'none' };
  }
  if (code === ownCode) {
    return { status: 'own_code' };
  }
  const inviter = await findInviter(account, code);
  if (!inviter) {
    return { status: 'unknown_code' };
  }
  return inviter.user.referredBy === ownCode
    ? { status: 'mutual_invite' }
    : { status: 'applied', inviter };
}

/** Each entry ID holds the other side's referral code, so neither account stores the other's uid. */
function bindReferral(invitee: Account, inviter: Account): void {
  const award = { delta: AWARD_POINTS.invite, reason: 'invite' } as const;
  applyPointEntry(invitee, { ...award, id: `invite_from_${inviter.user.referralCode}` });
  applyPointEntry(inviter, { ...award, id: `invite_to_${invitee.user.referralCode}` });
  updateUser(invitee, { referredBy: inviter.user.referralCode });
}

/** Awards the profile points once. Can be repeated with a corrected code until a referral is bound. */
export async function claimProfileAward(
  account: Account,
): Promise<CallableResponse<'claimPoints'>> {
  const entryId = getClaimEntryId({ reason: 'profile' });
  const profile = await readProfile(account, SELF_PROFILE_ID);
  const code = normalizeReferralCode(profile.referralCode ?? '');
  const isAwarded = await hasPointEntry(account, entryId);
  const hasUnboundCode = code !== '' && !account.user.referredBy;
  if (isAwarded && !hasUnboundCode) {
    throw new RefusalError('already_claimed', `Ledger entry ${entryId} exists.`);
  }
  const referral = await resolveReferral(account, code);

  if (!isAwarded) {
    applyPointEntry(account, { id: entryId, delta: AWARD_POINTS.profile, reason: 'profile' });
  }
  if (referral.inviter) {
    bindReferral(account, referral.inviter);
  }
  updateUser(account, { hasProfileAward: true, referralStatus: referral.status });
  return { pointBalance: account.user.pointBalance, referralStatus: referral.status };
}
