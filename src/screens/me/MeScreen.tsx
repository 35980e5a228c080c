import { useNavigation } from '@react-navigation/native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Gift from 'lucide-react-native/icons/gift';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/molecules/ListRow';
import { PointBalanceChip } from '../../components/organisms/PointBalanceChip';
import { Screen } from '../../components/organisms/Screen';
import { SyncNotice } from '../../components/organisms/SyncNotice';
import { SELF_PROFILE_ID } from '../../features/records';
import { useSelfProfile } from '../../hooks/useSelfProfile';
import { useServices } from '../../hooks/useServices';
import { ProfileHero } from './components/ProfileHero';

export function MeScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common', 'points']);
  const { navigate } = useNavigation();
  const { billingStore } = useServices();
  const profile = useSelfProfile();
  return (
    <Screen eyebrow={t('me.eyebrow')} title={t('common:tabs.me')} actions={<PointBalanceChip />}>
      <SyncNotice />
      {profile && <ProfileHero profile={profile} />}
      <ListRow
        icon={Users}
        title={t('me.people')}
        subtitle={t('me.peopleDescription')}
        onPress={() => navigate('People')}
      />
      <ListRow
        icon={HeartHandshake}
        title={t('me.compatibility')}
        subtitle={t('me.compatibilityDescription')}
        onPress={() => navigate('Compatibility')}
      />
      <ListRow
        icon={ScrollText}
        title={t('me.reports')}
        subtitle={t('me.reportsDescription')}
        onPress={() => navigate('Reports', { profileId: SELF_PROFILE_ID })}
      />
      <ListRow
        icon={Gift}
        title={t(billingStore ? 'points:titleWithShop' : 'points:title')}
        subtitle={t('points:eyebrow')}
        onPress={() => navigate('Points')}
      />
      <ListRow
        icon={BookOpenText}
        title={t('common:glossary.title')}
        subtitle={t('common:glossary.eyebrow')}
        onPress={() => navigate('Glossary')}
      />
      <ListRow
        icon={Settings}
        title={t('settings.title')}
        subtitle={t('settings.description')}
        onPress={() => navigate('Settings')}
      />
    </Screen>
  );
}
