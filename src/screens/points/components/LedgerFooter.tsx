import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Ledger } from '../useLedger';
import { QueryPlaceholder } from './QueryPlaceholder';

type Props = { ledger: Ledger };

export function LedgerFooter({ ledger }: Props): ReactElement | null {
  const { t } = useTranslation('points');
  const isOnline = useIsOnline();
  const { entries, error, isLoading, retryLoad } = ledger;
  if (!isOnline || error || isLoading) {
    return (
      <QueryPlaceholder error={error} offlineMessage={t('ledger.offline')} onRetry={retryLoad} />
    );
  }
  return entries.length === 0 ? <EmptyState icon={Coins} message={t('ledger.empty')} /> : null;
}
