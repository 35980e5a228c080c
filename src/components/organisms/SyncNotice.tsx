import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  useAccountState,
  useActiveAccount,
  useDataController,
  useOutboxState,
  useSyncStatus,
} from '../../hooks/useDataStores';
import { Notice } from '../molecules/Notice';

/** Shows the most serious storage or sync problem, and nothing when there is none. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const { persistence } = useDataController();
  const account = useActiveAccount();
  const { hasWriteError, hasReadError } = useStore(persistence.status);
  const hasQueuedEntry = useOutboxState(({ entries }) => entries.length > 0);
  const hasRefusedEntry = useOutboxState(({ entries }) => entries.some(entry => entry.isRefused));
  const claimRefusal = useAccountState(state => state.claimRefusal);
  const hasSyncFailed = useSyncStatus(({ failureReason }) => failureReason !== null);
  const retryLabel = t('common:actions.retry');
  const closeLabel = t('common:actions.close');

  if (hasWriteError) {
    const action = { label: retryLabel, onPress: () => persistence.storage.flush() };
    return <Notice tone="error" message={t('sync.writeError')} action={action} />;
  }
  if (hasReadError) {
    const action = {
      label: closeLabel,
      onPress: () => persistence.status.setState({ hasReadError: false }),
    };
    return <Notice message={t('sync.readError')} action={action} />;
  }
  if (claimRefusal) {
    const action = { label: closeLabel, onPress: () => account?.local.dismissClaimRefusal() };
    return <Notice message={t(`sync.${claimRefusal}`)} action={action} />;
  }
  if (hasRefusedEntry) {
    const action = { label: retryLabel, onPress: () => account?.syncEngine.retryRefusedEntries() };
    return <Notice tone="error" message={t('sync.refused')} action={action} />;
  }
  if (hasQueuedEntry && hasSyncFailed) {
    return <Notice tone="neutral" icon={CloudOff} message={t('sync.pending')} />;
  }
  return null;
}
