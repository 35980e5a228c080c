import { FakeCompass } from '../../test/fakes/FakeCompass';
import {
  createCompassStore,
  selectChosenFacing,
  selectDisplayedHeading,
  selectReadingStatus,
} from './compassStore';

function connectStore() {
  const compass = new FakeCompass();
  const { getState } = createCompassStore();
  compass.subscribe({
    onSample: getState().receiveSample,
    onUnavailable: getState().markUnavailable,
  });
  return { compass, getState };
}

test('a live heading is displayed in whole degrees', () => {
  const { compass, getState } = connectStore();

  compass.emitSample({ headingDegrees: 171.6 });

  expect(selectDisplayedHeading(getState())).toBe(172);
});

test('locking ignores samples older than the measurement window', () => {
  const { compass, getState } = connectStore();
  compass.emitSteadySamples({ headingDegrees: 40 });
  compass.emitSteadySamples({ headingDegrees: 171.6 });

  getState().toggleLock();

  expect(selectChosenFacing(getState())).toEqual({ headingDegrees: 171.6, spreadDegrees: 0 });
});

test('locking averages only the samples since the last clear', () => {
  const { compass, getState } = connectStore();
  compass.emitSteadySamples({ headingDegrees: 40 });
  getState().clearRecentSamples();
  compass.emitSample({ headingDegrees: 359 });
  compass.emitSample({ headingDegrees: 3 });

  getState().toggleLock();

  expect(getState().measurement).toEqual({ headingDegrees: 1, spreadDegrees: 2 });
});

test('a locked heading ignores later samples', () => {
  const { compass, getState } = connectStore();
  compass.emitSteadySamples({ headingDegrees: 171.6 });
  getState().toggleLock();

  compass.emitSample({ headingDegrees: 10 });

  expect(selectDisplayedHeading(getState())).toBe(171.6);
});

test('an unlocked heading follows the samples again', () => {
  const { compass, getState } = connectStore();
  getState().toggleLock();
  getState().toggleLock();

  compass.emitSample({ headingDegrees: 10 });

  expect(selectDisplayedHeading(getState())).toBe(10);
});

test('locking before the first sample does nothing', () => {
  const { getState } = createCompassStore();

  getState().toggleLock();

  expect(getState().measurement).toBeNull();
});

test('without a sensor the manual heading is the chosen facing', () => {
  const { compass, getState } = connectStore();
  compass.setAvailable(false);

  getState().setManualHeading(95.5);

  expect(selectChosenFacing(getState())).toEqual({ headingDegrees: 95.5, spreadDegrees: 0 });
});

test.each([
  ['ready', { headingDegrees: 180 }],
  ['nearBoundary', { headingDegrees: 172 }],
  ['tilted', { headingDegrees: 172, tilt: { pitchDegrees: 20, rollDegrees: 0 } }],
])('the status is %s for the live sample %j', (expected, sample) => {
  const { compass, getState } = connectStore();

  compass.emitSample(sample);

  expect(selectReadingStatus(getState())).toBe(expected);
});

test('a reading locked during a turn is unsteady', () => {
  const { compass, getState } = connectStore();
  compass.emitSample({ headingDegrees: 30 });

  getState().toggleLock();

  expect(selectReadingStatus(getState())).toBe('unsteady');
});

test('the manual heading starts from the displayed heading when the sensor fails', () => {
  const { compass, getState } = connectStore();
  compass.emitSample({ headingDegrees: 171.638 });

  compass.setAvailable(false);

  expect(getState().headingDegrees).toBe(172);
});
