import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ListScreen } from '../../components/organisms/ListScreen';
import { useRecords } from '../../hooks/useRecords';
import { CastingRow } from './components/CastingRow';

export function CastingHistoryScreen(): ReactElement {
  const { t } = useTranslation('iching');
  const navigation = useNavigation();
  const castings = useRecords('castings');
  const sortedCastings = useMemo(
    () => [...castings].sort((first, second) => second.createdAt - first.createdAt),
    [castings],
  );
  return (
    <ListScreen
      eyebrow={t('title')}
      title={t('history.title')}
      data={sortedCastings}
      keyExtractor={casting => casting.id}
      renderItem={({ item }) => <CastingRow casting={item} />}
      ListEmptyComponent={
        <EmptyState
          icon={Coins}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{ label: t('history.start'), onPress: navigation.goBack }}
        />
      }
    />
  );
}
