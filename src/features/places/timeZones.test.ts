import { findUtcOffsets, formatUtcOffset, isDstOffset, searchTimeZones } from '.';
import { readVectors } from '../../../test/support/vectors';

describe('findUtcOffsets', () => {
  test.each(readVectors('clock_transitions.jsonl'))(
    'reports the $kind in $input.tzName on $input.birthDate',
    ({ input, kind, candidateOffsetsMin }) => {
      expect(findUtcOffsets(input.tzName, input.birthDate, input.birthTime)).toEqual({
        kind,
        candidateOffsetsMin,
      });
    },
  );

  test('returns the offset of every chart vector', () => {
    const vectors = readVectors('chart.jsonl');

    const offsets = vectors.map(
      ({ input }) =>
        findUtcOffsets(input.tzName, input.birthDate, input.birthTime ?? '12:00')
          .candidateOffsetsMin,
    );

    expect(offsets).toEqual(vectors.map(({ expected }) => [expected.utcOffsetMin]));
  });

  test.each([
    ['a historical offset', 'Asia/Kuala_Lumpur', '1978-08-20', 450],
    ['the zone’s own history before 1970', 'Europe/Oslo', '1960-07-01', 120],
    ['local mean time rounded to a minute', 'Asia/Shanghai', '1900-01-01', 486],
    ['the last supported year', 'America/New_York', '2100-07-01', -240],
    ['a link name', 'Asia/Calcutta', '1990-06-15', 330],
    ['a zone without transitions', 'UTC', '1990-06-15', 0],
  ])('resolves %s', (_kind, tzName, date, expectedOffsetMin) => {
    expect(findUtcOffsets(tzName, date, '12:00')).toEqual({
      kind: 'unique',
      candidateOffsetsMin: [expectedOffsetMin],
    });
  });

  test.each([
    ['gap', '2021-03-14', ['01:59', '02:00', '02:59', '03:00']],
    ['fold', '2021-11-07', ['00:59', '01:00', '01:59', '02:00']],
  ])('a %s includes its first minute and excludes its end', (kind, date, times) => {
    const kinds = times.map(time => findUtcOffsets('America/New_York', date, time).kind);

    expect(kinds).toEqual(['unique', kind, kind, 'unique']);
  });

  test('reports a day skipped at the date line as a gap', () => {
    expect(findUtcOffsets('Pacific/Apia', '2011-12-30', '12:00')).toEqual({
      kind: 'gap',
      candidateOffsetsMin: [-600, 840],
    });
  });

  test.each(['Mars/Olympus', 'constructor', ''])('rejects the unknown zone "%s"', tzName => {
    expect(() => findUtcOffsets(tzName, '1990-06-15', '12:00')).toThrow(/tzName must be/);
  });

  test('rejects a malformed time', () => {
    expect(() => findUtcOffsets('UTC', '1990-06-15', '25:00')).toThrow(RangeError);
  });

  test('rejects an impossible date', () => {
    expect(() => findUtcOffsets('UTC', '1990-02-30', '12:00')).toThrow(RangeError);
  });

  test.each(['1850-07-01', '2150-07-01'])('rejects %s, which the table does not cover', date => {
    expect(() => findUtcOffsets('America/New_York', date, '12:00')).toThrow(/^date.*1900-2100/);
  });
});

test.each([
  ['a Chinese summer of the DST years', true, 'Asia/Shanghai', '1990-06-15', 540],
  ['an offset that the zone did not have', false, 'Asia/Shanghai', '1990-06-15', 480],
  ['an Irish summer', true, 'Europe/Dublin', '1990-06-15', 60],
  ['an Irish winter', false, 'Europe/Dublin', '1990-01-15', 0],
])('isDstOffset for %s is %s', (_kind, expected, tzName, date, utcOffsetMin) => {
  expect(isDstOffset(tzName, date, '12:00', utcOffsetMin)).toBe(expected);
});

test('formatUtcOffset shows minutes only when there are any', () => {
  expect([480, 450, 0, -210].map(formatUtcOffset)).toEqual([
    'UTC+8',
    'UTC+7:30',
    'UTC+0',
    'UTC−3:30',
  ]);
});

test.each([
  ['asia/kuch', 'Asia/Kuching'],
  ['new york', 'America/New_York'],
  ['calcutta', 'Asia/Kolkata'],
  ['urumqi', 'Asia/Urumqi'],
  ['北京', 'Asia/Shanghai'],
])('searchTimeZones for "%s" starts with %s', (query, tzName) => {
  expect(searchTimeZones(query)[0]).toBe(tzName);
});
