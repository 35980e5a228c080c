import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from '../../components/molecules/Disclaimer';
import { EmptyState } from '../../components/molecules/EmptyState';
import { SectionTitle } from '../../components/molecules/SectionTitle';
import { ListScreen } from '../../components/organisms/ListScreen';
import { PHOTO_READING_KINDS } from '../../features/readings';
import { useRecords } from '../../hooks/useRecords';
import { HistoryRow } from './components/HistoryRow';
import { ReadingEntry } from './components/ReadingEntry';

export function ReadingsScreen(): ReactElement {
  const { t } = useTranslation('photo');
  const navigation = useNavigation();
  const readings = useRecords('readings');
  const history = useMemo(
    () => [...readings].sort((a, b) => b.createdAt - a.createdAt),
    [readings],
  );

  return (
    <ListScreen
      eyebrow={t('readings.eyebrow')}
      title={t('readings.title')}
      data={history}
      renderItem={({ item }) => <HistoryRow reading={item} />}
      ListEmptyComponent={<EmptyState icon={ScrollText} message={t('history.empty')} />}
      ListFooterComponent={Disclaimer}
    >
      {PHOTO_READING_KINDS.map(kind => (
        <ReadingEntry
          key={kind}
          kind={kind}
          onPress={() => navigation.navigate('PhotoCapture', { kind })}
        />
      ))}
      <ReadingEntry kind="name" onPress={() => navigation.navigate('NameAnalysis', {})} />
      <SectionTitle title={t('history.title')} />
    </ListScreen>
  );
}
