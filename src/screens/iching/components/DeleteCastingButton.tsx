import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/atoms/IconButton';
import type { Casting } from '../../../features/records';
import { useConfirm } from '../../../hooks/useConfirm';
import { useHexagramTexts } from '../../../hooks/useHexagramTexts';
import { useRecordActions } from '../../../hooks/useRecordActions';

type Props = { casting: Casting; onDeleted?: () => void };

export function DeleteCastingButton({ casting, onDeleted }: Props): ReactElement {
  const { t } = useTranslation(['iching', 'common']);
  const requestConfirmation = useConfirm();
  const { deleteRecord } = useRecordActions('castings');
  const name = useHexagramTexts().getName(casting.primary);

  async function deleteCasting(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      variant: 'danger',
    });
    if (isConfirmed) {
      deleteRecord(casting.id);
      onDeleted?.();
    }
  }

  return <IconButton icon={Trash} label={t('history.delete', { name })} onPress={deleteCasting} />;
}
