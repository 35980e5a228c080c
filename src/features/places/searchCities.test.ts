import fc from 'fast-check';
import { describeCity, findNearestCity, getCountryName, isKnownTimeZone, searchCities } from '.';
import { LANGUAGES } from '../../i18n/languages';
import { loadCityTable, readCity } from './cityTable';
import { readPackedItem } from './packedList';
import { createSearchKey } from './searchKey';

describe('searchCities', () => {
  test.each([
    ['北京', 'Beijing'],
    ['臺北', 'Taipei'],
    ['서울', 'Seoul'],
    ['Москва', 'Moscow'],
    ['กรุงเทพ', 'Bangkok'],
    ['ha noi', 'Hanoi'],
    ['HÀ NỘI', 'Hanoi'],
    ['Bombay', 'Mumbai'],
    ['xian', 'Xi’an'],
    ['munchen', 'Munich'],
    ['Ｔｏｋｙｏ', 'Tokyo'],
    ['槟城', 'George Town'],
    ['Penang', 'George Town'],
    ['新北', 'Banqiao'],
    ['Ipoh City', 'Ipoh'],
    ['lon', 'London'],
    ['kuala', 'Kuala Lumpur'],
  ])('"%s" finds %s first', (query, latinName) => {
    expect(searchCities(query)[0].latinName).toBe(latinName);
  });

  test.each([
    ['george town', 'Penang'],
    ['springfield, il', 'Illinois'],
    ['Springfield, Oregon, USA', 'Oregon'],
    ['paris texas', 'Texas'],
    ['london, kanada', 'Ontario'],
    ['london, can', 'Ontario'],
    ['Miami FL USA', 'Florida'],
    ['Mt Vernon NY', 'New York'],
    ['Recife-PE', 'Pernambuco'],
    ['Torino (TO)', 'Piedmont'],
    ['Victoria BC', 'British Columbia'],
    ['Campinas/SP', 'São Paulo'],
    ['Santa Maria - RS', 'Rio Grande do Sul'],
    ['Канада, Лондон', 'Ontario'],
    ['神奈川県横浜市', 'Kanagawa'],
    ['경기도 수원시', 'Gyeonggi-do'],
    ['Jawa Barat', 'West Java'],
    ['辽宁 朝阳', '辽宁省'],
    ['朝阳，北京', '北京市'],
    ['中国山东省菏泽市曹县', '山东省'],
  ])('"%s" selects the city in %s', (query, regionName) => {
    expect(searchCities(query)[0].regionName).toBe(regionName);
  });

  test.each([
    ['г. Москва', 'Moscow'],
    ['Kab. Bogor', 'Bogor'],
    ['TP. Đà Nẵng', 'Da Nang'],
    ['จังหวัดนนทบุรี', 'Mueang Nonthaburi'],
  ])('ignores the division type in "%s"', (query, latinName) => {
    expect(searchCities(query)[0]).toMatchObject({ latinName });
  });

  test.each([
    ['台北市大安區', 'Taipei'],
    ['서울특별시 강남구', 'Seoul'],
    ['Paris 15e', 'Paris'],
  ])('finds the city of the unlisted district "%s"', (query, latinName) => {
    expect(searchCities(query)[0]).toMatchObject({ latinName });
  });

  test('gives Kinmen only the zone of Taipei', () => {
    expect(searchCities('金門縣')).toMatchObject([{ tzName: 'Asia/Taipei' }]);
  });

  test('returns the coordinates and zone of a city', () => {
    expect(searchCities('George Town, Malaysia')).toMatchObject([
      { name: 'George Town', lat: 5.4112, lng: 100.3354, tzName: 'Asia/Kuala_Lumpur' },
    ]);
  });

  test('ignores a qualifier that it does not know', () => {
    expect(searchCities('Sydney, Bondi')[0].countryCode).toBe('AU');
  });

  test.each(['Bombay', '臺北', '台北'])('shows the name %s as it was typed', query => {
    expect(searchCities(query)[0].name).toBe(query);
  });

  test('lists the largest cities of a named region', () => {
    expect(searchCities('Sabah').map(city => city.name)).toContain('Kota Kinabalu');
  });

  test('locates a county without coordinates at its prefecture seat', () => {
    const [{ lat, lng }] = searchCities('菏泽');

    expect(searchCities('曹县')[0]).toMatchObject({ lat, lng, isApproximate: true });
  });

  test('gives Xinjiang the zone of Beijing', () => {
    expect(searchCities('乌鲁木齐')[0].tzName).toBe('Asia/Shanghai');
  });

  test('lists a city once when several of its names match', () => {
    expect(
      searchCities('mos').filter(city => city.latinName === 'Moscow' && city.countryCode === 'RU'),
    ).toHaveLength(1);
  });

  test.each(['', '  ', ',', '.*', '|', 'zzzzqqq', 'Santa Zzzzqqq'])(
    'finds nothing for "%s"',
    query => {
      expect(searchCities(query)).toEqual([]);
    },
  );

  test('finds any city by its name and region', () => {
    const cityIndex = fc.nat(loadCityTable().latitudes.length - 1);

    fc.assert(
      fc.property(
        cityIndex.map(index => readCity(index)),
        ({ name, regionName, countryCode, lat, lng }) => {
          expect(searchCities(`${name}, ${regionName ?? countryCode}`)).toContainEqual(
            expect.objectContaining({ lat, lng }),
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('the city table', () => {
  test('is sorted by the current search key', () => {
    const { cityNameIndexes, areaNameIndex } = loadCityTable();

    const unsortedKeys = [...cityNameIndexes, areaNameIndex].flatMap(({ names, targets }) =>
      Array.from(targets, (_target, index) => createSearchKey(readPackedItem(names, index))).filter(
        (key, index, keys) => key < keys[index - 1],
      ),
    );

    expect(unsortedKeys).toEqual([]);
  });

  test('uses only zones of the time zone table', () => {
    expect(loadCityTable().tzNames.filter(tzName => !isKnownTimeZone(tzName))).toEqual([]);
  });

  test.each(LANGUAGES)('has every country name in %s', language => {
    expect(
      loadCityTable().areas.filter(area => !getCountryName(area.countryCode, language)),
    ).toEqual([]);
  });
});

describe('findNearestCity', () => {
  test('returns the city beside the coordinates', () => {
    expect(findNearestCity(-33.868, 151.207).tzName).toBe('Australia/Sydney');
  });

  test('measures across the antimeridian', () => {
    expect(findNearestCity(-16.6, -179.95).countryCode).toBe('FJ');
  });

  test('rejects coordinates out of range', () => {
    expect(() => findNearestCity(91, 0)).toThrow(RangeError);
  });
});

test('describeCity adds the main name, the region and the translated country', () => {
  expect(describeCity(searchCities('Bombay')[0], 'de')).toBe('Mumbai, Maharashtra, Indien');
});
