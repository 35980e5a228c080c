import { DEV_HOST } from '@env';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/native/createNativeServices';
import { FakeAds } from '../test/fakes/FakeAds';
import { FakeStore } from '../test/fakes/FakeStore';
import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from './emulatorClients';
import { EMULATOR_HOST } from './emulatorConfig';

const services = {
  ...createNativeServices(EMULATOR_FIREBASE_OPTIONS),
  billingStore: new FakeStore(),
  ads: new FakeAds(),
};
connectToEmulators(services.firebase, DEV_HOST || EMULATOR_HOST);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
