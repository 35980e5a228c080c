import { isClaimDateAccepted } from './claims';

const OLD_ACCOUNT_CREATED_AT = '2020-01-01T00:00Z';

test.each([
  ['2027-01-08', '2027-01-07T09:59Z', false],
  ['2027-01-08', '2027-01-07T10:00Z', true],
  ['2026-12-07', '2027-01-07T11:59Z', true],
  ['2026-12-07', '2027-01-07T12:00Z', false],
])('a claim for %s at %s is accepted: %s', (localDate, now, expected) => {
  expect(isClaimDateAccepted(localDate, Date.parse(OLD_ACCOUNT_CREATED_AT), Date.parse(now))).toBe(
    expected,
  );
});

test("the window starts on the account's creation date in the westernmost time zone", () => {
  const createdAtMs = Date.parse('2027-01-07T11:00Z');

  expect(isClaimDateAccepted('2027-01-06', createdAtMs, createdAtMs)).toBe(true);
  expect(isClaimDateAccepted('2027-01-05', createdAtMs, createdAtMs)).toBe(false);
});
