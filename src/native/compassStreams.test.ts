import { Subject } from 'rxjs';

import { createPhonePose } from '../../test/support/createPhonePose';
import { SAMPLE_INTERVAL_MS, type Quaternion, type Vector } from '../features/compass';
import {
  observeAndroidSamples,
  observeIosSamples,
  subscribeToSamples,
  type HeadingEvent,
} from './compassStreams';

const PLATFORMS = {
  android: { observeSamples: observeAndroidSamples, gravityScale: 9.81 },
  ios: { observeSamples: observeIosSamples, gravityScale: -1 },
};

function startSensors(platform: keyof typeof PLATFORMS) {
  const { observeSamples, gravityScale } = PLATFORMS[platform];
  const streams = {
    heading: new Subject<HeadingEvent>(),
    gravity: new Subject<Vector>(),
    magnetometer: new Subject<Vector>(),
    orientation: new Subject<Quaternion>(),
  };
  const listener = { onSample: jest.fn(), onUnavailable: jest.fn() };
  const unsubscribe = subscribeToSamples(observeSamples(streams), listener);

  /** Emits the events of a phone that points to 60°. */
  function emitPose(pitchDegrees: number, event: Partial<HeadingEvent> = {}) {
    const { up, magneticField, quaternion } = createPhonePose({ headingDegrees: 60, pitchDegrees });
    streams.heading.next({ heading: 60, accuracy: 1, ...event });
    streams.gravity.next({
      x: up.x * gravityScale,
      y: up.y * gravityScale,
      z: up.z * gravityScale,
    });
    streams.magnetometer.next(magneticField);
    streams.orientation.next(quaternion);
  }

  function readSample(delayMs = SAMPLE_INTERVAL_MS) {
    jest.advanceTimersByTime(delayMs);
    return listener.onSample.mock.lastCall[0];
  }

  return { streams, listener, unsubscribe, emitPose, readSample };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'] as const)('on %s', platform => {
  test('a phone that lies face up has no tilt and no camera heading', () => {
    const { emitPose, readSample } = startSensors(platform);

    emitPose(0);

    expect(readSample()).toMatchObject({
      tilt: { pitchDegrees: expect.closeTo(0), rollDegrees: expect.closeTo(0) },
      cameraHeadingDegrees: null,
    });
  });

  test('a stationary phone keeps delivering samples', () => {
    const { emitPose, listener } = startSensors(platform);

    emitPose(0);
    jest.advanceTimersByTime(100 * SAMPLE_INTERVAL_MS);

    expect(listener.onSample).toHaveBeenCalledTimes(100);
    expect(listener.onUnavailable).not.toHaveBeenCalled();
  });

  test('three seconds without a first sample report the compass as unavailable', () => {
    const { listener } = startSensors(platform);

    jest.advanceTimersByTime(2999);
    expect(listener.onUnavailable).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('a sensor that starts after the timeout is still delivered', () => {
    const { emitPose, readSample } = startSensors(platform);
    jest.advanceTimersByTime(5000);

    emitPose(90);

    expect(readSample().cameraHeadingDegrees).toBeCloseTo(60);
  });

  test('a sensor error reports the compass as unavailable once', () => {
    const { streams, listener } = startSensors(platform);

    streams.gravity.error('Sensor accelerometer is not available');
    jest.advanceTimersByTime(5000);

    expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('unsubscribing releases every sensor and timer', () => {
    const { streams, unsubscribe } = startSensors(platform);

    unsubscribe();

    expect(Object.values(streams).filter(stream => stream.observed)).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('Android', () => {
  test.each([80, 90, 100])('the camera heading ignores the heading event at pitch %i°', pitch => {
    const { emitPose, readSample } = startSensors('android');

    emitPose(pitch, { heading: 240 });

    expect(readSample().cameraHeadingDegrees).toBeCloseTo(60);
  });

  test('a phone without a rotation vector still has a camera heading', () => {
    const { streams, emitPose, readSample } = startSensors('android');
    streams.orientation.error('Sensor orientation is not available');

    emitPose(95, { heading: 240 });

    expect(readSample().cameraHeadingDegrees).toBeCloseTo(60);
  });

  test('the dial heading is that of the heading event', () => {
    const { emitPose, readSample } = startSensors('android');

    emitPose(0, { heading: 359.5 });

    expect(readSample().headingDegrees).toBe(359.5);
  });

  test.each([19, 71])('a field of %i µT needs calibration after one second', microtesla => {
    const { streams, emitPose, readSample } = startSensors('android');
    emitPose(0);

    streams.magnetometer.next({ x: microtesla, y: 0, z: 0 });

    expect(readSample(950).needsCalibration).toBe(false);
    expect(readSample(100).needsCalibration).toBe(true);
  });

  test('a brief abnormal field does not need calibration', () => {
    const { streams, emitPose, readSample } = startSensors('android');
    streams.magnetometer.next({ x: 200, y: 0, z: 0 });
    jest.advanceTimersByTime(900);

    emitPose(0);

    expect(readSample(500).needsCalibration).toBe(false);
  });
});

describe('iOS', () => {
  test.each([
    [20, false],
    [21, true],
    [-1, true],
  ])('with an accuracy of %i°, needsCalibration is %s', (accuracy, expected) => {
    const { emitPose, readSample } = startSensors('ios');

    emitPose(0, { accuracy });

    expect(readSample().needsCalibration).toBe(expected);
  });

  test('a negative heading is normalized', () => {
    const { emitPose, readSample } = startSensors('ios');

    emitPose(0, { heading: -30 });

    expect(readSample().headingDegrees).toBe(330);
  });

  test.each([
    [80, 60],
    [119, 60],
    [121, null],
  ])('at pitch %i° the camera heading is %s', (pitchDegrees, expected) => {
    const { emitPose, readSample } = startSensors('ios');

    emitPose(pitchDegrees);

    expect(readSample().cameraHeadingDegrees).toBe(expected);
  });
});
