import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export type CameraPosition = 'back' | 'front';

/** A downscaled JPEG. It exists only in memory. */
export type Photo = { base64: string };

export interface Camera {
  checkPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  hasDevice(position: CameraPosition): Promise<boolean>;
}

export interface PhotoLibrary {
  /** Resolves to null when the user cancels, and rejects when the photo cannot be read. */
  pickPhoto(): Promise<Photo | null>;
}

export type CameraViewHandle = {
  capturePhoto(): Promise<Photo>;
};

/** Mount the view only with permission and a device at `position`. */
export type CameraViewProps = {
  ref?: Ref<CameraViewHandle>;
  position: CameraPosition;
  /** Must be false while the screen is unfocused or the app is in the background. */
  isActive: boolean;
  /** Called when the camera session fails, for example because another app holds the device. */
  onError?: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
};
