import Coins from 'lucide-react-native/icons/coins';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Row } from '../../components/atoms/Stack';
import { Notice } from '../../components/molecules/Notice';
import { Screen } from '../../components/organisms/Screen';
import { useConfirm } from '../../hooks/useConfirm';
import { useDataController } from '../../hooks/useDataStores';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { ExportRow } from './components/ExportRow';

const REMOVED_DATA = [
  { key: 'profiles', icon: Users },
  { key: 'history', icon: NotebookText },
  { key: 'points', icon: Coins },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const controller = useDataController();
  const requestConfirmation = useConfirm();
  const deletion = useOnlineAction(() => controller.deleteAccount());

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteAccount.confirmTitle'),
      message: t('deleteAccount.confirmMessage'),
      confirmLabel: t('common:actions.delete'),
      variant: 'danger',
    });
    if (isConfirmed) {
      await deletion.runAction();
    }
  }

  const footer = (
    <>
      {deletion.errorMessage !== null && <Notice tone="error" message={deletion.errorMessage} />}
      <Button
        variant="danger"
        label={t('deleteAccount.action')}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
  return (
    <Screen eyebrow={t('me.eyebrow')} title={t('deleteAccount.title')} footer={footer}>
      <Notice message={t('deleteAccount.subscription')} />
      <Card>
        <AppText variant="bodyStrong">{t('deleteAccount.intro')}</AppText>
        {REMOVED_DATA.map(({ key, icon }) => (
          <Row key={key}>
            <IconBadge icon={icon} />
            <AppText variant="bodySmall">{t(`deleteAccount.${key}`)}</AppText>
          </Row>
        ))}
      </Card>
      <ExportRow />
    </Screen>
  );
}
