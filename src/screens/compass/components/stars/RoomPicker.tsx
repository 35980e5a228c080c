import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Chip } from '../../../../components/atoms/Chip';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { toggleRoom, type Palace, type RoomPalaces } from '../../../../features/flyingStars';
import { ROOM_KINDS } from '../../../../features/records';
import { ROOM_ICONS } from './roomIcons';

type Props = { palace: Palace; rooms: RoomPalaces; onChange: (rooms: RoomPalaces) => void };

export function RoomPicker({ palace, rooms, onChange }: Props): ReactElement {
  const { t } = useTranslation('compass');
  return (
    <Stack>
      <AppText role="heading" variant="bodyStrong">
        {t('palace.assignRooms')}
      </AppText>
      <Row gap="xs" canWrap>
        {ROOM_KINDS.map(room => (
          <Chip
            key={room}
            role="checkbox"
            icon={ROOM_ICONS[room]}
            label={t(`room.${room}`)}
            isSelected={rooms[room] === palace}
            onPress={() => onChange(toggleRoom(rooms, room, palace))}
          />
        ))}
      </Row>
    </Stack>
  );
}
