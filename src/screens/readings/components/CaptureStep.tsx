import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Stack';
import { Notice } from '../../../components/molecules/Notice';
import { CameraPermissionNotice } from '../../../components/organisms/CameraPermissionNotice';
import type { PhotoReadingKind } from '../../../features/readings';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';
import type { CameraPosition, CameraViewHandle, Photo } from '../../../services/camera';
import { ShutterButton } from './ShutterButton';
import { ViewfinderLayout } from './ViewfinderLayout';

type Props = { kind: PhotoReadingKind; onCapture: (photo: Photo) => void };

type PhotoSource = 'camera' | 'library';

/** A larger tip would cover the viewfinder. */
const MAX_TIP_FONT_SCALE = 1.4;
const INITIAL_POSITIONS: Record<PhotoReadingKind, CameraPosition> = { palm: 'back', face: 'front' };

export function CaptureStep({ kind, onCapture }: Props): ReactElement {
  const { t } = useTranslation('photo');
  const { photoLibrary, components } = useServices();
  const cameraRef = useRef<CameraViewHandle>(null);
  const [position, setPosition] = useState(INITIAL_POSITIONS[kind]);
  const [isBusy, setIsBusy] = useState(false);
  const [failedSource, setFailedSource] = useState<PhotoSource | null>(null);
  const { status, requestPermission } = useCameraPermission(position);
  const isActive = useIsScreenActive();
  const handleCameraError = useCallback(() => setFailedSource('camera'), []);

  async function acquirePhoto(source: PhotoSource): Promise<void> {
    setIsBusy(true);
    setFailedSource(null);
    try {
      const photo = await (source === 'camera'
        ? cameraRef.current?.capturePhoto()
        : photoLibrary.pickPhoto());
      if (photo) {
        onCapture(photo);
      }
    } catch {
      setFailedSource(source);
    }
    setIsBusy(false);
  }

  const preview = status === 'granted' && (
    <components.CameraView
      ref={cameraRef}
      position={position}
      isActive={isActive}
      onError={handleCameraError}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <ViewfinderLayout kind={kind} preview={preview}>
      <CameraPermissionNotice status={status} onRequestPermission={requestPermission} />
      {failedSource ? (
        <Notice tone="error" message={t(`capture.${failedSource}Error`)} />
      ) : (
        <AppText variant="bodySmall" align="center" maxFontSizeMultiplier={MAX_TIP_FONT_SCALE}>
          {t(`${kind}.tip`)}
        </AppText>
      )}
      <Row justify="space-evenly">
        <IconButton
          icon={Images}
          label={t('capture.library')}
          isDisabled={isBusy}
          onPress={() => acquirePhoto('library')}
        />
        <ShutterButton
          isDisabled={isBusy || status !== 'granted'}
          onPress={() => acquirePhoto('camera')}
        />
        <IconButton
          icon={SwitchCamera}
          label={t('capture.switchCamera')}
          isDisabled={isBusy}
          onPress={() => setPosition(position === 'back' ? 'front' : 'back')}
        />
      </Row>
    </ViewfinderLayout>
  );
}
