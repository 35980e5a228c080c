import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { getFirebaseOptions } from './src/config/environment';
import { createNativeServices } from './src/native/createNativeServices';

const services = { ...createNativeServices(getFirebaseOptions()), billingStore: null, ads: null };

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
