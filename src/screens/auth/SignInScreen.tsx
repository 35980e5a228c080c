import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Seal } from '../../components/atoms/Seal';
import { Stack } from '../../components/atoms/Stack';
import { Notice } from '../../components/molecules/Notice';
import { ResultNotice } from '../../components/molecules/ResultNotice';
import { Screen } from '../../components/organisms/Screen';
import type { SignInMode } from '../../features/credentials';
import { useDataController } from '../../hooks/useDataStores';
import { useServices } from '../../hooks/useServices';
import type { IdentityProviderName } from '../../services/identity';
import { CredentialFields } from './components/CredentialFields';
import { ProviderLogo } from './components/ProviderLogo';
import { useSignInForm, type SignInInput } from './useSignInForm';

type Props = SignInInput & { onChangeMode: (mode: SignInMode) => void };

const PROVIDER_NAMES: IdentityProviderName[] = ['apple', 'google'];

export function SignInScreen({ onChangeMode, ...input }: Props): ReactElement {
  const { t } = useTranslation('account');
  const { identityProviders } = useServices();
  const sessionEndReason = useStore(useDataController().session, state => state.sessionEndReason);
  const form = useSignInForm(input);
  const { mode, pendingMethod } = form;
  const isBusy = pendingMethod !== null;
  const providerNames = PROVIDER_NAMES.filter(name => mode !== 'reset' && identityProviders[name]);

  function renderModeLink(label: string, nextMode: SignInMode): ReactElement {
    return (
      <Button
        variant="text"
        size="medium"
        label={label}
        isDisabled={isBusy}
        onPress={() => onChangeMode(nextMode)}
      />
    );
  }

  return (
    <Screen eyebrow={t('welcome.appName')} title={t(`${mode}.title`)} actions={<Seal size={44} />}>
      {mode === 'signIn' && sessionEndReason ? (
        <Notice message={t(`signIn.${sessionEndReason}`)} />
      ) : (
        <AppText color="onSurfaceVariant">{t(`${mode}.description`)}</AppText>
      )}
      <CredentialFields form={form} onForgotPassword={() => onChangeMode('reset')} />
      {form.errorMessage !== null && <Notice tone="error" message={form.errorMessage} />}
      {form.isResetSent && <ResultNotice isSuccess message={t('reset.sent')} />}
      <Stack gap="xxs">
        <Button
          label={t(`${mode}.submit`)}
          isLoading={pendingMethod === 'password'}
          isDisabled={isBusy}
          onPress={form.submitPassword}
        />
        {renderModeLink(t(`${mode}.switchMode`), mode === 'signIn' ? 'register' : 'signIn')}
      </Stack>
      {providerNames.map(name => (
        <Button
          key={name}
          variant="outlined"
          leading={<ProviderLogo name={name} />}
          label={t(`signIn.${name}`)}
          isLoading={pendingMethod === name}
          isDisabled={isBusy}
          onPress={() => form.submitProvider(name)}
        />
      ))}
      {mode === 'signIn' && renderModeLink(t('signIn.addReferralCode'), 'register')}
    </Screen>
  );
}
