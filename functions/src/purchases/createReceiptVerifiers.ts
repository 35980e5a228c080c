import { GoogleAuth } from 'google-auth-library';

import { createAppStoreVerifier } from './appStoreVerifier';
import { createGooglePlayVerifier } from './googlePlayVerifier';
import type { ReceiptVerifiers } from './receiptVerifier';

const PUBLISHER_API_BASE_URL = 'https://androidpublisher.googleapis.com';
const PUBLISHER_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Returns a verifier for each store that is configured in variables (see .env.example). */
export function createReceiptVerifiers(variables: NodeJS.ProcessEnv): ReceiptVerifiers {
  const verifiers: ReceiptVerifiers = {};
  if (variables.APP_STORE_BUNDLE_ID && variables.APP_STORE_ROOT_CERTIFICATE) {
    verifiers.app_store = createAppStoreVerifier({
      bundleId: variables.APP_STORE_BUNDLE_ID,
      rootCertificate: variables.APP_STORE_ROOT_CERTIFICATE,
      environments: (variables.APP_STORE_ENVIRONMENTS || 'Production').split(/\s*,\s*/),
    });
  }
  if (variables.PLAY_STORE_PACKAGE_NAME) {
    const auth = new GoogleAuth({ scopes: PUBLISHER_API_SCOPE });
    verifiers.google_play = createGooglePlayVerifier({
      packageName: variables.PLAY_STORE_PACKAGE_NAME,
      baseUrl: variables.PLAY_STORE_API_BASE_URL || PUBLISHER_API_BASE_URL,
      getAuthHeaders: () => auth.getRequestHeaders(),
    });
  }
  return verifiers;
}
