/** Omits 0, 1, I, L and O, which are easily misread. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
/** U+2000 to U+206F holds dashes, quotation marks and zero-width characters. */
const SEPARATOR_PATTERN = /[\s.,'"。\u2000-\u206f-]/g;

/** mutual_invite: the code belongs to an account that this account invited. */
export type ReferralStatus = 'none' | 'applied' | 'unknown_code' | 'own_code' | 'mutual_invite';

/** getRandomIndex returns an integer from 0 to length - 1. */
export function createReferralCode(getRandomIndex: (length: number) => number): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(getRandomIndex(CODE_ALPHABET.length)),
  ).join('');
}

/** Converts a typed code to its stored form: upper case, half-width, without spaces or punctuation. */
export function normalizeReferralCode(input: string): string {
  const code = input.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
  // Input of only punctuation stays non-empty, so that it is reported as an unknown code.
  return code || input.trim();
}

export function isReferralCodeWellFormed(normalizedCode: string): boolean {
  return CODE_PATTERN.test(normalizedCode);
}
