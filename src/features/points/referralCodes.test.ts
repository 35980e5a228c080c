import {
  createReferralCode,
  isReferralCodeWellFormed,
  normalizeReferralCode,
} from './referralCodes';

test.each([
  'abcd2345',
  ' AbCd 2345\n',
  'ABCD-2345',
  'abcd–2345',
  '“ABCD2345”。',
  '\u200bABCD2345',
  'ａｂｃｄ\u3000２３４５',
])('%p is normalised to the stored code', input => {
  expect(normalizeReferralCode(input)).toBe('ABCD2345');
});

test('a generated code is well formed at both ends of the alphabet', () => {
  const codes = [createReferralCode(() => 0), createReferralCode(length => length - 1)];

  expect(codes.map(isReferralCodeWellFormed)).toEqual([true, true]);
});
