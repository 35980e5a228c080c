export {
  findUtcOffsets,
  getZoneOffsetMin,
  isDstOffset,
  isKnownTimeZone,
  type UtcOffsetLookup,
} from './timeZones';
export { formatUtcOffset } from './utcOffsetText';
export type { City } from './cityTable';
export { getCountryName } from './countryNames';
export { findNearestCity } from './findNearestCity';
export { searchCities } from './searchCities';
export { searchTimeZones } from './searchTimeZones';
export { describeCity } from './describeCity';
