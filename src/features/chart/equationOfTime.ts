import { MS_PER_DAY } from '../calendar';

export const MINUTES_PER_DEGREE = 4;

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const MS_PER_CENTURY = 36_525 * MS_PER_DAY;
const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Returns apparent minus mean solar time in minutes, by equation 28.3 of Meeus, Astronomical
 * Algorithms. On 1992-10-13 at 00:00 it is +13.71.
 */
export function getEquationOfTimeMin(instantMs: number): number {
  const centuries = (instantMs - J2000_MS) / MS_PER_CENTURY;
  const meanLongitude = (280.46646 + 36_000.76983 * centuries) * RADIANS_PER_DEGREE;
  const meanAnomaly = (357.52911 + 35_999.05029 * centuries) * RADIANS_PER_DEGREE;
  const eccentricity = 0.016708634 - 0.000042037 * centuries;
  const obliquity = (23.4392911 - 0.0130042 * centuries) * RADIANS_PER_DEGREE;
  const obliquityFactor = Math.tan(obliquity / 2) ** 2;

  const angleRadians =
    obliquityFactor * Math.sin(2 * meanLongitude) -
    2 * eccentricity * Math.sin(meanAnomaly) +
    4 * eccentricity * obliquityFactor * Math.sin(meanAnomaly) * Math.cos(2 * meanLongitude) -
    0.5 * obliquityFactor ** 2 * Math.sin(4 * meanLongitude) -
    1.25 * eccentricity ** 2 * Math.sin(2 * meanAnomaly);
  return (angleRadians / RADIANS_PER_DEGREE) * MINUTES_PER_DEGREE;
}
