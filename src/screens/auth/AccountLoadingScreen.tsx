import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Seal } from '../../components/atoms/Seal';
import { Stack } from '../../components/atoms/Stack';
import { EmptyState } from '../../components/molecules/EmptyState';
import { SCREEN_SCROLL_PROPS, ScreenFrame } from '../../components/organisms/ScreenFrame';
import { SignOutButton } from '../../components/organisms/SignOutButton';
import { useActiveAccount, useSyncStatus } from '../../hooks/useDataStores';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useTheme } from '../../theme';

/** Shown from sign-in until this device has pulled the account for the first time. */
export function AccountLoadingScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { colors } = useTheme();
  const syncEngine = useActiveAccount()?.syncEngine;
  const failureReason = useSyncStatus(status => (status.isSyncing ? null : status.failureReason));
  const failureMessage = useFailureMessage(failureReason);

  return (
    <ScreenFrame footer={failureMessage !== null && <SignOutButton />}>
      <ScrollView {...SCREEN_SCROLL_PROPS}>
        <Stack isFlexible align="center" justify="center" gap="lg">
          {failureMessage === null ? (
            <>
              <Seal size={72} />
              <ActivityIndicator color={colors.primary} />
              <AppText color="onSurfaceVariant">{t('loading.message')}</AppText>
            </>
          ) : (
            <EmptyState
              icon={CloudOff}
              title={t('loading.failedTitle')}
              message={failureMessage}
              action={{ label: t('common:actions.retry'), onPress: () => syncEngine?.syncNow() }}
            />
          )}
        </Stack>
      </ScrollView>
    </ScreenFrame>
  );
}
