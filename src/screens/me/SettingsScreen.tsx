import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclaimerCard } from '../../components/molecules/DisclaimerCard';
import { ListRow } from '../../components/molecules/ListRow';
import { SectionTitle } from '../../components/molecules/SectionTitle';
import { Screen } from '../../components/organisms/Screen';
import { SignOutButton } from '../../components/organisms/SignOutButton';
import { SELF_PROFILE_ID } from '../../features/records';
import { CalculationSettings } from './components/CalculationSettings';
import { DisplaySettings } from './components/DisplaySettings';
import { ExportRow } from './components/ExportRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  return (
    <Screen eyebrow={t('me.eyebrow')} title={t('settings.title')}>
      <DisplaySettings />
      <SectionTitle title={t('settings.calculationTitle')} />
      <CalculationSettings />
      <SectionTitle title={t('settings.accountTitle')} />
      <ListRow
        icon={Pencil}
        title={t('me.editProfile')}
        onPress={() => navigate('ProfileEdit', { profileId: SELF_PROFILE_ID })}
      />
      <ExportRow />
      <ListRow
        icon={Trash}
        title={t('deleteAccount.title')}
        onPress={() => navigate('DeleteAccount')}
      />
      <SignOutButton />
      <SectionTitle title={t('welcome.appName')} />
      <ListRow icon={Info} title={t('settings.credits')} onPress={() => navigate('About')} />
      <DisclaimerCard title={t('settings.disclaimerTitle')} />
    </Screen>
  );
}
