import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../molecules/ChipGroup';
import { Notice } from '../molecules/Notice';
import { SearchField } from '../molecules/SearchField';
import { searchPeople } from '../../features/profile';
import type { Profile } from '../../features/records';

type Props = {
  /** Read by screen readers. */
  label: string;
  profiles: Profile[];
  selectedId: string;
  onSelect: (profileId: string) => void;
};

const MAX_CHIP_COUNT = 8;

/** A row of people that includes the selected one. A long list is searched, not scrolled. */
export function PersonPicker({ label, profiles, selectedId, onSelect }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const [query, setQuery] = useState('');
  const isLongList = profiles.length > MAX_CHIP_COUNT;
  const matches = (query === '' ? profiles : searchPeople(profiles, query)).slice(
    0,
    MAX_CHIP_COUNT,
  );
  const visibleProfiles = [
    ...profiles.filter(profile => profile.id === selectedId && !matches.includes(profile)),
    ...matches,
  ];

  function selectProfile(profileId: string): void {
    setQuery('');
    onSelect(profileId);
  }

  return (
    <>
      {isLongList && (
        <SearchField label={t('people.search')} value={query} onChangeText={setQuery} />
      )}
      <ChipGroup
        // A new key resets the scroll position when the query replaces the chips.
        key={query}
        layout="scroll"
        label={label}
        options={visibleProfiles.map(({ id, name }) => ({
          value: id,
          label: name,
          isUserText: true,
        }))}
        value={selectedId}
        onChange={selectProfile}
      />
      {matches.length === 0 && <Notice tone="neutral" message={t('people.noMatch')} />}
    </>
  );
}
