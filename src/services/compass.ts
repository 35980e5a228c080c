import type { CompassSample } from '../features/compass';

export type CompassListener = {
  /** Called every SAMPLE_INTERVAL_MS, also while the phone is stationary. */
  onSample: (sample: CompassSample) => void;
  /** Called when the device has no working compass. Samples still follow if it was only slow. */
  onUnavailable: () => void;
};

export interface Compass {
  /** Starts the sensors and returns a function that stops them. Supports one listener at a time. */
  subscribe(listener: CompassListener): () => void;
}
