/** Writes src/data/places/cities.json and countries/<language>.json. Run generateTextFolding first. */
import { COORDINATE_SCALE, type Area, type CityTable } from '../../src/features/places/cityTable';
import { isChineseText } from '../../src/features/places/searchKey';
import { LANGUAGES } from '../../src/i18n/languages';
import { ADDED_CITY_NAMES, ADDED_COUNTRY_NAMES } from './cities/addedNames';
import { listAddedRegionNames } from './cities/addedRegionNames';
import { addChineseDivisions, type ChineseProvince } from './cities/chineseDivisions';
import { getRankingPopulation, listNameEntries } from './cities/cityNames';
import { readCountryNames } from './cities/countryNames';
import { readSourceCities, type SourceCity } from './cities/geoNames';
import {
  packIntegers,
  packList,
  packNameIndex,
  sortNameEntries,
  type NameEntry,
} from './cities/packing';
import { writeTable } from './writeTable';

type AreaColumns = Pick<CityTable, 'areas' | 'areaNameIndex' | 'countryIndexes' | 'regionIndexes'>;
type NameColumns = Pick<CityTable, 'cityNameIndexes' | 'latinNamePositions'>;

const ASCII_TEXT = /^[ -~]+$/;
const MIN_POPULATION = 15000;
const FULLY_LISTED_COUNTRY_CODES = ['TW', 'HK', 'MO', 'SG', 'MY', 'BN', 'VN', 'TH', 'KR'];
const CAPITAL_FEATURE = /^PPL[CA]$/;
const SEAT_FEATURES_BY_COUNTRY: Record<string, RegExp> = { CN: /^PPLA[23]$/, ID: /^PPLA[234]$/ };

const countryNamesByLanguage = LANGUAGES.map(readCountryNames);

function isListed(city: SourceCity): boolean {
  return (
    city.population >= MIN_POPULATION ||
    city.addedNames.length > 0 ||
    FULLY_LISTED_COUNTRY_CODES.includes(city.countryCode) ||
    CAPITAL_FEATURE.test(city.featureCode) ||
    SEAT_FEATURES_BY_COUNTRY[city.countryCode]?.test(city.featureCode) === true
  );
}

/** Adds each entry of ADDED_CITY_NAMES to the first city of that name. */
function addCommonNames(cities: SourceCity[]): void {
  for (const [cityKey, names] of Object.entries(ADDED_CITY_NAMES)) {
    const city = cities.find(({ countryCode, name }) => `${countryCode} ${name}` === cityKey);
    if (!city) {
      throw new Error(`ADDED_CITY_NAMES has a key that matches no city: ${cityKey}`);
    }
    city.addedNames.push(...names);
  }
}

function listCountryNames(countryCode: string): string[] {
  return [
    countryCode,
    ...countryNamesByLanguage.map(names => names[countryCode]),
    ...(ADDED_COUNTRY_NAMES[countryCode] ?? []),
  ];
}

function buildAreaColumns(cities: SourceCity[], provinces: ChineseProvince[]): AreaColumns {
  const areas: Area[] = [];
  const entries: NameEntry[] = [];
  const areaIndexes: Record<string, Record<string, number>> = {};

  function registerArea(area: Area, names: string[]): void {
    const indexesByName = (areaIndexes[area.countryCode] ??= {});
    if (!(area.name in indexesByName)) {
      const target = areas.push(area) - 1;
      indexesByName[area.name] = target;
      entries.push(...[...new Set(names)].map(name => ({ name, target, weight: 1 })));
    }
  }

  const citiesByCountry = [...cities].sort((first, second) =>
    first.countryCode.localeCompare(second.countryCode, 'en'),
  );
  for (const { countryCode, regionCode, regionName } of citiesByCountry) {
    const province = provinces.find(item => countryCode === 'CN' && item.regionName === regionName);
    registerArea({ countryCode, name: '' }, listCountryNames(countryCode));
    registerArea({ countryCode, name: regionName, chineseName: province?.chineseName }, [
      regionName,
      ...(countryCode === 'US' ? [regionCode] : []),
      ...(province?.addressNames ?? []),
      ...listAddedRegionNames(countryCode, regionName),
    ]);
  }
  return {
    areas,
    areaNameIndex: packNameIndex(sortNameEntries(entries)),
    countryIndexes: packIntegers(cities.map(city => areaIndexes[city.countryCode][''])),
    regionIndexes: packIntegers(cities.map(city => areaIndexes[city.countryCode][city.regionName])),
  };
}

function buildNameColumns(cities: SourceCity[]): NameColumns {
  const entries = sortNameEntries(cities.flatMap(listNameEntries));
  const asciiEntries = entries.filter(entry => ASCII_TEXT.test(entry.name));
  const otherEntries = entries.filter(entry => !ASCII_TEXT.test(entry.name));
  const latinNamePositions: number[] = [];
  [...asciiEntries, ...otherEntries].forEach(({ name, target }, position) => {
    if (name === cities[target].name) {
      latinNamePositions[target] = position;
    }
  });
  return {
    cityNameIndexes: [packNameIndex(asciiEntries), packNameIndex(otherEntries)],
    latinNamePositions,
  };
}

function buildCityTable(): CityTable {
  const sourceCities = readSourceCities().sort(
    (first, second) => getRankingPopulation(second) - getRankingPopulation(first),
  );
  addCommonNames(sourceCities);
  const { provinces, approximateCities } = addChineseDivisions(sourceCities);
  const cities = [...sourceCities.filter(isListed), ...approximateCities];
  const tzNames = [...new Set(cities.map(city => city.tzName))];
  return {
    chineseNames: packList(
      cities.map(city => [...city.addedNames, ...city.alternateNames].find(isChineseText) ?? ''),
    ),
    latitudes: cities.map(city => Math.round(city.lat * COORDINATE_SCALE)),
    longitudes: cities.map(city => Math.round(city.lng * COORDINATE_SCALE)),
    zoneIndexes: packIntegers(cities.map(city => tzNames.indexOf(city.tzName))),
    locatedCityCount: cities.length - approximateCities.length,
    tzNames,
    ...buildNameColumns(cities),
    ...buildAreaColumns(cities, provinces),
  };
}

writeTable('places/cities.json', buildCityTable());
LANGUAGES.forEach((language, index) =>
  writeTable(`places/countries/${language}.json`, countryNamesByLanguage[index]),
);
