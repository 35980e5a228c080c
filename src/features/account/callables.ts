import type { PointClaim, Receipt, ReferralStatus } from '../points';
import type { SubmitReadingRequest, SubmitReadingResponse } from '../readings';
import type { User } from './user';

/** expiresAt is this far ahead of server time, so that no debit commits after the 20 s timeout. */
export const REQUEST_LIFETIME_MS = 18_000;

type EmptyObject = Record<string, never>;

/** The request and response of each callable function. Instants are epoch ms. */
type Callables = {
  initializeAccount: {
    request: { language: string; ageConfirmed: true };
    response: { user: User; serverTime: number };
  };
  claimPoints: {
    request: PointClaim;
    response: { pointBalance: number; referralStatus?: ReferralStatus };
  };
  spendPoints: {
    request: { reportKey: string; expiresAt: number };
    response: { pointBalance: number };
  };
  submitReading: { request: SubmitReadingRequest; response: SubmitReadingResponse };
  verifyPurchase: {
    request: { receipt: Receipt };
    response: { pointBalance: number; membershipUntil: number | null };
  };
  deleteAccount: { request: EmptyObject; response: EmptyObject };
};

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> = Callables[Name]['response'];
