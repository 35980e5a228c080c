import { areaList } from '@vant/area-data';
import { pinyin } from 'pinyin-pro';
import { createSearchKey } from '../../../src/features/places/searchKey';
import type { SourceCity } from './geoNames';

export type ChineseProvince = {
  regionName: string;
  chineseName: string;
  /** The names that can precede a county in an address: the province's and its prefectures'. */
  addressNames: string[];
};

/** Division codes from 71 are Taiwan, Hong Kong and Macao, whose GeoNames rows are all kept. */
const FIRST_NON_MAINLAND_CODE = '71';
/** Listed under Quanzhou, but Kinmen has its own row, in the zone Asia/Taipei. */
const KINMEN_CODE = '350527';
const MUNICIPALITY_REGION_NAMES: Record<string, string> = {
  11: 'Beijing',
  12: 'Tianjin',
  31: 'Shanghai',
  50: 'Chongqing',
};
/** Entries of the prefecture list that group counties which belong to no prefecture. */
const COUNTY_GROUP_NAME = /直辖|^县$/;
/** Its cities lie up to 8 degrees from Ürümqi, too far for an approximate row. */
const XINJIANG_COUNTY_GROUP_CODE = '659000';
const AUTONOMOUS_DIVISION_NAME =
  /^(.{2,}?)(?:.族|蒙古|朝鲜|土家|布依|哈尼|傈僳|拉祜|纳西|仡佬|仫佬|毛南|独龙|裕固|撒拉|保安|锡伯|维吾尔|哈萨克|塔吉克|达斡尔|柯尔克孜)/;

function listDivisions(divisions: Record<string, string>, codePrefix: string): [string, string][] {
  return Object.entries(divisions).filter(
    ([code]) =>
      code.startsWith(codePrefix) && code < FIRST_NON_MAINLAND_CODE && code !== KINMEN_CODE,
  );
}

/** Removes the division type and any nationality: 菏泽市 gives 菏泽, 延边朝鲜族自治州 延边. 曹县 stays. */
function getShortName(name: string): string {
  const autonomousMatch = AUTONOMOUS_DIVISION_NAME.exec(name);
  if (autonomousMatch) {
    return autonomousMatch[1];
  }
  const shortName = name.replace(/(自治[区州县旗]|地区|新区|[省市县区盟旗])$/, '');
  return shortName.length > 1 ? shortName : name;
}

function romanizeName(name: string): string {
  const letters = pinyin(name, { toneType: 'none', separator: '' });
  return letters[0].toUpperCase() + letters.slice(1);
}

/** Returns the candidate with the division's Chinese name, or else the town with its pinyin. */
function findSeat(divisionName: string, candidates: SourceCity[]): SourceCity | undefined {
  const findByName = (cities: SourceCity[], name: string): SourceCity | undefined => {
    const key = createSearchKey(name);
    return (
      cities.find(city => createSearchKey(city.name) === key) ??
      cities.find(city => city.alternateNames.some(alternate => createSearchKey(alternate) === key))
    );
  };
  const shortName = getShortName(divisionName);
  // Townships (PPLA4) often share a name with an unrelated county.
  const towns = candidates.filter(city => city.featureCode !== 'PPLA4');
  return (
    findByName(candidates, divisionName) ??
    findByName(towns, shortName) ??
    findByName(towns, romanizeName(shortName))
  );
}

/** Names the seats of one prefecture and its counties; returns the counties that have no row. */
function addPrefectureNames(
  code: string,
  name: string,
  provinceCities: SourceCity[],
): SourceCity[] {
  const prefectureCities = provinceCities.filter(city => city.subregionCode === code.slice(0, 4));
  const candidates =
    prefectureCities.length > 0
      ? [...prefectureCities, ...provinceCities.filter(city => city.subregionCode === '')]
      : provinceCities;
  const seat =
    findSeat(name, candidates) ??
    candidates.find(city => /^PPLA2?$/.test(city.featureCode)) ??
    candidates[0];
  if (!COUNTY_GROUP_NAME.test(name)) {
    seat.addedNames.push(name, getShortName(name));
  }
  return listDivisions(areaList.county_list, code.slice(0, 4)).flatMap(([, countyName]) => {
    const addedNames = [countyName, getShortName(countyName)];
    const latinName = romanizeName(getShortName(countyName));
    const countySeat = findSeat(countyName, candidates);
    countySeat?.addedNames.push(...addedNames, latinName);
    return countySeat || code === XINJIANG_COUNTY_GROUP_CODE
      ? []
      : [
          {
            ...seat,
            name: latinName,
            alternateNames: [],
            addedNames,
            featureCode: 'PPLA3',
            population: 0,
            isApproximate: true,
          },
        ];
  });
}

/**
 * Adds the official Chinese name of each mainland prefecture and county to its seat in cities.
 * Returns the provinces, and an approximate row at the prefecture seat for each remaining county.
 */
export function addChineseDivisions(cities: SourceCity[]): {
  provinces: ChineseProvince[];
  approximateCities: SourceCity[];
} {
  const chineseCities = cities
    .filter(city => city.countryCode === 'CN')
    .sort((first, second) => second.population - first.population);
  const provinces: ChineseProvince[] = [];
  const approximateCities: SourceCity[] = [];
  for (const [provinceCode, chineseName] of listDivisions(areaList.province_list, '')) {
    const codePrefix = provinceCode.slice(0, 2);
    const regionName =
      MUNICIPALITY_REGION_NAMES[codePrefix] ??
      chineseCities.find(city => city.subregionCode === `${codePrefix}01`)?.regionName;
    const provinceCities = chineseCities.filter(city => city.regionName === regionName);
    const prefectures = listDivisions(areaList.city_list, codePrefix);
    approximateCities.push(
      ...prefectures.flatMap(([code, name]) => addPrefectureNames(code, name, provinceCities)),
    );
    const addressNames = [chineseName, ...prefectures.map(([, name]) => name)]
      .filter(name => !COUNTY_GROUP_NAME.test(name))
      .flatMap(name => [name, getShortName(name)]);
    provinces.push({ regionName, chineseName, addressNames });
  }
  return { provinces, approximateCities };
}
