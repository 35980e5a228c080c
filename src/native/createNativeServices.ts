import Clipboard from '@react-native-clipboard/clipboard';
import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { BackHandler } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { GOOGLE_CLIENT_IDS } from '../config/environment';
import { createFirebaseClients } from '../services/firebase/clients';
import type { AppServices } from '../services/types';
import { nativeCamera } from './camera';
import { createNativeCompass } from './compass';
import { NativeDatePicker, NativeTimePicker } from './datePickers';
import { createIdentityProviders } from './identityProviders';
import { NativeCameraView } from './NativeCameraView';
import { NativeGradient } from './NativeGradient';
import { NativeSheetContainer } from './NativeSheetContainer';
import { nativePhotoLibrary } from './photoLibrary';
import { nativeSharing } from './sharing';
import { createSystemServices } from './systemServices';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

function interceptBackPress(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

/** Returns every service of a phone except billing and ads, which depend on the entry point. */
export function createNativeServices(
  firebaseOptions: FirebaseOptions,
): Omit<AppServices, 'billingStore' | 'ads'> {
  const systemServices = createSystemServices();
  return {
    ...systemServices,
    firebase: createFirebaseClients(
      firebaseOptions,
      getReactNativePersistence(systemServices.storage),
    ),
    identityProviders: createIdentityProviders(GOOGLE_CLIENT_IDS),
    sharing: nativeSharing,
    compass: createNativeCompass(),
    camera: nativeCamera,
    photoLibrary: nativePhotoLibrary,
    triggerHaptic: kind => trigger(HAPTIC_TYPES[kind]),
    copyText: text => Clipboard.setString(text),
    hideSplash: () => BootSplash.hide({ fade: true }),
    interceptBackPress,
    components: {
      Gradient: NativeGradient,
      SheetContainer: NativeSheetContainer,
      DatePicker: NativeDatePicker,
      TimePicker: NativeTimePicker,
      CameraView: NativeCameraView,
    },
  };
}
