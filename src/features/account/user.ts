import type { ReferralStatus } from '../points';
import type { Preferences } from '../records';

const RENEWAL_CHECK_MARGIN_MS = 24 * 3_600_000;

/** users/{uid}. Instant is epoch ms in the app and in responses, and a Timestamp in Firestore. */
export type User<Instant = number> = Partial<Preferences> & {
  language: string;
  email: string;
  ageConfirmed: boolean;
  referralCode: string;
  /** The inviter's referral code. */
  referredBy: string | null;
  /** The result for the referral code in the latest profile claim. */
  referralStatus: ReferralStatus;
  hasProfileAward: boolean;
  /** A random UUID that the app passes to the store, which binds a receipt to this account. */
  accountToken: string;
  membershipUntil: Instant | null;
  pointBalance: number;
  createdAt: Instant;
};

export function isMembershipActive(membershipUntilMs: number | null, nowMs: number): boolean {
  return membershipUntilMs !== null && membershipUntilMs > nowMs;
}

/** Returns whether the membership has expired or expires within a day, so it may have renewed. */
export function isRenewalCheckDue(membershipUntilMs: number | null, nowMs: number): boolean {
  return membershipUntilMs !== null && membershipUntilMs - nowMs < RENEWAL_CHECK_MARGIN_MS;
}
