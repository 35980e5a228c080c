import {
  createUserWithEmailAndPassword,
  OAuthProvider,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  type Auth,
} from 'firebase/auth';
import type { Credentials } from '../../features/credentials';
import type { IdentityProviderName, IdentityToken } from '../identity';
import { toBackendError } from './errors';
import { runWithTimeout } from './requests';

const PROVIDER_IDS: Record<IdentityProviderName, string> = {
  google: 'google.com',
  apple: 'apple.com',
};

export async function registerWithPassword(
  auth: Auth,
  { email, password }: Credentials,
): Promise<void> {
  await runWithTimeout(() => createUserWithEmailAndPassword(auth, email, password));
}

export async function signInWithPassword(
  auth: Auth,
  { email, password }: Credentials,
): Promise<void> {
  await runWithTimeout(() => signInWithEmailAndPassword(auth, email, password));
}

export async function signInWithIdentityToken(
  auth: Auth,
  providerName: IdentityProviderName,
  token: IdentityToken,
): Promise<void> {
  const credential = new OAuthProvider(PROVIDER_IDS[providerName]).credential(token);
  await runWithTimeout(() => signInWithCredential(auth, credential));
}

/** Also resolves for an unregistered email, so the result does not reveal who has an account. */
export async function requestPasswordReset(
  auth: Auth,
  email: string,
  language: string,
): Promise<void> {
  auth.languageCode = language;
  try {
    await runWithTimeout(() => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (toBackendError(error).reason !== 'invalid_credentials') {
      throw error;
    }
  }
}
