import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { AppStateSource, Network } from '../services/device';
import type { AppServices } from '../services/types';
import { createClock } from './clock';

type SystemServices = Pick<
  AppServices,
  | 'storage'
  | 'clock'
  | 'network'
  | 'appState'
  | 'getRandom'
  | 'getDeviceLanguageTags'
  | 'initialWindowMetrics'
>;

function createNetwork(): Network {
  // The default reachability probe sends requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // isConnected is null until the first native event; a request is attempted in that state.
  let isOnline = true;
  NetInfo.addEventListener(state => {
    isOnline = state.isConnected !== false;
  });
  return {
    isOnline: () => isOnline,
    subscribe: listener => NetInfo.addEventListener(() => listener(isOnline)),
  };
}

/** iOS reports 'inactive' while a system prompt covers the app, which is still visible. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

const appState: AppStateSource = {
  isForeground: () => isForegroundStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(isForegroundStatus(status)),
    );
    return () => subscription.remove();
  },
};

export function createSystemServices(): SystemServices {
  return {
    storage: AsyncStorage,
    clock: createClock(getTimeZone),
    network: createNetwork(),
    appState,
    getRandom: () => Math.random(),
    getDeviceLanguageTags: () => getLocales().map(locale => locale.languageTag),
    initialWindowMetrics,
  };
}
