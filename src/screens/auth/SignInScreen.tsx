import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/atoms/Button';
import { Seal } from '../../components/atoms/Seal';
import { Stack } from '../../components/atoms/Stack';
import { Notice } from '../../components/molecules/Notice';
import { Screen } from '../../components/organisms/Screen';
import { useDataController } from '../../hooks/useDataStores';
import { useServices } from '../../hooks/useServices';
import type { IdentityProviderName } from '../../services/identity';
import { CredentialFields } from './components/CredentialFields';
import { useSignInForm } from './useSignInForm';

const PROVIDER_NAMES: IdentityProviderName[] = ['apple', 'google'];

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { identityProviders } = useServices();
  const hasSessionExpired = useStore(useDataController().session, state => state.hasSessionExpired);
  const form = useSignInForm();
  const { mode, pendingMethod } = form;
  const isBusy = pendingMethod !== null;
  const providerNames = PROVIDER_NAMES.filter(name => mode !== 'reset' && identityProviders[name]);

  return (
    <Screen eyebrow={t('welcome.appName')} title={t(`${mode}.title`)} actions={<Seal size={48} />}>
      {hasSessionExpired && mode === 'signIn' && <Notice message={t('signIn.expired')} />}
      <CredentialFields form={form} />
      {form.errorMessage !== null && <Notice tone="error" message={form.errorMessage} />}
      {form.isResetSent && <Notice message={t('reset.sent')} />}
      <Button
        label={t(`${mode}.submit`)}
        isLoading={pendingMethod === 'password'}
        isDisabled={isBusy}
        onPress={form.submitPassword}
      />
      <Stack gap="none">
        <Button
          variant="text"
          size="medium"
          label={t(`${mode}.switchMode`)}
          isDisabled={isBusy}
          onPress={() => form.changeMode(mode === 'signIn' ? 'register' : 'signIn')}
        />
        {mode === 'signIn' && (
          <Button
            variant="text"
            size="medium"
            label={t('signIn.forgotPassword')}
            isDisabled={isBusy}
            onPress={() => form.changeMode('reset')}
          />
        )}
      </Stack>
      {providerNames.map(name => (
        <Button
          key={name}
          variant="secondary"
          label={t(`signIn.${name}`)}
          isLoading={pendingMethod === name}
          isDisabled={isBusy}
          onPress={() => form.submitProvider(name)}
        />
      ))}
    </Screen>
  );
}
