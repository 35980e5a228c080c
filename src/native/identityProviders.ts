import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { IdentityProvider, IdentityProviders, IdentityToken } from '../services/identity';

type GoogleClientIds = { googleWebClientId?: string; googleIosClientId?: string };

async function requestGoogleToken(): Promise<IdentityToken | null> {
  await GoogleSignin.hasPlayServices();
  // Without this, Android reuses the previous Google account instead of showing the chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  const { idToken } = response.data;
  if (!idToken) {
    throw new Error('Google sign-in returned no idToken; webClientId must be a web OAuth client');
  }
  return { idToken };
}

async function requestAppleToken(): Promise<IdentityToken | null> {
  try {
    const { identityToken, nonce } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken) {
      throw new Error('Apple sign-in returned no identityToken');
    }
    // The library sends the SHA-256 of the nonce to Apple and returns the original.
    return { idToken: identityToken, rawNonce: nonce };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

function createGoogleProvider({
  googleWebClientId,
  googleIosClientId,
}: GoogleClientIds): IdentityProvider | null {
  if (!googleWebClientId || (Platform.OS === 'ios' && !googleIosClientId)) {
    return null;
  }
  GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
  return { requestToken: requestGoogleToken };
}

export function createIdentityProviders(clientIds: GoogleClientIds): IdentityProviders {
  return {
    google: createGoogleProvider(clientIds),
    apple: appleAuth.isSupported ? { requestToken: requestAppleToken } : null,
  };
}
