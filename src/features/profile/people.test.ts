import { countSavedPeople, searchPeople, sortPeople } from '.';

const PROFILES = [
  { id: 'chen', name: '陳美玲', placeName: '臺北' },
  { id: 'self', name: 'Zoe', placeName: 'Ipoh' },
  { id: 'duc', name: 'Nguyễn Đức', placeName: 'Hanoi' },
];

test('sortPeople lists the account holder before the others', () => {
  const sortedProfiles = sortPeople(PROFILES, (first, second) => (first < second ? -1 : 1));

  expect(sortedProfiles.map(profile => profile.id)).toEqual(['self', 'duc', 'chen']);
});

test.each([
  ['words in any order without diacritics', 'duc nguyen', 'duc'],
  ['the other Chinese script', '陈', 'chen'],
  ['the birth place', 'IPOH', 'self'],
])('searchPeople matches %s', (_kind, query, id) => {
  expect(searchPeople(PROFILES, query)).toMatchObject([{ id }]);
});

test('countSavedPeople excludes the account holder', () => {
  expect(countSavedPeople(PROFILES)).toBe(2);
});
