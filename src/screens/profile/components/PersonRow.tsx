import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/atoms/IconButton';
import { ListRow } from '../../../components/molecules/ListRow';
import { ZodiacArtwork } from '../../../components/molecules/ZodiacArtwork';
import { SELF_PROFILE_ID, type Profile } from '../../../features/records';
import { useChart } from '../../../hooks/useChart';
import { useFormatters } from '../../../hooks/useFormatters';

type Props = { profile: Profile };

const ARTWORK_SIZE = 40;

export const PersonRow = memo(function PersonRow({ profile }: Props): ReactElement {
  const { t } = useTranslation(['profile', 'account']);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const [yearPillar] = useChart(profile).pillars;
  const details = [
    profile.id === SELF_PROFILE_ID && t('people.you'),
    formatDate(profile.birthDate, 'medium'),
    profile.placeName,
    profile.syncState === 'refused' && t('account:sync.notSynced'),
  ];
  return (
    <ListRow
      title={profile.name}
      isUserText
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<ZodiacArtwork branch={yearPillar.branch} size={ARTWORK_SIZE} />}
      onPress={() => navigation.navigate('Chart', { profileId: profile.id }, { pop: true })}
      actions={
        <IconButton
          icon={Pencil}
          label={t('people.edit', { name: profile.name })}
          onPress={() => navigation.navigate('ProfileEdit', { profileId: profile.id })}
        />
      }
    />
  );
});
