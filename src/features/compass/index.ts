export { getShortestArcDegrees, normalizeDegrees, roundHeading } from './angles';
export { MEASUREMENT_SAMPLE_COUNT, measureHeading, type HeadingMeasurement } from './measurement';
export {
  getCameraElevationDegrees,
  getCameraHeadingFromField,
  getCameraHeadingFromQuaternion,
  getMagnitude,
  getTilt,
  isLevel,
  type Quaternion,
  type Vector,
} from './pose';
export { SAMPLE_INTERVAL_MS, type CompassSample, type Tilt } from './sample';
