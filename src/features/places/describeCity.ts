import type { City } from './cityTable';
import { getCountryName } from './countryNames';

/** Returns the names that tell city from others of its name: "Mumbai, Maharashtra, India" for Bombay. */
export function describeCity(city: City, language: string): string {
  const names = new Set([
    city.latinName,
    city.regionName,
    getCountryName(city.countryCode, language),
  ]);
  return [...names].filter(name => name !== null && name !== city.name).join(', ');
}
