import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/molecules/ListRow';
import { Notice } from '../../../components/molecules/Notice';
import { useActiveAccount } from '../../../hooks/useDataStores';
import { useOnlineAction } from '../../../hooks/useOnlineAction';
import { useServices } from '../../../hooks/useServices';
import { getLocalDate } from '../../../services/device';
import { exportAccountData } from '../../../store/exportAccountData';
import { useTheme } from '../../../theme';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { clock, sharing } = useServices();
  const account = useActiveAccount();
  const { runAction, isPending, errorMessage } = useOnlineAction(async () => {
    if (account) {
      const json = await exportAccountData(account, clock.getNow());
      await sharing.shareJsonFile(`jiazi-${getLocalDate(clock)}.json`, json);
    }
  });
  return (
    <>
      <ListRow
        icon={Download}
        title={t('settings.export')}
        subtitle={t('settings.exportDescription')}
        trailing={isPending && <ActivityIndicator color={colors.primary} />}
        onPress={isPending ? undefined : runAction}
      />
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
    </>
  );
}
