import CompassIcon from 'lucide-react-native/icons/compass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../../components/atoms/Button';
import { Stack } from '../../../../components/atoms/Stack';
import { ScreenFrame } from '../../../../components/organisms/ScreenFrame';
import { useIsScreenActive } from '../../../../hooks/useIsScreenActive';
import { useServices } from '../../../../hooks/useServices';
import type { CompassStore } from '../../../../store/compassStore';
import { radius, SCREEN_GUTTER, spacing, useTheme } from '../../../../theme';
import { HeadingOverlay } from './HeadingOverlay';
import { SectorPanel } from './SectorPanel';

type Props = { store: CompassStore; onClose: () => void; onCameraError: () => void };

export function ArView({ store, onClose, onCameraError }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { colors } = useTheme();
  const { CameraView } = useServices().components;
  const isScreenActive = useIsScreenActive();
  const [previewHeight, setPreviewHeight] = useState(useWindowDimensions().height);

  return (
    <ScreenFrame>
      <View
        style={[styles.preview, { backgroundColor: colors.heroStart }]}
        onLayout={event => setPreviewHeight(event.nativeEvent.layout.height)}
      >
        <CameraView
          position="back"
          isActive={isScreenActive}
          onError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.overlay}>
          <HeadingOverlay store={store} previewHeight={previewHeight} />
        </View>
        <Button
          label={t('ar.close')}
          icon={CompassIcon}
          variant="secondary"
          size="medium"
          onPress={onClose}
          style={styles.closeButton}
        />
        <Stack gap="xs" style={styles.panel}>
          <SectorPanel store={store} />
        </Stack>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    justifyContent: 'space-between',
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
  overlay: { position: 'absolute', top: '17%', left: 0, right: 0 },
  closeButton: { alignSelf: 'flex-start', margin: SCREEN_GUTTER },
  panel: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.lg },
});
