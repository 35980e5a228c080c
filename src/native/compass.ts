import { Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import sensors, { setUpdateIntervalForType } from 'react-native-sensors';
import { Observable, catchError, defer, switchMap, throwError } from 'rxjs';

import type { CompassSample } from '../features/compass';
import type { Compass } from '../services/compass';
import {
  observeAndroidSamples,
  observeIosSamples,
  subscribeToSamples,
  type HeadingEvent,
  type SensorStreams,
} from './compassStreams';

/** react-native-compass-heading declares its export as `any`. */
type HeadingModule = {
  start(thresholdDegrees: number, onEvent: (event: HeadingEvent) => void): Promise<unknown>;
  stop(): Promise<void>;
  /** Android only. */
  hasCompass(): Promise<boolean>;
};

const headingModule: HeadingModule = CompassHeading;

/** With a threshold above 0, a stationary Android phone may emit nothing after a restart. */
const HEADING_THRESHOLD_DEGREES = 0;
const SENSOR_INTERVAL_MS = 33;

const headingEvents = new Observable<HeadingEvent>(subscriber => {
  headingModule
    .start(HEADING_THRESHOLD_DEGREES, event => subscriber.next(event))
    .catch((error: unknown) => subscriber.error(error));
  return () => void headingModule.stop();
});

/** Sets the interval before each subscription: the default of 0 throws on Android 12 and later. */
function observeSensor<T>(type: keyof typeof sensors, sensor: Observable<T>): Observable<T> {
  return defer(() => {
    setUpdateIntervalForType(type, SENSOR_INTERVAL_MS);
    return sensor;
  });
}

const streams: SensorStreams = {
  heading: headingEvents,
  // A phone without a gyroscope has no gravity sensor. At rest the accelerometer reads the same.
  gravity: observeSensor('gravity', sensors.gravity).pipe(
    catchError(() => observeSensor('accelerometer', sensors.accelerometer)),
  ),
  magnetometer: observeSensor('magnetometer', sensors.magnetometer),
  orientation: observeSensor('orientation', sensors.orientation),
};

function observeSamples(): Observable<CompassSample> {
  if (Platform.OS === 'ios') {
    return observeIosSamples(streams);
  }
  return defer(() => headingModule.hasCompass()).pipe(
    switchMap(hasCompass =>
      hasCompass
        ? observeAndroidSamples(streams)
        : throwError(() => new Error('CompassHeading.hasCompass() returned false')),
    ),
  );
}

export function createNativeCompass(): Compass {
  return { subscribe: listener => subscribeToSamples(observeSamples(), listener) };
}
