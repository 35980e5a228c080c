import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';
import { useDataController, useOutboxState } from '../../hooks/useDataStores';
import { Button } from '../atoms/Button';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const controller = useDataController();
  const requestConfirmation = useConfirm();
  const hasUnsyncedChanges = useOutboxState(({ entries }) => entries.length > 0);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: t(hasUnsyncedChanges ? 'signOut.unsyncedMessage' : 'signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) {
      await controller.signOut();
    }
  }

  return (
    <Button
      variant="secondary"
      icon={LogOut}
      label={t('signOut.action')}
      onPress={confirmSignOut}
    />
  );
}
