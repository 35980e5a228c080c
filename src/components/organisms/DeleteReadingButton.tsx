import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reading } from '../../features/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useServices } from '../../hooks/useServices';
import { getLocalDate } from '../../services/device';
import { DeleteButton } from '../molecules/DeleteButton';

type Props = {
  reading: Reading;
  /** Identifies the reading to screen readers. */
  title: string;
};

export function DeleteReadingButton({ reading, title }: Props): ReactElement {
  const { t } = useTranslation('photo');
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const { deleteRecord } = useRecordActions('readings');
  const date = formatDate(getLocalDate(clock, reading.createdAt), 'medium');
  return (
    <DeleteButton
      label={t('history.deleteLabel', { title, date })}
      confirmation={{ title: t('history.deleteTitle'), message: t('history.deleteMessage') }}
      onDelete={() => deleteRecord(reading.id)}
    />
  );
}
