import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';
import { ConfirmContext, type Confirmation } from '../../hooks/useConfirm';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Card } from '../atoms/Card';

type Props = { children: ReactNode };
type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

/** Renders the dialog that useConfirm opens. */
export function ConfirmProvider({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback((confirmation: Confirmation) => {
    // While an input has focus, the dialog's ScrollView consumes the first tap on a button.
    Keyboard.dismiss();
    return new Promise<boolean>(resolve => setPending({ ...confirmation, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          onRequestClose={() => closeDialog(false)}
        >
          <ScrollView
            testID="dialog"
            style={{ backgroundColor: colors.scrim }}
            contentContainerStyle={styles.content}
          >
            <Card padding="lg">
              <AppText role="heading" variant="heading">
                {pending.title}
              </AppText>
              <AppText color="onSurfaceVariant">{pending.message}</AppText>
              <Button
                label={pending.confirmLabel}
                variant={pending.variant}
                onPress={() => closeDialog(true)}
                style={styles.confirmButton}
              />
              <Button
                label={pending.cancelLabel ?? t('actions.cancel')}
                variant="secondary"
                onPress={() => closeDialog(false)}
              />
            </Card>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  confirmButton: { marginTop: spacing.xs },
});
