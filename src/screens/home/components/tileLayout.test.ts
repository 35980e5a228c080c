import { selectTileLayout } from './tileLayout';

test.each([
  [430, 80, 'horizontal'],
  [360, 80, 'horizontal'],
  [360, 100, 'vertical'],
  [320, 20, 'vertical'],
  [320, 160, 'fullWidth'],
])('a window of %i dp with titles of %i dp has the %s layout', (width, titleWidth, expected) => {
  expect(selectTileLayout(width, titleWidth)).toBe(expected);
});
