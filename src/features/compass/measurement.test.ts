import { measureHeading } from './measurement';

test('samples on both sides of north average to north', () => {
  expect(measureHeading([359, 1])).toEqual({ headingDegrees: 0, spreadDegrees: 1 });
});

test('identical samples have no spread', () => {
  expect(measureHeading([172.4, 172.4, 172.4])).toEqual({
    headingDegrees: 172.4,
    spreadDegrees: 0,
  });
});

test('the spread is the root mean square deviation', () => {
  expect(measureHeading([86, 90, 90, 94]).spreadDegrees).toBe(2.8);
});

test('rejects an empty sample list', () => {
  expect(() => measureHeading([])).toThrow(RangeError);
});
