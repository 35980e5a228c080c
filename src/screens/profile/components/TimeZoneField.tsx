import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { searchTimeZones } from '../../../features/places';
import { SelectedValue } from './SelectedValue';
import { SuggestionSearch } from './SuggestionSearch';

type Props = { tzName: string; onSelect: (tzName: string) => void; onShowResults: () => void };

function formatZoneName(tzName: string): string {
  return tzName.replace(/_/g, ' ');
}

export function TimeZoneField({ tzName, onSelect, onShowResults }: Props): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const [isSearching, setIsSearching] = useState(false);

  if (!isSearching) {
    return (
      <SelectedValue
        label={t('clock.zone')}
        icon={Globe}
        value={formatZoneName(tzName)}
        editLabel={t('clock.changeZone')}
        onEdit={() => setIsSearching(true)}
      />
    );
  }
  return (
    <>
      <SuggestionSearch
        label={t('clock.zoneSearch')}
        noMatchMessage={t('clock.noMatch')}
        searchItems={searchTimeZones}
        describeItem={zoneName => ({ title: formatZoneName(zoneName) })}
        onSelect={zoneName => {
          setIsSearching(false);
          onSelect(zoneName);
        }}
        onShowResults={onShowResults}
      />
      <Button
        variant="text"
        size="medium"
        label={t('common:actions.cancel')}
        onPress={() => setIsSearching(false)}
      />
    </>
  );
}
