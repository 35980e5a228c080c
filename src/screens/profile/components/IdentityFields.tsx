import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { FieldError } from '../../../components/atoms/FieldError';
import { Stack } from '../../../components/atoms/Stack';
import { ChipGroup } from '../../../components/molecules/ChipGroup';
import { TextField } from '../../../components/molecules/TextField';
import { FIELD_LIMITS } from '../../../features/records';
import type { ProfileFormState } from '../hooks/useProfileForm';

type Props = { form: ProfileFormState };

const GENDERS = ['female', 'male'] as const;

export function IdentityFields({ form }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const { draft, errorMessages, updateDraft } = form;
  return (
    <>
      <TextField
        label={t('identity.name')}
        value={draft.name}
        onChangeText={name => updateDraft({ name })}
        maxLength={FIELD_LIMITS.profileName}
        showsCounter
        error={errorMessages.name}
        autoCapitalize="words"
        autoComplete={form.isSelf ? 'name' : 'off'}
        autoCorrect={false}
        returnKeyType="done"
      />
      <Stack gap="xxs">
        <AppText variant="label">{t('identity.gender')}</AppText>
        <ChipGroup
          label={t('identity.gender')}
          options={GENDERS.map(value => ({ value, label: t(`identity.${value}`) }))}
          value={draft.gender}
          onChange={gender => updateDraft({ gender })}
        />
        {errorMessages.gender ? (
          <FieldError message={errorMessages.gender} />
        ) : (
          <AppText variant="caption" color="onSurfaceVariant">
            {t('identity.genderHint')}
          </AppText>
        )}
      </Stack>
    </>
  );
}
