import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  findInvalidFields,
  normalizeEmail,
  type CredentialField,
  type Credentials,
  type SignInMode,
} from '../../features/credentials';
import { normalizeReferralCode } from '../../features/points';
import { useDataController } from '../../hooks/useDataStores';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import {
  registerWithPassword,
  requestPasswordReset,
  signInWithIdentityToken,
  signInWithPassword,
} from '../../services/firebase/auth';
import type { IdentityProviderName } from '../../services/identity';

type SignInMethod = 'password' | IdentityProviderName;
type SignInValues = Credentials & { referralCode: string };

export type SignInInput = {
  mode: SignInMode;
  values: SignInValues;
  onChangeValues: (changes: Partial<SignInValues>) => void;
};

export type SignInForm = SignInInput & {
  /** Empty until the first submission. */
  invalidFields: CredentialField[];
  pendingMethod: SignInMethod | null;
  errorMessage: string | null;
  isResetSent: boolean;
  submitPassword: () => void;
  submitProvider: (providerName: IdentityProviderName) => void;
};

export function useSignInForm({ mode, values, onChangeValues }: SignInInput): SignInForm {
  const { firebase, identityProviders } = useServices();
  const { session } = useDataController();
  const { language } = usePreferences();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [lastMethod, setLastMethod] = useState<SignInMethod>('password');
  const credentials = { email: normalizeEmail(values.email), password: values.password };
  const invalidFields = findInvalidFields(mode, credentials);

  const request = useOnlineAction(async (method: SignInMethod) => {
    session.setState({ referralCode: normalizeReferralCode(values.referralCode) || null });
    if (method !== 'password') {
      const token = await identityProviders[method]?.requestToken();
      if (token) {
        await signInWithIdentityToken(firebase.auth, method, token);
      }
    } else if (mode === 'reset') {
      await requestPasswordReset(firebase.auth, credentials.email, language);
    } else if (mode === 'register') {
      await registerWithPassword(firebase.auth, credentials);
    } else {
      await signInWithPassword(firebase.auth, credentials);
    }
  });

  function startRequest(method: SignInMethod): void {
    if (!request.isPending) {
      // The keyboard would cover the result on a short screen.
      Keyboard.dismiss();
      setLastMethod(method);
      void request.runAction(method);
    }
  }

  return {
    mode,
    values,
    onChangeValues,
    invalidFields: hasSubmitted ? invalidFields : [],
    pendingMethod: request.isPending ? lastMethod : null,
    errorMessage: request.errorMessage,
    isResetSent: mode === 'reset' && request.isSuccess,
    submitPassword: () => {
      setHasSubmitted(true);
      if (invalidFields.length === 0) {
        startRequest('password');
      }
    },
    submitProvider: startRequest,
  };
}
