import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { SheetContainerProps } from '../services/views';

const DETENTS = { half: [0.5, 0.9], full: [0.9] };

export function NativeSheetContainer({
  isOpen,
  onClose,
  size,
  backgroundColor,
  cornerRadius,
  header,
  children,
}: SheetContainerProps): ReactElement {
  const sheetRef = useRef<TrueSheet>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  // A drag or the Android back button dismisses the sheet natively, before isOpen changes.
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isOpen;
    if (isOpen) {
      sheetRef.current?.present();
    } else {
      sheetRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    if (isOpen) {
      onClose();
    }
  }

  return (
    <TrueSheet
      ref={sheetRef}
      detents={DETENTS[size]}
      backgroundColor={backgroundColor}
      backgroundStyle={{ backgroundColor }}
      cornerRadius={cornerRadius}
      header={header}
      scrollableRef={scrollViewRef}
      onDidDismiss={handleDismiss}
      style={styles.content}
    >
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.content}
      >
        {children}
      </ScrollView>
    </TrueSheet>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
