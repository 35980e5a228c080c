import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Asks before the screen is removed while isChanged. Returns a function that leaves without asking. */
export function useDiscardConfirmation(isChanged: boolean): () => void {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const canLeaveRef = useRef(false);

  usePreventRemove(isChanged, async ({ data }) => {
    const canLeave =
      canLeaveRef.current ||
      (await requestConfirmation({
        title: t('edit.discardTitle'),
        message: t('edit.discardMessage'),
        confirmLabel: t('edit.discard'),
        cancelLabel: t('edit.keepEditing'),
        variant: 'danger',
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    canLeaveRef.current = true;
    navigation.goBack();
  };
}
