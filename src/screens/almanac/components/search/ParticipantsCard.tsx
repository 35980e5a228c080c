import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import { ZodiacArtwork } from '../../../../components/molecules/ZodiacArtwork';
import { MAX_PARTICIPANT_COUNT } from '../../../../features/almanac';
import { useAlmanacText } from '../../hooks/useAlmanacText';
import type { Participant } from '../../searchDraft';
import { toggleItem } from '../../toggleItem';
import { ParticipantSheet } from './ParticipantSheet';

type Props = { participants: Participant[]; onChange: (participants: Participant[]) => void };

const ARTWORK_SIZE = 32;

export function ParticipantsCard({ participants, onChange }: Props): ReactElement {
  const { t } = useTranslation('almanac');
  const { getAnimalName } = useAlmanacText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <SectionTitle title={t('participants.title')} />
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('participants.hint', { maxCount: MAX_PARTICIPANT_COUNT })}
      </AppText>
      {participants.map(participant => {
        const { id, name, branch } = participant;
        const animal = getAnimalName(branch);
        return (
          <Row key={id}>
            <ZodiacArtwork branch={branch} size={ARTWORK_SIZE} />
            <Stack gap="none" isFlexible>
              <AppText variant="bodyStrong" isUserText={name !== null}>
                {name ?? animal}
              </AppText>
              {name !== null && (
                <AppText variant="caption" color="onSurfaceVariant">
                  {animal}
                </AppText>
              )}
            </Stack>
            <IconButton
              icon={X}
              label={t('participants.remove', { name: name ?? animal })}
              onPress={() => onChange(toggleItem(participants, participant))}
            />
          </Row>
        );
      })}
      <Button
        variant="secondary"
        size="medium"
        icon={UserRoundPlus}
        label={t('participants.add')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ParticipantSheet
        isOpen={isSheetOpen}
        participants={participants}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
