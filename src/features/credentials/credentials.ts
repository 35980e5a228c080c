export const CREDENTIAL_LIMITS = {
  maxEmailLength: 254,
  minPasswordLength: 8,
  maxPasswordLength: 128,
} as const;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export type SignInMode = 'signIn' | 'register' | 'reset';
export type Credentials = { email: string; password: string };
export type CredentialField = keyof Credentials;

/** Sign-in accepts any password, because the reset page applies Firebase's own minimum. */
const MIN_PASSWORD_LENGTHS: Record<SignInMode, number> = {
  signIn: 1,
  register: CREDENTIAL_LIMITS.minPasswordLength,
  reset: 0,
};

/** Converts full-width characters and the ideographic full stop, which CJK keyboards produce. */
export function normalizeEmail(input: string): string {
  return input.normalize('NFKC').replace(/。/g, '.').trim().toLowerCase();
}

export function findInvalidFields(
  mode: SignInMode,
  { email, password }: Credentials,
): CredentialField[] {
  const invalidFields: CredentialField[] = [];
  if (!EMAIL_PATTERN.test(email)) {
    invalidFields.push('email');
  }
  if (password.length < MIN_PASSWORD_LENGTHS[mode]) {
    invalidFields.push('password');
  }
  return invalidFields;
}
