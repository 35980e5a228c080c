import type {
  IdentityProvider,
  IdentityProviderName,
  IdentityToken,
} from '../../src/services/identity';

/** Issues unsigned JSON claims as the ID token. The Auth emulator accepts them; production does not. */
class FakeIdentityProvider implements IdentityProvider {
  outcome: 'success' | 'cancelled' | 'failed' = 'success';

  constructor(public email: string) {}

  async requestToken(): Promise<IdentityToken | null> {
    if (this.outcome === 'failed') {
      throw new Error('FakeIdentityProvider.outcome is failed');
    }
    if (this.outcome === 'cancelled') {
      return null;
    }
    return {
      idToken: JSON.stringify({ sub: this.email, email: this.email, email_verified: true }),
    };
  }
}

export function createFakeIdentityProviders(): Record<IdentityProviderName, FakeIdentityProvider> {
  return {
    google: new FakeIdentityProvider('google-user@example.com'),
    apple: new FakeIdentityProvider('apple-user@example.com'),
  };
}
