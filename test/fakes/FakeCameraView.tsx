import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '../../src/services/camera';
import { BLANK_PHOTO } from './blankPhoto';

export function FakeCameraView({ ref, style }: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => BLANK_PHOTO }));
  return <View testID="camera-view" style={style} />;
}
