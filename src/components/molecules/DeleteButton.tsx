import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, type Confirmation } from '../../hooks/useConfirm';
import { IconButton } from '../atoms/IconButton';

type Props = {
  label: string;
  confirmation: Pick<Confirmation, 'title' | 'message'>;
  onDelete: () => void;
};

/** An icon button that calls onDelete after the user confirms. */
export function DeleteButton({ label, confirmation, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();

  async function confirmDeletion(): Promise<void> {
    const confirmLabel = t('actions.delete');
    if (await requestConfirmation({ ...confirmation, confirmLabel, variant: 'danger' })) {
      onDelete();
    }
  }

  return <IconButton icon={Trash} label={label} onPress={confirmDeletion} />;
}
