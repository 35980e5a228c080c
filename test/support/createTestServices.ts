import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from '../../dev/emulatorClients';
import { createFirebaseClients } from '../../src/services/firebase/clients';
import { FakeAds } from '../fakes/FakeAds';
import { FakeCamera } from '../fakes/FakeCamera';
import { FakeCameraView } from '../fakes/FakeCameraView';
import { FakeCompass } from '../fakes/FakeCompass';
import { FakeDatePicker, FakeTimePicker } from '../fakes/FakeDatePickers';
import {
  FakeAppState,
  FakeClock,
  FakeNetwork,
  FakeSharing,
  FakeStorage,
} from '../fakes/fakeDevice';
import { createFakeIdentityProviders } from '../fakes/FakeIdentityProvider';
import { FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import { FakeSheetContainer } from '../fakes/FakeSheetContainer';
import { FakeStore } from '../fakes/FakeStore';

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Returns the services of one simulated phone. Reusing a storage simulates a relaunch. */
export function createTestServices({ storage = new FakeStorage(), ...overrides } = {}) {
  const firebase = createFirebaseClients(
    EMULATOR_FIREBASE_OPTIONS,
    getReactNativePersistence(storage),
    getAppName(storage),
  );
  connectToEmulators(firebase);
  return {
    firebase,
    storage,
    identityProviders: createFakeIdentityProviders(),
    clock: new FakeClock(),
    network: new FakeNetwork(),
    appState: new FakeAppState(),
    sharing: new FakeSharing(),
    compass: new FakeCompass(),
    camera: new FakeCamera(),
    photoLibrary: new FakePhotoLibrary(),
    billingStore: new FakeStore(),
    ads: new FakeAds(),
    getRandom: Math.random,
    getDeviceLanguageTags: () => ['en-GB'],
    triggerHaptic: jest.fn(),
    copyText: jest.fn(),
    hideSplash: jest.fn(),
    interceptBackPress: () => () => {},
    initialWindowMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
    components: {
      Gradient: () => null,
      SheetContainer: FakeSheetContainer,
      DatePicker: FakeDatePicker,
      TimePicker: FakeTimePicker,
      CameraView: FakeCameraView,
    },
    ...overrides,
  };
}

const appNames = new WeakMap();

/** Auth includes the app name in its storage key, so one storage always gets the same name. */
function getAppName(storage) {
  appNames.set(storage, appNames.get(storage) ?? randomUUID());
  return appNames.get(storage);
}
