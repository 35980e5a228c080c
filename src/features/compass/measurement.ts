import { convertToDegrees, convertToRadians, getShortestArcDegrees, roundHeading } from './angles';
import { SAMPLE_INTERVAL_MS } from './sample';

export type HeadingMeasurement = {
  headingDegrees: number;
  /** The root mean square of the samples' deviations from headingDegrees. */
  spreadDegrees: number;
};

const MEASUREMENT_WINDOW_MS = 1500;

/** The number of recent samples that one measurement averages. */
export const MEASUREMENT_SAMPLE_COUNT = MEASUREMENT_WINDOW_MS / SAMPLE_INTERVAL_MS;

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the circular mean and the spread, both to 0.1°. The mean of 359 and 1 is 0, not 180. */
export function measureHeading(samplesDegrees: readonly number[]): HeadingMeasurement {
  if (samplesDegrees.length === 0) {
    throw new RangeError('samplesDegrees must contain at least 1 heading, received 0');
  }
  const samplesRadians = samplesDegrees.map(convertToRadians);
  const meanDegrees = convertToDegrees(
    Math.atan2(getMean(samplesRadians.map(Math.sin)), getMean(samplesRadians.map(Math.cos))),
  );
  const variance = getMean(
    samplesDegrees.map(degrees => getShortestArcDegrees(meanDegrees, degrees) ** 2),
  );
  return {
    headingDegrees: roundHeading(meanDegrees, 1),
    spreadDegrees: Number(Math.sqrt(variance).toFixed(1)),
  };
}
