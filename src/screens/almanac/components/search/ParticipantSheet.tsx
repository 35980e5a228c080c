import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Stack';
import { Notice } from '../../../../components/molecules/Notice';
import { Sheet } from '../../../../components/organisms/Sheet';
import { MAX_PARTICIPANT_COUNT } from '../../../../features/almanac';
import { BRANCH_COUNT } from '../../../../features/cycle';
import type { Participant } from '../../searchDraft';
import { toggleItem } from '../../toggleItem';
import { AnimalTile } from './AnimalTile';
import { SavedPeople, type ChoiceProps } from './SavedPeople';

type Props = {
  isOpen: boolean;
  participants: Participant[];
  onChange: (participants: Participant[]) => void;
  onClose: () => void;
};

const ANIMALS: Participant[] = Array.from({ length: BRANCH_COUNT }, (_, branch) => ({
  id: `branch-${branch}`,
  name: null,
  branch,
}));

export function ParticipantSheet({ isOpen, participants, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation(['almanac', 'common']);
  const isFull = participants.length >= MAX_PARTICIPANT_COUNT;

  function getChoiceProps(candidate: Participant): ChoiceProps {
    const selected = participants.find(participant => participant.id === candidate.id);
    return {
      isSelected: selected !== undefined,
      isDisabled: isFull && selected === undefined,
      onPress: () => onChange(toggleItem(participants, selected ?? candidate)),
    };
  }

  return (
    <Sheet title={t('participants.title')} isOpen={isOpen} onClose={onClose}>
      <AppText role="heading" variant="label">
        {t('participants.saved')}
      </AppText>
      <SavedPeople getChoiceProps={getChoiceProps} />
      <AppText role="heading" variant="label">
        {t('participants.animals')}
      </AppText>
      <Row gap="xs" align="stretch" canWrap>
        {ANIMALS.map(animal => (
          <AnimalTile key={animal.id} branch={animal.branch} {...getChoiceProps(animal)} />
        ))}
      </Row>
      {isFull && <Notice message={t('participants.full')} />}
      <Button label={t('common:actions.done')} onPress={onClose} />
    </Sheet>
  );
}
