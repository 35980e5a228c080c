import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { TextField } from '../../../components/molecules/TextField';
import { getCountryName } from '../../../features/places';
import type { ProfileDraft } from '../../../features/profile';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ProfileFormState } from '../hooks/useProfileForm';
import { SIGNED_NUMBER_INPUT_PROPS } from './signedNumberInputProps';

type Props = { form: ProfileFormState; coordinates: NonNullable<ProfileDraft['coordinates']> };

const MAX_COORDINATE_TEXT_LENGTH = 24;

export function CoordinateFields({ form, coordinates }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const { validation, errorMessages, updateDraft } = form;
  const { nearestCity } = validation;
  return (
    <>
      <AppText role="heading" variant="label">
        {t('place.title')}
      </AppText>
      <TextField
        {...SIGNED_NUMBER_INPUT_PROPS}
        label={t('place.latitude')}
        value={coordinates.latText}
        onChangeText={latText => updateDraft({ coordinates: { ...coordinates, latText } })}
        maxLength={MAX_COORDINATE_TEXT_LENGTH}
        hint={t('place.latitudeHint')}
        error={errorMessages.lat}
      />
      <TextField
        {...SIGNED_NUMBER_INPUT_PROPS}
        label={t('place.longitude')}
        value={coordinates.lngText}
        onChangeText={lngText => updateDraft({ coordinates: { ...coordinates, lngText } })}
        maxLength={MAX_COORDINATE_TEXT_LENGTH}
        hint={t('place.longitudeHint')}
        error={errorMessages.lng}
      />
      {nearestCity && (
        <AppText variant="bodySmall">
          {t('place.nearest', {
            place: `${nearestCity.name}, ${getCountryName(nearestCity.countryCode, language)}`,
          })}
        </AppText>
      )}
      <Button
        variant="text"
        size="medium"
        label={t('place.useSearch')}
        onPress={() => updateDraft({ coordinates: null })}
      />
    </>
  );
}
