import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/molecules/EmptyState';
import { Screen } from '../../components/organisms/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { getLocalDate } from '../../services/device';
import { ReadingArticle } from './components/ReadingArticle';

type Props = StaticScreenProps<{ readingId: string }>;

/** A palm or face reading from the history, which has its text but no photo. */
export function PhotoReadingScreen({ route }: Props): ReactElement {
  const { t } = useTranslation(['photo', 'common']);
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const reading = useRecord('readings', route.params.readingId);

  if (!reading?.text || reading.kind === 'name') {
    return (
      <Screen title={t('readings.title')}>
        <EmptyState
          icon={ScrollText}
          message={t('result.missing')}
          action={{ label: t('common:actions.close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      eyebrow={formatDate(getLocalDate(clock, reading.createdAt))}
      title={t(`${reading.kind}.title`)}
    >
      <ReadingArticle kind={reading.kind} text={reading.text} />
    </Screen>
  );
}
