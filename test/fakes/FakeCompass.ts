import { MEASUREMENT_SAMPLE_COUNT, type CompassSample } from '../../src/features/compass';
import type { Compass, CompassListener } from '../../src/services/compass';

/** A compass that emits on subscription and on demand. It starts level and pointing north. */
export class FakeCompass implements Compass {
  private listeners = new Set<CompassListener>();
  private isAvailable = true;
  private sample: CompassSample = {
    headingDegrees: 0,
    cameraHeadingDegrees: 0,
    tilt: { pitchDegrees: 0, rollDegrees: 0 },
    needsCalibration: false,
  };

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: CompassListener): () => void {
    this.listeners.add(listener);
    this.notifyListener(listener);
    return () => void this.listeners.delete(listener);
  }

  setAvailable(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    this.emitSample({});
  }

  /** Emits one sample: the previous one with changes applied. */
  emitSample(changes: Partial<CompassSample>): void {
    this.sample = { ...this.sample, ...changes };
    this.listeners.forEach(listener => this.notifyListener(listener));
  }

  /** Repeats a sample for a whole measurement window, as a stationary phone does. */
  emitSteadySamples(changes: Partial<CompassSample>): void {
    for (let index = 0; index < MEASUREMENT_SAMPLE_COUNT; index++) {
      this.emitSample(changes);
    }
  }

  private notifyListener(listener: CompassListener): void {
    if (this.isAvailable) {
      listener.onSample(this.sample);
    } else {
      listener.onUnavailable();
    }
  }
}
