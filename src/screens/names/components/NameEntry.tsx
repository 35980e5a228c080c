import { useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/atoms/Chip';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { SectionTitle } from '../../../components/molecules/SectionTitle';
import { ListScreen } from '../../../components/organisms/ListScreen';
import { usePushRoute } from '../../../hooks/usePushRoute';
import { useNameReadings } from '../hooks/useNameReadings';
import { NameForm } from './NameForm';
import { NameRow } from './NameRow';

/** The form for a new name, above the history. */
export function NameEntry(): ReactElement {
  const { t } = useTranslation('names');
  const navigation = useNavigation();
  const pushRoute = usePushRoute();
  const { readings, saveName } = useNameReadings();

  function openReading(readingId: string): void {
    // navigate() would replace the parameters of this route, and Back would skip the form.
    pushRoute('NameAnalysis', { readingId });
  }

  return (
    <ListScreen
      eyebrow={t('eyebrow')}
      title={t('title')}
      actions={
        <Chip
          icon={Columns3}
          label={t('compare.action')}
          onPress={() => navigation.navigate('NameComparison')}
        />
      }
      data={readings}
      renderItem={({ item }) => <NameRow reading={item} onPress={() => openReading(item.id)} />}
      ListEmptyComponent={<EmptyState icon={Signature} message={t('history.empty')} />}
    >
      <NameForm submitLabel={t('form.submit')} onSubmit={name => openReading(saveName(name))} />
      {readings.length > 0 && <SectionTitle title={t('history.title')} />}
    </ListScreen>
  );
}
