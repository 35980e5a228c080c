import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reading } from '../../features/records';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useServices } from '../../hooks/useServices';
import { getLocalDate } from '../../services/device';
import { IconButton } from '../atoms/IconButton';

type Props = {
  reading: Reading;
  /** Identifies the reading to screen readers. */
  title: string;
};

export function DeleteReadingButton({ reading, title }: Props): ReactElement {
  const { t } = useTranslation(['photo', 'common']);
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const { deleteRecord } = useRecordActions('readings');
  const requestConfirmation = useConfirm();
  const date = formatDate(getLocalDate(clock, reading.createdAt), 'medium');

  async function deleteReading(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      variant: 'danger',
    });
    if (isConfirmed) {
      deleteRecord(reading.id);
    }
  }

  return (
    <IconButton
      icon={Trash}
      label={t('history.deleteLabel', { title, date })}
      onPress={deleteReading}
    />
  );
}
