import { getPalaceRows } from './layout';

test('a south-facing home has the traditional layout', () => {
  expect(getPalaceRows('S')).toEqual([
    ['SE', 'S', 'SW'],
    ['E', 'C', 'W'],
    ['NE', 'N', 'NW'],
  ]);
});

test('the facing palace is at the top and the sitting palace at the bottom', () => {
  expect(getPalaceRows('NW').map(row => row[1])).toEqual(['NW', 'C', 'SE']);
});
