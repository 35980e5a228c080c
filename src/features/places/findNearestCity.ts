import { COORDINATE_SCALE, loadCityTable, readCity, type City } from './cityTable';

const RADIANS_PER_DEGREE = Math.PI / 180;
const RADIANS_PER_UNIT = RADIANS_PER_DEGREE / COORDINATE_SCALE;

/** Returns the city at the smallest great-circle distance from lat and lng, in degrees. */
export function findNearestCity(lat: number, lng: number): City {
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    throw new RangeError(`lat and lng must be within ±90 and ±180, received ${lat}, ${lng}`);
  }
  const { latitudes, longitudes, locatedCityCount } = loadCityTable();
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lngRadians = lng * RADIANS_PER_DEGREE;
  const latCosine = Math.cos(latRadians);
  let nearestIndex = 0;
  let nearestAngle = Math.PI;
  for (let cityIndex = 0; cityIndex < locatedCityCount; cityIndex++) {
    const cityLatRadians = latitudes[cityIndex] * RADIANS_PER_UNIT;
    const latDifference = cityLatRadians - latRadians;
    // The latitude difference is a lower bound of the angle and needs no trigonometry.
    if (latDifference >= nearestAngle || latDifference <= -nearestAngle) {
      continue;
    }
    const lngDifference = longitudes[cityIndex] * RADIANS_PER_UNIT - lngRadians;
    const haversine =
      Math.sin(latDifference / 2) ** 2 +
      latCosine * Math.cos(cityLatRadians) * Math.sin(lngDifference / 2) ** 2;
    const angle = 2 * Math.asin(Math.sqrt(haversine));
    if (angle < nearestAngle) {
      nearestIndex = cityIndex;
      nearestAngle = angle;
    }
  }
  return readCity(nearestIndex);
}
