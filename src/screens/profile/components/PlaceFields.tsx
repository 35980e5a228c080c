import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { FieldError } from '../../../components/atoms/FieldError';
import { Notice } from '../../../components/molecules/Notice';
import { describeCity, searchCities, type City } from '../../../features/places';
import { formatCoordinates } from '../../../features/profile';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ProfileFormState } from '../hooks/useProfileForm';
import { CoordinateFields } from './CoordinateFields';
import { SelectedValue } from './SelectedValue';
import { SuggestionSearch } from './SuggestionSearch';

type Props = { form: ProfileFormState; onShowResults: () => void };

export function PlaceFields({ form, onShowResults }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const { draft, errorMessages, updateDraft } = form;
  const { place, coordinates } = draft;

  function describeSuggestion(city: City): { title: string; subtitle: string } {
    const details = [
      describeCity(city, language),
      ...(city.isApproximate ? [t('place.approximate')] : []),
    ];
    return { title: city.name, subtitle: details.join(' · ') };
  }

  function selectCity(city: City): void {
    const { name: placeName, lat, lng, tzName } = city;
    updateDraft({ place: { placeName, lat, lng, tzName, city } });
  }

  function showCoordinateFields(): void {
    updateDraft({
      coordinates: { latText: String(place?.lat ?? ''), lngText: String(place?.lng ?? '') },
    });
  }

  if (coordinates) {
    return <CoordinateFields form={form} coordinates={coordinates} />;
  }
  return (
    <>
      {place ? (
        <SelectedValue
          label={t('place.title')}
          icon={MapPin}
          value={place.placeName}
          detail={
            (place.city && describeCity(place.city, language)) ||
            formatCoordinates(place.lat, place.lng)
          }
          editLabel={t('place.change')}
          onEdit={() => updateDraft({ place: null })}
        />
      ) : (
        <SuggestionSearch
          label={t('place.title')}
          placeholder={t('place.placeholder')}
          noMatchMessage={t('place.noMatch')}
          searchItems={searchCities}
          describeItem={describeSuggestion}
          onSelect={selectCity}
          onShowResults={onShowResults}
        />
      )}
      {errorMessages.place !== undefined && <FieldError message={errorMessages.place} />}
      {place?.city?.isApproximate && <Notice message={t('place.approximateHint')} />}
      <Button
        variant="text"
        size="medium"
        label={t('place.useCoordinates')}
        onPress={showCoordinateFields}
      />
    </>
  );
}
