import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/atoms/AppText';
import { IconButton } from '../../components/atoms/IconButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { PersonPicker } from '../../components/organisms/PersonPicker';
import { Screen } from '../../components/organisms/Screen';
import type { Profile } from '../../features/records';
import { useChartProfile } from '../../hooks/useChartProfile';
import { useSortedProfiles } from '../../hooks/useSortedProfiles';
import { CompatibilityResult } from './components/CompatibilityResult';

type Props = StaticScreenProps<{ profileId?: string } | undefined>;

export function CompatibilityScreen({ route }: Props): ReactElement {
  const { t } = useTranslation(['chart', 'profile']);
  const navigation = useNavigation();
  const profiles = useSortedProfiles();
  const [firstId, setFirstId] = useState<string>();
  const [secondId, setSecondId] = useState(route.params?.profileId);

  const first = useChartProfile(firstId);
  const otherProfiles = profiles.filter(profile => profile.id !== first?.id);
  const second: Profile | undefined =
    otherProfiles.find(profile => profile.id === secondId) ?? otherProfiles[0];
  const addPersonAction = {
    label: t('profile:people.add'),
    onPress: () => navigation.navigate('ProfileEdit'),
  };

  return (
    <Screen
      eyebrow={t('compatibility.eyebrow')}
      title={t('compatibility.title')}
      actions={
        <IconButton
          icon={UsersRound}
          label={t('people.open')}
          onPress={() => navigation.navigate('People')}
        />
      }
    >
      {first && second ? (
        <>
          <AppText variant="label" color="onSurfaceVariant">
            {t('compatibility.first')}
          </AppText>
          <PersonPicker
            label={t('compatibility.first')}
            profiles={profiles}
            selectedId={first.id}
            onSelect={setFirstId}
          />
          <AppText variant="label" color="onSurfaceVariant">
            {t('compatibility.second')}
          </AppText>
          <PersonPicker
            label={t('compatibility.second')}
            profiles={otherProfiles}
            selectedId={second.id}
            onSelect={setSecondId}
          />
          <CompatibilityResult first={first} second={second} />
        </>
      ) : (
        <EmptyState
          icon={HeartHandshake}
          message={t('compatibility.empty')}
          action={addPersonAction}
        />
      )}
    </Screen>
  );
}
