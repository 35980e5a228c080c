import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import { getDefaultCameraDevice } from 'react-native-vision-camera';

import type { Camera, CameraPermission } from '../services/camera';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const nativeCamera: Camera = {
  checkPermission: async () => PERMISSION_BY_STATUS[await check(CAMERA_PERMISSION)],
  requestPermission: async () => PERMISSION_BY_STATUS[await request(CAMERA_PERMISSION)],
  openSettings: () => openSettings(),
  hasDevice: async position => (await getDefaultCameraDevice(position)) !== undefined,
};
