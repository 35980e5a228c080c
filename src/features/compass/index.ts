export {
  convertToDegrees,
  convertToRadians,
  FULL_TURN_DEGREES,
  getShortestArcDegrees,
  normalizeDegrees,
  roundHeading,
} from './angles';
export { MEASUREMENT_SAMPLE_COUNT, measureHeading } from './measurement';
export type { HeadingMeasurement } from './measurement';
export {
  DIRECTION_SPAN_DEGREES,
  DIRECTIONS,
  findHeadingAcrossBoundary,
  findMountain,
  getMountain,
  getMountainOffsetDegrees,
  getOppositeMountain,
  MOUNTAIN_SPAN_DEGREES,
  MOUNTAINS,
} from './mountains';
export type { Direction, Mountain } from './mountains';
export { HEADING_TEXT_MAX_LENGTH, parseHeading } from './parseHeading';
export {
  getCameraElevationDegrees,
  getCameraHeadingFromField,
  getCameraHeadingFromQuaternion,
  getMagnitude,
  getTilt,
  isLevel,
} from './pose';
export type { Quaternion, Vector } from './pose';
export { SAMPLE_INTERVAL_MS } from './sample';
export type { CompassSample, Tilt } from './sample';
export { DIRECTION_BY_TRIGRAM, getDirectionTrigram } from './trigrams';
export { getPreviewPointsPerDegree } from './projection';
