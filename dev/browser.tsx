import './adapters/setPlatformVersion';
import { AppRegistry } from 'react-native';
import { browserLocalPersistence } from 'firebase/auth';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createSystemServices } from '../src/native/systemServices';
import { createFirebaseClients } from '../src/services/firebase/clients';
import type { AppServices } from '../src/services/types';
import { FakeAds } from '../test/fakes/FakeAds';
import { FakeCamera } from '../test/fakes/FakeCamera';
import { FakeCompass } from '../test/fakes/FakeCompass';
import { createFakeIdentityProviders } from '../test/fakes/FakeIdentityProvider';
import { FakeSheetContainer } from '../test/fakes/FakeSheetContainer';
import { FakeStore } from '../test/fakes/FakeStore';
import { BrowserCameraView } from './adapters/BrowserCameraView';
import { BrowserGradient } from './adapters/BrowserGradient';
import { ControlPanel } from './adapters/ControlPanel';
import { BrowserDatePicker, BrowserTimePicker } from './adapters/datePickers';
import { browserPhotoLibrary } from './adapters/photoLibrary';
import { browserSharing } from './adapters/sharing';
import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from './emulatorClients';

const compass = new FakeCompass();
const camera = new FakeCamera();
/** The fragment #no-vendors previews Points as the release entry point configures it. */
const hasVendors = location.hash !== '#no-vendors';

const services: AppServices = {
  ...createSystemServices(),
  firebase: createFirebaseClients(EMULATOR_FIREBASE_OPTIONS, browserLocalPersistence),
  identityProviders: createFakeIdentityProviders(),
  sharing: browserSharing,
  compass,
  camera,
  photoLibrary: browserPhotoLibrary,
  billingStore: hasVendors ? new FakeStore() : null,
  ads: hasVendors ? new FakeAds() : null,
  triggerHaptic: () => {},
  interceptBackPress: () => () => {},
  copyText: text => navigator.clipboard.writeText(text),
  hideSplash: () => document.getElementById('splash')?.remove(),
  components: {
    Gradient: BrowserGradient,
    SheetContainer: FakeSheetContainer,
    DatePicker: BrowserDatePicker,
    TimePicker: BrowserTimePicker,
    CameraView: BrowserCameraView,
  },
};
connectToEmulators(services.firebase);

AppRegistry.registerComponent(appName, () => () => (
  <>
    <App services={services} />
    <ControlPanel compass={compass} camera={camera} />
  </>
));
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
