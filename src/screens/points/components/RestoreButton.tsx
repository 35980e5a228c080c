import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { ResultNotice } from '../../../components/molecules/ResultNotice';
import { useOnlineAction } from '../../../hooks/useOnlineAction';
import type { Billing } from '../../../services/billing';
import { BillingErrorNotice } from './BillingErrorNotice';

type Props = { billing: Billing };

export function RestoreButton({ billing }: Props): ReactElement {
  const { t } = useTranslation('points');
  const {
    runAction,
    isPending,
    result: restoredCount,
    error,
  } = useOnlineAction(() => billing.restore());
  return (
    <>
      <Button
        variant="text"
        size="medium"
        label={t('restore.action')}
        isLoading={isPending}
        onPress={runAction}
      />
      {restoredCount !== undefined && (
        <ResultNotice
          message={restoredCount > 0 ? t('restore.done') : t('restore.none')}
          isSuccess={restoredCount > 0}
        />
      )}
      {error && <BillingErrorNotice reason={error.reason} />}
    </>
  );
}
