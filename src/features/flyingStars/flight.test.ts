import { getAnnualStar, getHomePalace } from './flight';

test('home palaces form the Luo Shu square', () => {
  const palaces = [1, 2, 3, 4, 5, 6, 7, 8, 9].map(getHomePalace);

  expect(palaces).toEqual(['N', 'SW', 'E', 'SE', 'C', 'NW', 'W', 'NE', 'S']);
});

test.each([
  [2025, 2],
  [2026, 1],
  [2027, 9],
])('the annual centre star of %i is %i', (solarYear, expected) => {
  expect(getAnnualStar(solarYear, 'C')).toBe(expected);
});

test('annual stars fly forward', () => {
  expect(getAnnualStar(2026, 'S')).toBe(5);
});
