import { computeGrids, getNumberElement, getNumberRating } from './grids';

test.each([
  [[7], [8], { heaven: 8, person: 15, earth: 9, outer: 2, total: 15 }],
  [[5, 10], [6], { heaven: 15, person: 16, earth: 7, outer: 6, total: 21 }],
  [[15, 17], [9, 10], { heaven: 32, person: 26, earth: 19, outer: 25, total: 51 }],
  [[4], [3, 5, 7], { heaven: 5, person: 7, earth: 15, outer: 13, total: 19 }],
])(
  'surname strokes %j and given-name strokes %j give %j',
  (surnameCounts, givenCounts, expected) => {
    expect(computeGrids(surnameCounts, givenCounts)).toEqual(expected);
  },
);

test.each([
  [81, 81],
  [82, 2],
  [162, 2],
])('a sum of %i gives the number %i', (sum, expectedNumber) => {
  expect(computeGrids([30], [30, sum - 60]).total).toBe(expectedNumber);
});

test('the last digit gives the element', () => {
  expect([11, 12, 23, 24, 35, 36, 47, 48, 59, 60].map(getNumberElement).join(' ')).toBe(
    'wood wood fire fire earth earth metal metal water water',
  );
});

test.each([
  [24, 'auspicious'],
  [81, 'auspicious'],
  [30, 'mixed'],
  [34, 'demanding'],
])('%i is rated %s', (number, expectedRating) => {
  expect(getNumberRating(number)).toBe(expectedRating);
});
