import { createReportKey, parseReportKey } from './reportKeys';

test.each([
  ['natal_self', { kind: 'natal', profileId: 'self' }],
  ['natal_friend_2027', { kind: 'natal', profileId: 'friend_2027' }],
  ['annual_a-b_c_2027', { kind: 'annual', profileId: 'a-b_c', year: 2027 }],
])('%s converts to and from its subject', (reportKey, subject) => {
  expect(parseReportKey(reportKey)).toEqual(subject);
  expect(createReportKey(subject)).toBe(reportKey);
});

test.each(['', 'natal_', 'natal_a/b', 'annual_self', 'annual_self_02027', 'monthly_self'])(
  '%p is not a report key',
  reportKey => {
    expect(parseReportKey(reportKey)).toBeNull();
  },
);
