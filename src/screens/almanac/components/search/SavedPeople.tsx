import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/atoms/Chip';
import { Row } from '../../../../components/atoms/Stack';
import { Notice } from '../../../../components/molecules/Notice';
import { SearchField } from '../../../../components/molecules/SearchField';
import { searchPeople } from '../../../../features/profile';
import type { Profile } from '../../../../features/records';
import { useChart } from '../../../../hooks/useChart';
import { useSortedProfiles } from '../../../../hooks/useSortedProfiles';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import { createParticipant, type Participant } from '../../searchDraft';

type Props = { getChoiceProps: (participant: Participant) => ChoiceProps };

export type ChoiceProps = { isSelected: boolean; isDisabled: boolean; onPress: () => void };

const MAX_CHIP_COUNT = 12;

function PersonChip({ profile, getChoiceProps }: Props & { profile: Profile }): ReactElement {
  const { t } = useTranslation('almanac');
  const { getAnimalName } = useAlmanacText();
  const participant = createParticipant(profile, useChart(profile));
  const { name, branch } = participant;
  return (
    <Chip
      role="checkbox"
      isUserText
      label={t('participants.named', { name, animal: getAnimalName(branch) })}
      {...getChoiceProps(participant)}
    />
  );
}

/** The user and the saved people as checkboxes. A long list is searched, not scrolled. */
export function SavedPeople({ getChoiceProps }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const profiles = useSortedProfiles();
  const [query, setQuery] = useState('');
  const matches = searchPeople(profiles, query).slice(0, MAX_CHIP_COUNT);
  return (
    <>
      {profiles.length > MAX_CHIP_COUNT && (
        <SearchField label={t('people.search')} value={query} onChangeText={setQuery} />
      )}
      <Row gap="xs" canWrap>
        {matches.map(profile => (
          <PersonChip key={profile.id} profile={profile} getChoiceProps={getChoiceProps} />
        ))}
      </Row>
      {matches.length === 0 && <Notice tone="neutral" message={t('people.noMatch')} />}
    </>
  );
}
