import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import { Touchable } from '../../../components/atoms/Touchable';
import { ReferralCodeField } from '../../../components/molecules/ReferralCodeField';
import { TextField } from '../../../components/molecules/TextField';
import { CREDENTIAL_LIMITS } from '../../../features/credentials';
import { sizes, spacing } from '../../../theme';
import type { SignInForm } from '../useSignInForm';

type Props = { form: SignInForm; onForgotPassword: () => void };

const { maxEmailLength, minPasswordLength, maxPasswordLength } = CREDENTIAL_LIMITS;

export function CredentialFields({ form, onForgotPassword }: Props): ReactElement {
  const { t } = useTranslation('account');
  const passwordRef = useRef<TextInput>(null);
  const referralCodeRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { mode, values, invalidFields, onChangeValues, submitPassword } = form;
  const isRegistering = mode === 'register';
  const hasPassword = mode !== 'reset';
  const passwordRule = t('fields.passwordHint', {
    minLength: minPasswordLength,
    maxLength: maxPasswordLength,
  });
  const passwordError = isRegistering ? passwordRule : t('fields.passwordRequired');

  return (
    <Card gap="md">
      <TextField
        label={t('signIn.email')}
        value={values.email}
        onChangeText={email => onChangeValues({ email })}
        error={invalidFields.includes('email') ? t('errors.invalid_email') : null}
        maxLength={maxEmailLength}
        showsCounter={values.email.length > maxEmailLength / 2}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={hasPassword ? 'next' : 'send'}
        submitBehavior={hasPassword ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={hasPassword ? () => passwordRef.current?.focus() : submitPassword}
      />
      {hasPassword && (
        <TextField
          ref={passwordRef}
          label={t('signIn.password')}
          value={values.password}
          onChangeText={password => onChangeValues({ password })}
          error={invalidFields.includes('password') ? passwordError : null}
          hint={isRegistering ? passwordRule : undefined}
          maxLength={maxPasswordLength}
          secureTextEntry={!isPasswordVisible}
          autoComplete={isRegistering ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType={isRegistering ? 'next' : 'go'}
          submitBehavior={isRegistering ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={isRegistering ? () => referralCodeRef.current?.focus() : submitPassword}
          trailing={
            <Touchable
              aria-label={t(isPasswordVisible ? 'fields.hidePassword' : 'fields.showPassword')}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              style={styles.visibilityToggle}
            >
              <Icon icon={isPasswordVisible ? EyeOff : Eye} color="onSurfaceVariant" />
            </Touchable>
          }
        />
      )}
      {mode === 'signIn' && (
        <Button
          variant="text"
          size="medium"
          label={t('signIn.forgotPassword')}
          isDisabled={form.pendingMethod !== null}
          onPress={onForgotPassword}
          style={styles.forgotPassword}
        />
      )}
      {isRegistering && (
        <ReferralCodeField
          ref={referralCodeRef}
          label={t('fields.referralCode')}
          hint={t('fields.referralHint')}
          value={values.referralCode}
          onChangeText={referralCode => onChangeValues({ referralCode })}
          onSubmitEditing={submitPassword}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  visibilityToggle: { width: sizes.input, alignItems: 'center' },
  forgotPassword: { alignSelf: 'flex-end', margin: -spacing.sm },
});
