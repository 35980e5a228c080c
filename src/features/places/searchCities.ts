import { foldText } from '../text';
import { loadCityTable, readChineseName, readCity, type City } from './cityTable';
import {
  createAreaFlags,
  findAreas,
  listLargestCities,
  matchCities,
  MAX_RESULT_COUNT,
  type CityMatch,
} from './matchCities';
import { WEIGHT_PER_DECADE } from './nameIndex';
import { readPackedItem } from './packedList';
import { listQueryVariants } from './queryVariants';
import { isChineseText, createSearchKey } from './searchKey';

const MAX_AREA_WORD_COUNT = 3;
const MIN_LISTED_AREA_KEY_LENGTH = 4;
const MIN_AREA_CITY_COUNT = 3;
/** Search keys have no spaces; this ranks George Town above Georgetown for "george town". */
const SAME_SPELLING_BONUS = 0.7 * WEIGHT_PER_DECADE;

/** Matches "springfield, illinois, usa". The first qualifier that leaves any city applies. */
function matchQualifiedName(key: string, areaKeys: string[]): CityMatch[] {
  for (const areaKey of areaKeys) {
    for (const match of ['exact', 'prefix'] as const) {
      const matches = matchCities(key, findAreas(areaKey, match));
      if (matches.length > 0) {
        return matches;
      }
    }
  }
  return [];
}

/** Matches "george town malaysia" and "miami fl usa": the last words name areas. */
function matchTrailingArea(wordKeys: string[]): CityMatch[] {
  for (let count = Math.min(MAX_AREA_WORD_COUNT, wordKeys.length - 1); count > 0; count--) {
    const nameKeys = wordKeys.slice(0, -count);
    const areaKey = wordKeys.slice(-count).join('');
    const matches = matchQualifiedName(nameKeys.join(''), [areaKey]);
    if (matches.length > 0) {
      return matches;
    }
    if (findAreas(areaKey, 'exact').size > 0) {
      return matchTrailingArea(nameKeys);
    }
  }
  return [];
}

/** Matches "山东省菏泽市曹县": Chinese and Japanese addresses name the larger areas first. */
function matchLeadingArea(key: string): CityMatch[] {
  if (!isChineseText(key)) {
    return [];
  }
  for (let areaLength = key.length - 1; areaLength >= 2; areaLength--) {
    const areaIndexes = findAreas(key.slice(0, areaLength), 'exact');
    if (areaIndexes.size > 0) {
      const remainder = key.slice(areaLength);
      const matches = matchCities(remainder, areaIndexes);
      return matches.length > 0 ? matches : matchLeadingArea(remainder);
    }
  }
  return [];
}

function splitIntoKeys(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map(createSearchKey)
    .filter(key => key !== '');
}

/** Returns the matches of the first matcher that has any. */
function matchQuery(queryVariant: string): CityMatch[] {
  const [nameKey = '', ...qualifierKeys] = splitIntoKeys(queryVariant, /,/);
  const wordKeys = splitIntoKeys(queryVariant, /[, ]/);
  const [firstWordKey = '', ...otherWordKeys] = wordKeys;
  const key = wordKeys.join('');
  const matchers = [
    () => matchQualifiedName(nameKey, qualifierKeys),
    () => matchCities(key),
    () => matchLeadingArea(key),
    () => matchTrailingArea(wordKeys),
    // "Россия, Москва" and "경기도 수원".
    () => matchCities(otherWordKeys.join(''), findAreas(firstWordKey, 'exact')),
  ];
  for (const runMatcher of matchers) {
    const matches = runMatcher();
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

/** Orders matches for display. A whole Chinese name keeps the script in which it was typed. */
function readMatchedCities(matches: CityMatch[], query: string): City[] {
  const foldedQuery = foldText(query);
  return matches
    .map(({ index, nameIndex, cityIndex, score }) => {
      const name = readPackedItem(index.names, nameIndex);
      const isSameSpelling = foldText(name) === foldedQuery;
      return {
        city: readCity(cityIndex, isSameSpelling && isChineseText(query) ? query : name),
        score: score + (isSameSpelling ? SAME_SPELLING_BONUS : 0),
      };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ city }) => city);
}

/** Returns the largest cities of the area that query names, unless a matched city lies in it. */
function readAreaCities(matches: CityMatch[], query: string): City[] {
  const key = createSearchKey(query);
  const isChinese = isChineseText(key);
  if (!isChinese && key.length < MIN_LISTED_AREA_KEY_LENGTH) {
    return [];
  }
  const areaIndexes = findAreas(key, 'exact');
  const areaFlags = createAreaFlags(areaIndexes);
  const { regionIndexes } = loadCityTable();
  if (matches.some(match => areaFlags[regionIndexes.charCodeAt(match.cityIndex)])) {
    return [];
  }
  return listLargestCities(areaIndexes)
    .slice(0, Math.max(MIN_AREA_CITY_COUNT, MAX_RESULT_COUNT - matches.length))
    .map(cityIndex => readCity(cityIndex, isChinese ? readChineseName(cityIndex) : ''));
}

/**
 * Returns the best cities for a query in any script, optionally qualified by a country or region.
 * The name of a country or region ("Sabah", "山东") also lists its largest cities.
 */
export function searchCities(query: string): City[] {
  for (const variant of listQueryVariants(query)) {
    const matches = matchQuery(variant);
    const cities = [
      ...readMatchedCities(matches, query.trim()),
      ...readAreaCities(matches, variant),
    ];
    if (cities.length > 0) {
      return cities;
    }
  }
  return [];
}
