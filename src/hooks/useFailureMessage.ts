import { useTranslation } from 'react-i18next';
import type { FailureReason } from '../services/firebase/errors';

/** The reasons that have their own message in account:errors. Any other reads as unknown. */
const DESCRIBED_REASONS = [
  'offline',
  'timeout',
  'unavailable',
  'unauthenticated',
  'invalid_credentials',
  'invalid_email',
  'email_in_use',
  'weak_password',
  'too_many_attempts',
  'account_disabled',
  'insufficient_points',
] as const;

/** Returns the sentence that explains reason to the user, or null when reason is null. */
export function useFailureMessage(reason: FailureReason | null): string | null {
  const { t } = useTranslation('account');
  if (reason === 'request_expired') {
    return t('errors.timeout');
  }
  const messageKey = DESCRIBED_REASONS.find(described => described === reason) ?? 'unknown';
  return reason && t(`errors.${messageKey}`);
}
