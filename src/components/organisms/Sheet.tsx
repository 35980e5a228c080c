import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices';
import { radius, SCREEN_GUTTER, spacing, useTheme } from '../../theme';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Row, Stack } from '../atoms/Stack';

type Props = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  size?: 'half' | 'full';
  children: ReactNode;
};

export function Sheet({ title, isOpen, onClose, size = 'full', children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { SheetContainer } = useServices().components;
  const insets = useSafeAreaInsets();
  const header = (
    <Row justify="space-between" style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
    </Row>
  );
  return (
    <SheetContainer
      isOpen={isOpen}
      onClose={onClose}
      size={size}
      backgroundColor={colors.surface}
      cornerRadius={radius.hero}
      header={header}
    >
      <Stack
        style={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: insets.bottom + spacing.lg }}
      >
        {children}
      </Stack>
    </SheetContainer>
  );
}

const styles = StyleSheet.create({ header: { padding: SCREEN_GUTTER, paddingBottom: spacing.sm } });
