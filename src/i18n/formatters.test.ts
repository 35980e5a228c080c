import { createFormatters } from './formatters';

test.each([
  ['en', [], '7 January 2027'],
  ['en', ['en-US'], 'January 7, 2027'],
  ['de', ['en-US'], '7. Januar 2027'],
  ['zh-Hant', ['zh-Hant-HK'], '2027年1月7日'],
])('formatDate follows %s on a device with %j', (language, deviceLanguageTags, expected) => {
  expect(createFormatters(language, deviceLanguageTags).formatDate('2027-01-07')).toBe(expected);
});

test('Thai dates use the Gregorian year', () => {
  expect(createFormatters('th', []).formatDate('2027-01-07')).toContain('2027');
});

test.each([
  ['en', ['en-US'], 0],
  ['en', ['en-GB'], 1],
  ['ja', [], 0],
  ['ru', ['en-US'], 1],
  ['pt-BR', ['pt-BR'], 0],
])(
  'the first weekday of %s on a device with %j is %i',
  (language, deviceLanguageTags, expected) => {
    expect(createFormatters(language, deviceLanguageTags).firstWeekday).toBe(expected);
  },
);

test('formatNumber uses the decimal separator of the language', () => {
  expect(createFormatters('de', []).formatNumber(1234.5, 1)).toBe('1.234,5');
});

test.each([
  [4, '+4'],
  [-4, '−4'],
])('formatDelta formats %i as %s', (value, expected) => {
  expect(createFormatters('en', []).formatDelta(value)).toBe(expected);
});

test('formatDate capitalises a leading weekday but not a month inside the date', () => {
  const { formatDate } = createFormatters('ru', []);
  expect(formatDate('2027-01-07', 'weekdayDayMonth')).toBe('Четверг, 7 января');
});
