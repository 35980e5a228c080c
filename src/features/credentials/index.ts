export {
  CREDENTIAL_LIMITS,
  findInvalidFields,
  normalizeEmail,
  type CredentialField,
  type Credentials,
  type SignInMode,
} from './credentials';
