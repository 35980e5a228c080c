export type IdentityProviderName = 'google' | 'apple';

/** An OpenID Connect ID token. rawNonce is the unhashed nonce of an Apple request. */
export type IdentityToken = { idToken: string; rawNonce?: string };

export interface IdentityProvider {
  /** Shows the provider's sign-in sheet. Resolves to null when the user cancels. */
  requestToken(): Promise<IdentityToken | null>;
}

/** A provider is null where it is unsupported or not configured; its button is then omitted. */
export type IdentityProviders = Record<IdentityProviderName, IdentityProvider | null>;
