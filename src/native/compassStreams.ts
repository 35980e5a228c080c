import {
  catchError,
  combineLatest,
  distinctUntilChanged,
  interval,
  map,
  of,
  startWith,
  switchMap,
  timer,
  withLatestFrom,
  type Observable,
} from 'rxjs';

import {
  SAMPLE_INTERVAL_MS,
  getCameraElevationDegrees,
  getCameraHeadingFromField,
  getCameraHeadingFromQuaternion,
  getMagnitude,
  getTilt,
  normalizeDegrees,
  type CompassSample,
  type Quaternion,
  type Vector,
} from '../features/compass';
import type { CompassListener } from '../services/compass';

export type HeadingEvent = { heading: number; accuracy: number };

/** Sensor events in the platform's own units and signs. */
export type SensorStreams = {
  heading: Observable<HeadingEvent>;
  gravity: Observable<Vector>;
  magnetometer: Observable<Vector>;
  orientation: Observable<Quaternion>;
};

const FIRST_SAMPLE_TIMEOUT_MS = 3000;
/** A camera that points further up or down than this has no useful heading. */
const MAX_CAMERA_ELEVATION_DEGREES = 60;

/** The Earth's field is within this range everywhere; anything else is interference or bias. */
const MIN_FIELD_MICROTESLA = 20;
const MAX_FIELD_MICROTESLA = 70;
const ABNORMAL_FIELD_DURATION_MS = 1000;

const IOS_MAX_HEADING_ERROR_DEGREES = 20;
/** Core Location reverses the heading when the camera is about 45° above the horizon. */
const IOS_MAX_CAMERA_ELEVATION_DEGREES = 30;

/** Emits true once the field strength has been abnormal for ABNORMAL_FIELD_DURATION_MS. */
function observeInterference(magnetometer: Observable<Vector>): Observable<boolean> {
  const delayedWarning = timer(ABNORMAL_FIELD_DURATION_MS).pipe(
    map(() => true),
    startWith(false),
  );
  return magnetometer.pipe(
    map(getMagnitude),
    map(microtesla => microtesla < MIN_FIELD_MICROTESLA || microtesla > MAX_FIELD_MICROTESLA),
    distinctUntilChanged(),
    switchMap(isAbnormal => (isAbnormal ? delayedWarning : of(false))),
  );
}

/**
 * On Android the heading event's accuracy is a constant, and its heading is wrong for an upright
 * phone. Accuracy therefore comes from the field strength, and the camera heading from the
 * rotation vector.
 */
export function observeAndroidSamples(streams: SensorStreams): Observable<CompassSample> {
  return combineLatest({
    event: streams.heading,
    up: streams.gravity,
    magneticField: streams.magnetometer,
    needsCalibration: observeInterference(streams.magnetometer),
    // A phone without a gyroscope has no rotation vector.
    quaternion: streams.orientation.pipe(
      catchError(() => of(null)),
      startWith(null),
    ),
  }).pipe(
    map(({ event, up, magneticField, needsCalibration, quaternion }) => {
      const hasCameraHeading =
        Math.abs(getCameraElevationDegrees(up)) <= MAX_CAMERA_ELEVATION_DEGREES;
      const cameraHeadingDegrees = quaternion
        ? getCameraHeadingFromQuaternion(quaternion)
        : getCameraHeadingFromField(up, magneticField);
      return {
        headingDegrees: normalizeDegrees(event.heading),
        cameraHeadingDegrees: hasCameraHeading ? cameraHeadingDegrees : null,
        tilt: getTilt(up),
        needsCalibration,
      };
    }),
  );
}

/**
 * On iOS the raw magnetometer is uncalibrated and yaw has an arbitrary origin, so both headings
 * come from Core Location, which follows the camera when the phone is upright.
 */
export function observeIosSamples(streams: SensorStreams): Observable<CompassSample> {
  return combineLatest({ event: streams.heading, gravity: streams.gravity }).pipe(
    map(({ event, gravity }) => {
      const up = { x: -gravity.x, y: -gravity.y, z: -gravity.z };
      const headingDegrees = normalizeDegrees(event.heading);
      const elevationDegrees = getCameraElevationDegrees(up);
      const hasCameraHeading =
        elevationDegrees >= -MAX_CAMERA_ELEVATION_DEGREES &&
        elevationDegrees <= IOS_MAX_CAMERA_ELEVATION_DEGREES;
      return {
        headingDegrees,
        cameraHeadingDegrees: hasCameraHeading ? headingDegrees : null,
        tilt: getTilt(up),
        // A negative accuracy marks an invalid heading.
        needsCalibration: event.accuracy < 0 || event.accuracy > IOS_MAX_HEADING_ERROR_DEGREES,
      };
    }),
  );
}

/**
 * Delivers the latest sample at a fixed rate, whatever the rates of the sensors. An error, or
 * silence for FIRST_SAMPLE_TIMEOUT_MS, reports the compass as unavailable.
 */
export function subscribeToSamples(
  samples: Observable<CompassSample>,
  { onSample, onUnavailable }: CompassListener,
): () => void {
  const timeout = timer(FIRST_SAMPLE_TIMEOUT_MS).subscribe(() => onUnavailable());
  const subscription = interval(SAMPLE_INTERVAL_MS)
    .pipe(withLatestFrom(samples))
    .subscribe({
      next: ([, sample]) => {
        timeout.unsubscribe();
        onSample(sample);
      },
      error: () => onUnavailable(),
    });
  subscription.add(timeout);
  return () => subscription.unsubscribe();
}
