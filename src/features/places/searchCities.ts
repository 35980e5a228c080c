import { foldText } from '../text';
import { readChineseName, readCity, type City } from './cityTable';
import {
  createAreaFilter,
  findAreas,
  listLargestCities,
  matchCities,
  MAX_RESULT_COUNT,
  type CityMatch,
} from './matchCities';
import { WEIGHT_PER_DECADE } from './nameIndex';
import { readPackedItem } from './packedList';
import { isChineseText, createSearchKey } from './searchKey';

const MAX_AREA_WORD_COUNT = 3;
const MIN_LISTED_AREA_KEY_LENGTH = 4;
const MIN_AREA_CITY_COUNT = 3;
/** Search keys have no spaces; this ranks George Town above Georgetown for "george town". */
const SAME_SPELLING_BONUS = 0.7 * WEIGHT_PER_DECADE;
/** "City", "county" and "district" in English, Chinese, Japanese and (decomposed) Korean. */
const ADMINISTRATIVE_SUFFIX = new RegExp(foldText('(city|[市县区镇町]|특별시|광역시|시|군)$'));

/** Matches "springfield, illinois, usa". The first qualifier that leaves any city applies. */
function matchQualifiedName(name: string, qualifiers: string[]): CityMatch[] {
  const key = createSearchKey(name);
  for (const areaKey of qualifiers.map(createSearchKey)) {
    for (const match of ['exact', 'prefix'] as const) {
      const matches = matchCities(key, findAreas(areaKey, match));
      if (matches.length > 0) {
        return matches;
      }
    }
  }
  return [];
}

/** Matches "george town malaysia": the last words name a country or region. */
function matchTrailingArea(foldedQuery: string): CityMatch[] {
  const words = foldedQuery.split(' ').filter(word => createSearchKey(word) !== '');
  for (let count = Math.min(MAX_AREA_WORD_COUNT, words.length - 1); count > 0; count--) {
    const matches = matchQualifiedName(words.slice(0, -count).join(''), [
      words.slice(-count).join(''),
    ]);
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

/** Matches "山东省菏泽市曹县": Chinese addresses name the larger areas first. */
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

/** Returns the matches of the first matcher that has any. */
function matchQuery(foldedQuery: string): CityMatch[] {
  const [name = '', ...qualifiers] = foldedQuery
    .split(/[,、]/)
    .filter(part => createSearchKey(part) !== '');
  const key = createSearchKey(foldedQuery);
  const matchers = [
    () => matchQualifiedName(name, qualifiers),
    () => matchCities(key),
    () => matchLeadingArea(key),
    () => matchTrailingArea(name),
    () => matchCities(createSearchKey(name).replace(ADMINISTRATIVE_SUFFIX, '')),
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
  if (matches.map(match => match.cityIndex).some(createAreaFilter(areaIndexes))) {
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
  const matches = matchQuery(foldText(query));
  return [...readMatchedCities(matches, query.trim()), ...readAreaCities(matches, query)];
}
