import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { SheetContainerProps } from '../../src/services/views';
import { lightColors } from '../../src/theme';

const HEIGHTS = { half: '50%', full: '90%' } as const;

export function FakeSheetContainer({
  isOpen,
  onClose,
  size,
  backgroundColor,
  cornerRadius,
  header,
  children,
}: SheetContainerProps): ReactElement | null {
  if (!isOpen) {
    return null;
  }
  const sheetStyle = {
    height: HEIGHTS[size],
    backgroundColor,
    borderTopLeftRadius: cornerRadius,
    borderTopRightRadius: cornerRadius,
  };
  return (
    <Modal transparent onRequestClose={onClose}>
      <Pressable
        accessible={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <View testID="sheet" style={[styles.sheet, sheetStyle]}>
        {header}
        <ScrollView>{children}</ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: lightColors.scrim },
  sheet: { width: '100%', maxWidth: 430, alignSelf: 'center', marginTop: 'auto' },
});
