import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../features/records';
import { Notice } from '../../molecules/Notice';

type Props = { profile: Profile };

export function UnknownTimeNotice({ profile }: Props): ReactElement | null {
  const { t } = useTranslation('chart');
  const navigation = useNavigation();
  if (!profile.timeUnknown) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon={Clock}
      message={t('approximate')}
      action={{
        label: t('addTime'),
        onPress: () => navigation.navigate('ProfileEdit', { profileId: profile.id }),
      }}
    />
  );
}
