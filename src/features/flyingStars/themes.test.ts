import { computeFlyingStarChart } from './chart';
import { getPalaceTheme, isTimelyStar, listSuitableDirections } from './themes';

test.each([
  [8, [1, 8, 9]],
  [9, [1, 9]],
  [5, [5, 6, 7]],
])('the timely stars of period %i are %j', (period, expected) => {
  const stars = [1, 2, 3, 4, 5, 6, 7, 8, 9].filter(star => isTimelyStar(star, period));

  expect(stars).toEqual(expected);
});

test.each([
  [9, 1, 'thriving'],
  [9, 7, 'restful'],
  [6, 1, 'lively'],
  [3, 4, 'neutral'],
  [2, 5, 'quiet'],
] as const)(
  'mountain star %i with water star %i is %s in period 9',
  (mountainStar, waterStar, expected) => {
    expect(getPalaceTheme({ baseStar: 1, mountainStar, waterStar }, 9)).toBe(expected);
  },
);

test('a palace is judged for the current period', () => {
  const stars = { baseStar: 4, mountainStar: 8, waterStar: 8 } as const;

  expect(getPalaceTheme(stars, 8)).toBe('thriving');
  expect(getPalaceTheme(stars, 9)).toBe('neutral');
});

test('a bedroom suits the directions with a timely mountain star', () => {
  const chart = computeFlyingStarChart({ period: 8, facingDegrees: 165 });

  expect(listSuitableDirections(chart, 'bedroom', 9)).toEqual(['NE', 'S']);
});
