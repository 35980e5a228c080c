import { isMembershipActive, isRenewalCheckDue } from './user';

const NOW_MS = Date.parse('2027-01-07T12:00Z');
const MS_PER_HOUR = 3_600_000;

test('a membership ends at its expiry instant', () => {
  expect(isMembershipActive(NOW_MS + 1, NOW_MS)).toBe(true);
  expect(isMembershipActive(NOW_MS, NOW_MS)).toBe(false);
});

test.each([
  ['was never bought', null, false],
  ['expires in two days', NOW_MS + 48 * MS_PER_HOUR, false],
  ['expires in an hour', NOW_MS + MS_PER_HOUR, true],
  ['has expired', NOW_MS - MS_PER_HOUR, true],
])('the renewal check for a membership that %s', (_description, membershipUntilMs, expected) => {
  expect(isRenewalCheckDue(membershipUntilMs, NOW_MS)).toBe(expected);
});
