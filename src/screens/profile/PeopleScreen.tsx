import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Notice } from '../../components/molecules/Notice';
import { SearchField } from '../../components/molecules/SearchField';
import { ListScreen } from '../../components/organisms/ListScreen';
import { countSavedPeople, MAX_SAVED_PEOPLE, searchPeople } from '../../features/profile';
import { useSortedProfiles } from '../../hooks/useSortedProfiles';
import { PersonRow } from './components/PersonRow';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const profiles = useSortedProfiles();
  const [query, setQuery] = useState('');
  const matchingProfiles = useMemo(() => searchPeople(profiles, query), [profiles, query]);
  const savedCount = countSavedPeople(profiles);
  const isSearchable = savedCount > 0 || query !== '';

  return (
    <ListScreen
      eyebrow={t('people.eyebrow')}
      title={t('people.title')}
      data={matchingProfiles}
      keyExtractor={profile => profile.id}
      renderItem={({ item }) => <PersonRow profile={item} />}
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          message={t('people.noMatch')}
          action={{ label: t('common:actions.clear'), onPress: () => setQuery('') }}
        />
      }
      ListFooterComponent={
        isSearchable ? null : <EmptyState icon={Users} message={t('people.empty')} />
      }
      footer={
        savedCount < MAX_SAVED_PEOPLE ? (
          <Button
            icon={UserPlus}
            label={t('people.add')}
            onPress={() => navigation.navigate('ProfileEdit')}
          />
        ) : (
          <Notice message={t('people.full')} />
        )
      }
    >
      {isSearchable && (
        <>
          <SearchField label={t('people.search')} value={query} onChangeText={setQuery} />
          <AppText variant="caption" color="onSurfaceVariant">
            {t('people.usage', { savedCount, limit: MAX_SAVED_PEOPLE })}
          </AppText>
        </>
      )}
    </ListScreen>
  );
}
