/** Both angles are 0 for a phone that lies flat and face up. */
export type Tilt = {
  /** Positive when the top edge is raised; 90 for an upright phone. */
  pitchDegrees: number;
  /** Positive when the right edge is raised. */
  rollDegrees: number;
};

/** One reading of the sensors. Headings are clockwise from magnetic north, in [0, 360). */
export type CompassSample = {
  /** The heading of the phone's top edge. */
  headingDegrees: number;
  /** The heading of the back camera, or null in a pose where it cannot be determined. */
  cameraHeadingDegrees: number | null;
  tilt: Tilt;
  needsCalibration: boolean;
};

export const SAMPLE_INTERVAL_MS = 50;
