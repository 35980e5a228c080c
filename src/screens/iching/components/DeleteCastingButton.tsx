import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../../components/molecules/DeleteButton';
import type { Casting } from '../../../features/records';
import { useHexagramTexts } from '../../../hooks/useHexagramTexts';
import { useRecordActions } from '../../../hooks/useRecordActions';

type Props = { casting: Casting; onDeleted?: () => void };

export function DeleteCastingButton({ casting, onDeleted }: Props): ReactElement {
  const { t } = useTranslation('iching');
  const { deleteRecord } = useRecordActions('castings');
  const name = useHexagramTexts().getName(casting.primary);

  function deleteCasting(): void {
    deleteRecord(casting.id);
    onDeleted?.();
  }

  return (
    <DeleteButton
      label={t('history.delete', { name })}
      confirmation={{ title: t('history.deleteTitle'), message: t('history.deleteMessage') }}
      onDelete={deleteCasting}
    />
  );
}
