import { Platform } from 'react-native';

// react-native-gifted-charts requires a native gradient package at import time, unless the React
// Native version is at least 0.87, which selects its CSS gradient.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });
