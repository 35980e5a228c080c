import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/molecules/ListRow';
import { DeleteReadingButton } from '../../../components/organisms/DeleteReadingButton';
import { parseReadingText } from '../../../features/readings';
import type { Reading } from '../../../features/records';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { getLocalDate } from '../../../services/device';
import { useReadingStatus } from '../hooks/useReadingStatus';

type Props = { reading: Reading };

const ICONS = { palm: Hand, face: ScanFace, name: Signature };

export function HistoryRow({ reading }: Props): ReactElement {
  const { t } = useTranslation(['photo', 'account']);
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const status = useReadingStatus(reading);
  const { id, kind, input, text, createdAt, syncState } = reading;
  const date = formatDate(getLocalDate(clock, createdAt), 'medium');

  function getTitle(): string {
    if (kind === 'name') {
      return input;
    }
    const shapeTitle = status === 'done' && text ? parseReadingText(text)[0].title : undefined;
    return shapeTitle ?? t(`${kind}.title`);
  }

  function getSubtitle(): string {
    if (syncState === 'refused') {
      return t('account:sync.notSynced');
    }
    return status === 'done' ? date : t(`history.${status}`, { date });
  }

  function openReading(): void {
    navigation.navigate(kind === 'name' ? 'NameAnalysis' : 'PhotoReading', { readingId: id });
  }

  const title = getTitle();
  return (
    <ListRow
      icon={ICONS[kind]}
      title={title}
      subtitle={getSubtitle()}
      isUserText={kind === 'name'}
      onPress={status === 'done' ? openReading : undefined}
      actions={<DeleteReadingButton reading={reading} title={title} />}
    />
  );
}
