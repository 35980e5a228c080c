import { WEIGHT_PER_DECADE } from '../../../src/features/places/nameIndex';
import { createSearchKey } from '../../../src/features/places/searchKey';
import type { SourceCity } from './geoNames';
import type { NameEntry } from './packing';

/** Many seats have population 0 in GeoNames. These values rank them. */
const MIN_POPULATION_BY_FEATURE: Record<string, number> = {
  PPLC: 40000,
  PPLA: 40000,
  PPLA2: 20000,
  PPLA3: 15000,
};
const MIN_POPULATION = 2000;
const CAPITAL_FACTOR = 2;
/** Latin alternate names include obsolete and foreign spellings, so they rank below main names. */
const LATIN_ALTERNATE_PENALTY = 1.6 * WEIGHT_PER_DECADE;
const MAX_NAME_LENGTH = 20;
/** Machine transliterations (lower case), airport codes, and names with digits or annotations. */
const UNUSABLE_NAME = /^[a-z]|^[A-Z]{2,4}$|[\d|()[\]/?،]| - |\p{Cf}/u;
/** "Municipality" or "district", with which GeoNames begins many Thai names. */
const THAI_DIVISION_TYPE = /^(เทศบาล(นคร|เมือง|ตำบล)|อำเภอ)/;
const ABBREVIATED_WORDS = [
  ['Saint ', 'St. '],
  ['Fort ', 'Ft. '],
  ['Mount ', 'Mt. '],
];

/** "Mount Vernon" gives "Mt. Vernon", and "St. Louis" gives "Saint Louis". */
function listOtherSpellings(name: string): string[] {
  return ABBREVIATED_WORDS.flatMap(spellings => {
    const prefix = spellings.find(spelling => name.replace('-', ' ').startsWith(spelling));
    return prefix
      ? spellings
          .filter(spelling => spelling !== prefix)
          .map(spelling => spelling + name.slice(prefix.length))
      : [];
  });
}

export function getRankingPopulation({ population, featureCode }: SourceCity): number {
  const minimum = MIN_POPULATION_BY_FEATURE[featureCode] ?? MIN_POPULATION;
  return Math.max(population, minimum) * (featureCode === 'PPLC' ? CAPITAL_FACTOR : 1);
}

/** Returns one entry per distinct search key among the names of city. */
export function listNameEntries(city: SourceCity, cityIndex: number): NameEntry[] {
  const weight = Math.round(WEIGHT_PER_DECADE * Math.log10(getRankingPopulation(city)));
  const mainEntries = [city.name, ...city.addedNames].map(name => ({ name, weight }));
  const alternateEntries = [...city.alternateNames, ...listOtherSpellings(city.name)]
    .map(name => name.replace(THAI_DIVISION_TYPE, ''))
    .filter(name => name.length <= MAX_NAME_LENGTH && !UNUSABLE_NAME.test(name))
    // Longest first, so that a spelling with diacritics is kept rather than its ASCII copy.
    .sort((first, second) => Buffer.byteLength(second) - Buffer.byteLength(first))
    .map(name => ({
      name,
      weight: weight - (/\p{Script=Latin}/u.test(name) ? LATIN_ALTERNATE_PENALTY : 1),
    }));
  const entriesByKey = new Map<string, NameEntry>();
  for (const entry of [...mainEntries, ...alternateEntries]) {
    const key = createSearchKey(entry.name);
    if (!entriesByKey.has(key)) {
      entriesByKey.set(key, { ...entry, target: cityIndex });
    }
  }
  return [...entriesByKey.values()];
}
