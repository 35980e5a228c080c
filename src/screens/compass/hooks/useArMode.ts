import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useCameraPermission, type CameraStatus } from '../../../hooks/useCameraPermission';

type ArMode = {
  /** needs_permission: the user asked for the AR view, but the camera is not available to it. */
  status: 'off' | 'on' | 'needs_permission' | 'camera_failed';
  permissionStatus: CameraStatus;
  openAr: () => Promise<void>;
  closeAr: () => void;
  reportCameraError: () => void;
};

/** The AR view needs a heading, so it is off while hasSensor is false. */
export function useArMode(hasSensor: boolean): ArMode {
  const { status: permissionStatus, requestPermission } = useCameraPermission('back');
  const [mode, setMode] = useState<'off' | 'on' | 'camera_failed'>('off');
  const cameraMode = mode === 'on' && permissionStatus !== 'granted' ? 'needs_permission' : mode;
  const status = hasSensor ? cameraMode : 'off';

  // Going back from the AR view returns to the dial.
  usePreventRemove(status === 'on', () => setMode('off'));

  return {
    status,
    permissionStatus,
    openAr: async () => {
      await requestPermission();
      setMode('on');
    },
    closeAr: () => setMode('off'),
    reportCameraError: () => setMode('camera_failed'),
  };
}
