import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Screen } from '../../components/organisms/Screen';
import { useRecord } from '../../hooks/useRecords';
import { NameEntry } from './components/NameEntry';
import { NameReport } from './components/NameReport';

type Props = StaticScreenProps<{ readingId?: string } | undefined>;

/** Shows the saved name with readingId or, without one, asks for a name. */
export function NameAnalysisScreen({ route }: Props): ReactElement {
  const { t } = useTranslation(['names', 'common']);
  const navigation = useNavigation();
  const readingId = route.params?.readingId;
  const reading = useRecord('readings', readingId);
  if (readingId === undefined) {
    return <NameEntry />;
  }
  if (reading) {
    return <NameReport reading={reading} />;
  }
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon={Signature}
        message={t('history.missing')}
        action={{ label: t('common:actions.close'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
