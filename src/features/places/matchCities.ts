import { loadCityTable } from './cityTable';
import { findNameRange, WEIGHT_PER_DECADE, type NameIndex } from './nameIndex';
import { PACKED_BLOCK_SIZE } from './packedList';

export type CityMatch = { cityIndex: number; score: number; index: NameIndex; nameIndex: number };

export const MAX_RESULT_COUNT = 12;

/** A whole name outranks the prefix of a city up to about 30 times as populous. */
const EXACT_MATCH_BONUS = 1.5 * WEIGHT_PER_DECADE;

/** Returns the indexes of the countries and regions whose name equals or begins with key. */
export function findAreas(key: string, match: 'exact' | 'prefix'): Set<number> {
  const { areaNameIndex } = loadCityTable();
  const { start, exactEnd, end } = findNameRange(areaNameIndex, key);
  const areaIndexes = new Set<number>();
  for (let nameIndex = start; nameIndex < (match === 'exact' ? exactEnd : end); nameIndex++) {
    areaIndexes.add(areaNameIndex.targets.charCodeAt(nameIndex));
  }
  return areaIndexes;
}

/** Returns a flag per area: 1 for each of areaIndexes, and for the regions of its countries. */
export function createAreaFlags(areaIndexes: Set<number>): Uint8Array {
  const { areas } = loadCityTable();
  const areaFlags = new Uint8Array(areas.length);
  for (const areaIndex of areaIndexes) {
    const { name, countryCode } = areas[areaIndex];
    let endIndex = areaIndex + 1;
    while (name === '' && areas[endIndex]?.countryCode === countryCode) {
      endIndex++;
    }
    areaFlags.fill(1, areaIndex, endIndex);
  }
  return areaFlags;
}

/** Inserts match into matches, which stays sorted by score, bounded, and unique by city. */
function insertMatch(matches: CityMatch[], match: CityMatch): void {
  const duplicateIndex = matches.findIndex(other => other.cityIndex === match.cityIndex);
  if (duplicateIndex >= 0) {
    if (matches[duplicateIndex].score >= match.score) {
      return;
    }
    matches.splice(duplicateIndex, 1);
  }
  let insertionIndex = matches.length;
  while (insertionIndex > 0 && matches[insertionIndex - 1].score < match.score) {
    insertionIndex--;
  }
  matches.splice(insertionIndex, 0, match);
  matches.length = Math.min(matches.length, MAX_RESULT_COUNT);
}

/** Returns the best cities with a name that begins with key, optionally within areaIndexes. */
export function matchCities(key: string, areaIndexes?: Set<number>): CityMatch[] {
  const matches: CityMatch[] = [];
  if (key === '' || areaIndexes?.size === 0) {
    return matches;
  }
  const { cityNameIndexes, regionIndexes } = loadCityTable();
  const areaFlags = areaIndexes && createAreaFlags(areaIndexes);
  // Metro turns each use of an import into a require call, which is too slow for this loop.
  const blockSize = PACKED_BLOCK_SIZE;
  let scoreThreshold = 0;
  for (const index of cityNameIndexes) {
    const { start, exactEnd, end } = findNameRange(index, key);
    const { targets, weights, blockMaxWeights } = index;
    const getBonus = (nameIndex: number): number => (nameIndex < exactEnd ? EXACT_MATCH_BONUS : 0);
    for (let blockStart = start - (start % blockSize); blockStart < end; blockStart += blockSize) {
      const maxScore = blockMaxWeights.charCodeAt(blockStart / blockSize) + getBonus(blockStart);
      if (maxScore <= scoreThreshold) {
        continue;
      }
      const blockEnd = Math.min(end, blockStart + blockSize);
      for (let nameIndex = Math.max(start, blockStart); nameIndex < blockEnd; nameIndex++) {
        const cityIndex = targets.charCodeAt(nameIndex);
        if (areaFlags && !areaFlags[regionIndexes.charCodeAt(cityIndex)]) {
          continue;
        }
        const score = weights.charCodeAt(nameIndex) + getBonus(nameIndex);
        if (score > scoreThreshold) {
          insertMatch(matches, { cityIndex, score, index, nameIndex });
          scoreThreshold = matches[MAX_RESULT_COUNT - 1]?.score ?? 0;
        }
      }
    }
  }
  return matches;
}

/** Returns the indexes of the most populous cities of the given countries and regions. */
export function listLargestCities(areaIndexes: Set<number>): number[] {
  const { areas, regionIndexes, countryIndexes } = loadCityTable();
  const cityIndexes = new Set<number>();
  for (const areaIndex of areaIndexes) {
    const column = areas[areaIndex].name === '' ? countryIndexes : regionIndexes;
    const codeUnit = String.fromCharCode(areaIndex);
    let cityIndex = column.indexOf(codeUnit);
    for (let count = 0; cityIndex >= 0 && count < MAX_RESULT_COUNT; count++) {
      cityIndexes.add(cityIndex);
      cityIndex = column.indexOf(codeUnit, cityIndex + 1);
    }
  }
  return [...cityIndexes].sort((first, second) => first - second);
}
