import { parseHeading } from './parseHeading';

test.each(['172.5', ' 172,5 ', '１７２．５', '172.5°', '172。5 度', '172.54'])(
  'parses %j',
  text => {
    expect(parseHeading(text)).toBe(172.5);
  },
);

test('accepts a decimal separator that has no digit after it yet', () => {
  expect(parseHeading('172.')).toBe(172);
});

test('reads a full turn as north', () => {
  expect(parseHeading('360')).toBe(0);
});

test.each(['', ' ', 'south', '-5', '360.1', '1e2', '1.2.3', '1 2'])('rejects %j', text => {
  expect(parseHeading(text)).toBeNull();
});
