import type { ComponentType } from 'react';
import type { Metrics } from 'react-native-safe-area-context';
import type { Ads } from './ads';
import type { Store } from './billing';
import type { Camera, CameraViewProps, PhotoLibrary } from './camera';
import type { Compass } from './compass';
import type { DatePickerProps, TimePickerProps } from './datePickers';
import type {
  AppStateSource,
  Clock,
  HapticKind,
  KeyValueStorage,
  Network,
  Sharing,
} from './device';
import type { FirebaseClients } from './firebase/clients';
import type { IdentityProviders } from './identity';
import type { GradientProps, SheetContainerProps } from './views';

/** Everything outside the JavaScript runtime that the app uses. An entry point provides it. */
export type AppServices = {
  firebase: FirebaseClients;
  identityProviders: IdentityProviders;
  storage: KeyValueStorage;
  clock: Clock;
  network: Network;
  appState: AppStateSource;
  sharing: Sharing;
  compass: Compass;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  /** null omits point packs and membership from the shop. */
  billingStore: Store | null;
  /** null omits rewarded ads from the shop. */
  ads: Ads | null;
  /** Returns a uniformly distributed number in [0, 1). */
  getRandom: () => number;
  /** Returns the user's preferred languages as BCP 47 tags, most preferred first. */
  getDeviceLanguageTags: () => string[];
  triggerHaptic: (kind: HapticKind) => void;
  copyText: (text: string) => void;
  hideSplash: () => void;
  /** Sends Android Back presses to listener instead of the navigator. Returns the unsubscriber. */
  interceptBackPress: (listener: () => void) => () => void;
  /** The safe area of the first frame. null delays that frame until the area is measured. */
  initialWindowMetrics: Metrics | null;
  components: {
    Gradient: ComponentType<GradientProps>;
    SheetContainer: ComponentType<SheetContainerProps>;
    DatePicker: ComponentType<DatePickerProps>;
    TimePicker: ComponentType<TimePickerProps>;
    CameraView: ComponentType<CameraViewProps>;
  };
};
