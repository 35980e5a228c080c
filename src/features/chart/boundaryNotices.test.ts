import fc from 'fast-check';

import {
  BIRTH_PLACES,
  birthArbitrary,
  createBirth,
  formatPillars,
} from '../../../test/support/births';
import { formatPillar } from '../cycle';
import { computeChart, findBoundaryNotices } from '.';

function findNotice(kind, birthDate, birthTime, overrides = {}) {
  const birth = createBirth({ ...BIRTH_PLACES.hangzhou, birthDate, birthTime, ...overrides });
  const notice = findBoundaryNotices(birth).find(candidate => candidate.kind === kind);
  const changes = notice?.changes.map(
    ({ position, alternative }) => `${position} ${formatPillar(alternative)}`,
  );
  return notice && { ...notice, changes };
}

test('a birth far from every boundary has no notice', () => {
  expect(
    findBoundaryNotices(createBirth({ ...BIRTH_PLACES.hangzhou, birthDate: '1988-02-10' })),
  ).toEqual([]);
});

test('reports the hour that clock time would give', () => {
  expect(findNotice('time_basis', '1978-08-20', '07:30', BIRTH_PLACES.kualaLumpur)).toMatchObject({
    timeBasis: 'clock',
    changes: ['hour 戊辰'],
  });
});

test('under clock time, reports the hour that solar time would give', () => {
  const overrides = { ...BIRTH_PLACES.kualaLumpur, timeBasis: 'clock' };

  expect(findNotice('time_basis', '1978-08-20', '07:30', overrides)).toMatchObject({
    timeBasis: 'true_solar',
    changes: ['hour 丁卯'],
  });
});

test('reports the day that the other day boundary would give', () => {
  expect(findNotice('day_boundary', '2025-01-13', '23:30')).toMatchObject({
    dayBoundary: 'midnight',
    changes: ['day 壬午'],
  });
});

test.each([
  ['10:50', ['hour 丙午']],
  ['11:00', ['hour 乙巳']],
  ['11:10', ['hour 乙巳']],
  ['22:55', ['day 癸未', 'hour 壬子']],
])('%s is near an hour boundary, beyond which lies %j', (birthTime, expected) => {
  expect(findNotice('near_hour', '2025-01-13', birthTime, { timeBasis: 'clock' }).changes).toEqual(
    expected,
  );
});

test.each(['10:49', '11:11'])('%s is too far from an hour boundary for a notice', birthTime => {
  expect(findNotice('near_hour', '2025-01-13', birthTime, { timeBasis: 'clock' })).toBeUndefined();
});

test('a birth shortly before Lichun reports the next year and month', () => {
  expect(findNotice('near_term', '2024-02-04', '16:00')).toMatchObject({
    termIndex: 2,
    distanceMin: 28,
    changes: ['year 甲辰', 'month 丙寅'],
  });
});

test('a birth shortly after a 节 reports the previous month', () => {
  expect(findNotice('near_term', '1997-07-07', '10:00').changes).toEqual(['month 丙午']);
});

test('a birth over an hour from a 节 has no term notice', () => {
  expect(findNotice('near_term', '2024-02-04', '15:26')).toBeUndefined();
});

test('an unknown time on the date of a 节 reports the other possibility', () => {
  expect(findNotice('term_on_date', '2024-02-04', null)).toMatchObject({
    clockTime: '16:27',
    alternativeSide: 'after',
    changes: ['year 甲辰', 'month 丙寅'],
  });
});

test('the date of a 节 is taken in the zone of the birth', () => {
  // Lichun of 2026 is on 4 February in China and on 3 February in Brazil.
  expect(findNotice('term_on_date', '2026-02-03', null, BIRTH_PLACES.saoPaulo)).toBeDefined();
  expect(findNotice('term_on_date', '2026-02-04', null, BIRTH_PLACES.saoPaulo)).toBeUndefined();
});

test('a time basis notice exists exactly when the two bases give different pillars', () => {
  fc.assert(
    fc.property(birthArbitrary, birth => {
      const [solarPillars, clockPillars] = ['true_solar', 'clock'].map(timeBasis =>
        formatPillars(computeChart({ ...birth, timeBasis }).pillars),
      );
      const hasNotice = findBoundaryNotices(birth).some(notice => notice.kind === 'time_basis');

      expect(hasNotice).toBe(solarPillars !== clockPillars);
    }),
    { seed: 1, numRuns: 500 },
  );
});
