import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/molecules/Notice';
import { useFailureMessage } from '../../../hooks/useFailureMessage';
import type { FailureReason } from '../../../services/firebase/errors';

type Props = { reason: FailureReason };

const MESSAGE_KEYS: Partial<Record<FailureReason, 'pending' | 'refused' | 'otherAccount'>> = {
  purchase_pending: 'pending',
  invalid_receipt: 'refused',
  store_not_configured: 'refused',
  receipt_account_mismatch: 'otherAccount',
};

export function BillingErrorNotice({ reason }: Props): ReactElement | null {
  const { t } = useTranslation('points');
  const generalMessage = useFailureMessage(reason);
  const messageKey = MESSAGE_KEYS[reason];
  const message = messageKey ? t(`purchase.${messageKey}`) : generalMessage;
  return message === null ? null : <Notice tone="error" message={message} />;
}
