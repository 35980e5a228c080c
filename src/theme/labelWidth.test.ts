import { estimateMinLabelWidth, getFittingFontScale } from './labelWidth';

test('the longest word sets the width, because a label wraps at spaces and hyphens', () => {
  expect(estimateMinLabelWidth(['Yang-Metall', 'Direct Resource'], 1)).toBe(
    estimateMinLabelWidth(['Resource'], 1),
  );
});

test('the width is proportional to fontScale', () => {
  expect(estimateMinLabelWidth(['Horse'], 2)).toBe(2 * estimateMinLabelWidth(['Horse'], 1));
});

test.each([
  [10, 1],
  [1000, 2],
])('getFittingFontScale clamps the scale for a width of %d to %d', (width, expected) => {
  expect(getFittingFontScale('Blickrichtung', width, 'caption')).toBe(expected);
});

test('getFittingFontScale enlarges a label until its longest word nearly fills the width', () => {
  const fontScale = getFittingFontScale('Deine Blickrichtung', 150, 'caption');
  const labelWidth = estimateMinLabelWidth(['Blickrichtung'], fontScale);
  expect(labelWidth).toBeGreaterThan(130);
  expect(labelWidth).toBeLessThan(150);
});
