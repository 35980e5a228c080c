import { getShortestArcDegrees, normalizeDegrees, roundHeading } from './angles';

test.each([
  [-90, 270],
  [360, 0],
  [-360, 0],
  [725, 5],
  [172.3, 172.3],
  [-1e-15, 0],
])('%d° normalizes to %d°', (degrees, expected) => {
  expect(normalizeDegrees(degrees)).toBe(expected);
});

test.each([
  [359, 1, 2],
  [1, 359, -2],
  [719, 1, 2],
  [10, 170, 160],
])('the shortest arc from %d° to %d° is %d°', (fromDegrees, toDegrees, expected) => {
  expect(getShortestArcDegrees(fromDegrees, toDegrees)).toBe(expected);
});

test('a heading never rounds up to a full turn', () => {
  expect(roundHeading(359.7, 0)).toBe(0);
});
