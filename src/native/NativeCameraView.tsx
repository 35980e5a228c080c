import { useImperativeHandle, type ReactElement } from 'react';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import type { CameraViewProps, Photo } from '../services/camera';
import { encodePhoto } from './encodePhoto';

export function NativeCameraView({
  ref,
  position,
  isActive,
  onError,
  style,
}: CameraViewProps): ReactElement {
  // targetResolution must keep its identity: a new object reconfigures the session on each render.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto(): Promise<Photo> {
      const capture = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
      return encodePhoto(await capture.toImageAsync().finally(() => capture.dispose()));
    },
  }));

  return (
    <Camera
      device={position}
      outputs={[photoOutput]}
      isActive={isActive}
      onError={onError}
      // The device orientation is arbitrary when the phone is held flat above a palm.
      orientationSource="interface"
      // Android's default SurfaceView cannot be clipped or drawn over.
      implementationMode="compatible"
      resizeMode="cover"
      style={style}
    />
  );
}
