import { createStore, type StoreApi } from 'zustand';

import {
  findHeadingAcrossBoundary,
  isLevel,
  MEASUREMENT_SAMPLE_COUNT,
  measureHeading,
  roundHeading,
  type CompassSample,
  type HeadingMeasurement,
} from '../features/compass';

export type CompassState = CompassSample & {
  sensorStatus: 'starting' | 'active' | 'unavailable';
  /** The locked reading. While it is set, samples do not change headingDegrees. */
  measurement: HeadingMeasurement | null;
  receiveSample: (sample: CompassSample) => void;
  clearRecentSamples: () => void;
  markUnavailable: () => void;
  setManualHeading: (headingDegrees: number) => void;
  toggleLock: () => void;
};

export type CompassStore = StoreApi<CompassState>;

export type ReadingStatus =
  | 'starting'
  | 'manual'
  | 'tilted'
  | 'nearBoundary'
  | 'ready'
  | 'unsteady'
  | 'lockedNearBoundary'
  | 'locked';

const MAX_STEADY_SPREAD_DEGREES = 3;

/**
 * The state of one compass screen; it is not persisted. Samples arrive 20 times a second, so they
 * go here and not into React state, and each component selects only the value that it shows.
 */
export function createCompassStore(): CompassStore {
  let recentHeadingsDegrees: number[] = [];

  return createStore<CompassState>((set, get) => ({
    sensorStatus: 'starting',
    headingDegrees: 0,
    cameraHeadingDegrees: null,
    tilt: { pitchDegrees: 0, rollDegrees: 0 },
    needsCalibration: false,
    measurement: null,

    receiveSample: sample => {
      recentHeadingsDegrees = [...recentHeadingsDegrees, sample.headingDegrees].slice(
        -MEASUREMENT_SAMPLE_COUNT,
      );
      const { headingDegrees } = get().measurement ?? sample;
      set({ ...sample, headingDegrees, sensorStatus: 'active' });
    },

    clearRecentSamples: () => {
      recentHeadingsDegrees = [];
    },

    markUnavailable: () =>
      set({
        sensorStatus: 'unavailable',
        headingDegrees: selectDisplayedHeading(get()),
        cameraHeadingDegrees: null,
        needsCalibration: false,
        measurement: null,
      }),

    setManualHeading: headingDegrees => set({ headingDegrees }),

    toggleLock: () => {
      if (get().measurement) {
        set({ measurement: null });
      } else if (recentHeadingsDegrees.length > 0) {
        const measurement = measureHeading(recentHeadingsDegrees);
        set({ measurement, headingDegrees: measurement.headingDegrees });
      }
    },
  }));
}

/** A live heading is shown in whole degrees; a locked or typed one keeps its decimal. */
export function selectDisplayedHeading(state: CompassState): number {
  const isLive = state.sensorStatus === 'active' && !state.measurement;
  return isLive ? roundHeading(state.headingDegrees, 0) : state.headingDegrees;
}

/** Returns the heading that the user locked or, without a sensor, set manually. */
export function selectChosenFacing(state: CompassState): HeadingMeasurement | undefined {
  if (state.sensorStatus === 'unavailable') {
    return { headingDegrees: state.headingDegrees, spreadDegrees: 0 };
  }
  return state.measurement ?? undefined;
}

export function selectReadingStatus(state: CompassState): ReadingStatus {
  const { sensorStatus, measurement, tilt } = state;
  if (sensorStatus === 'starting') return 'starting';
  if (sensorStatus === 'unavailable') return 'manual';

  const spreadDegrees = measurement?.spreadDegrees ?? 0;
  const isNearBoundary =
    findHeadingAcrossBoundary(selectDisplayedHeading(state), spreadDegrees) !== null;
  if (spreadDegrees > MAX_STEADY_SPREAD_DEGREES) return 'unsteady';
  if (measurement) return isNearBoundary ? 'lockedNearBoundary' : 'locked';
  if (!isLevel(tilt)) return 'tilted';
  return isNearBoundary ? 'nearBoundary' : 'ready';
}
