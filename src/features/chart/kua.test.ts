import { createBirth } from '../../../test/support/births';
import { computeChart } from './computeChart';
import { getKuaNumber, listKuaDirections } from './kua';

test.each([
  [1990, 'male', 1],
  [1985, 'female', 9],
  [2000, 'male', 9],
  [2000, 'female', 6],
])('the year %i gives a %s the Kua number %i', (year, gender, expected) => {
  expect(getKuaNumber(year, gender)).toBe(expected);
});

test.each([
  ['male', 2, 1986],
  ['female', 8, 1990],
])('for a %s the centre number becomes %i', (gender, expected, year) => {
  expect(getKuaNumber(year, gender)).toBe(expected);
});

test('a birth before Lichun takes the Kua number of the previous year', () => {
  expect(computeChart(createBirth({ birthDate: '1991-02-01', gender: 'male' })).kuaNumber).toBe(1);
});

test.each([
  [1, 'SE E S N W NW NE SW'],
  [8, 'SW NW W NE S E N SE'],
])('Kua %i ranks the directions %s', (kuaNumber, expected) => {
  expect(listKuaDirections(kuaNumber).map(({ direction }) => direction)).toEqual(
    expected.split(' '),
  );
});

test.each([1, 3, 4, 9])('Kua %i favours the four directions of the east group', kuaNumber => {
  const favorable = listKuaDirections(kuaNumber).filter(({ isFavorable }) => isFavorable);

  expect(favorable.map(({ direction }) => direction).sort()).toEqual(['E', 'N', 'S', 'SE']);
});
