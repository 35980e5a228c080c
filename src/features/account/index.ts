export { REQUEST_LIFETIME_MS } from './callables';
export type { CallableName, CallableRequest, CallableResponse } from './callables';
export type { RefusalReason } from './refusals';
export { isMembershipActive, isRenewalCheckDue } from './user';
export type { User } from './user';
