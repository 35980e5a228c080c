import { FirebaseError } from 'firebase/app';
import type { RefusalReason } from '../../features/account';

/** After one of these the request may or may not have been applied, and can be sent again. */
const TRANSIENT_REASONS = [
  'offline',
  'timeout',
  'unavailable',
  'unauthenticated',
  'unknown',
] as const;

type SignInReason =
  | 'invalid_credentials'
  | 'invalid_email'
  | 'email_in_use'
  | 'weak_password'
  | 'too_many_attempts'
  | 'account_disabled';

/** rejected: the security rules or a callable's validation refused the request. */
export type FailureReason =
  (typeof TRANSIENT_REASONS)[number] | 'rejected' | SignInReason | RefusalReason;

const REASONS_BY_CODE: Record<string, FailureReason> = {
  // Production and the Auth emulator report a wrong e-mail or password with different codes.
  'auth/invalid-credential': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/invalid-email': 'invalid_email',
  'auth/email-already-in-use': 'email_in_use',
  'auth/account-exists-with-different-credential': 'email_in_use',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-disabled': 'account_disabled',
  'auth/user-token-expired': 'unauthenticated',
  'auth/network-request-failed': 'unavailable',
  // A callable reports a network failure as internal, and Firestore reports one as unknown.
  'functions/internal': 'unavailable',
  'functions/unavailable': 'unavailable',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'functions/invalid-argument': 'rejected',
  unknown: 'unavailable',
  unavailable: 'unavailable',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'rejected',
  'invalid-argument': 'rejected',
};

export class BackendError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, cause?: unknown) {
    super(`Backend request failed with reason ${reason}`, { cause });
    this.name = 'BackendError';
    this.reason = reason;
  }

  get isTransient(): boolean {
    return TRANSIENT_REASONS.some(reason => reason === this.reason);
  }
}

function getFailureReason(
  error: FirebaseError & { details?: { reason?: RefusalReason } },
): FailureReason {
  const reason =
    error.code === 'functions/failed-precondition'
      ? error.details?.reason
      : REASONS_BY_CODE[error.code];
  return reason ?? 'unknown';
}

export function toBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) {
    return error;
  }
  const reason = error instanceof FirebaseError ? getFailureReason(error) : 'unknown';
  return new BackendError(reason, error);
}
