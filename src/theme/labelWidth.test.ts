import { estimateMinLabelWidth } from './labelWidth';

test('the longest word sets the width, because a label wraps at spaces and hyphens', () => {
  expect(estimateMinLabelWidth(['Yang-Metall', 'Direct Resource'], 1)).toBe(
    estimateMinLabelWidth(['Resource'], 1),
  );
});

test('the width is proportional to fontScale', () => {
  expect(estimateMinLabelWidth(['Horse'], 2)).toBe(2 * estimateMinLabelWidth(['Horse'], 1));
});
