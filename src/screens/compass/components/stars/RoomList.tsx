import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components/molecules/ListRow';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import {
  listSuitableDirections,
  listSuitableRooms,
  type FlyingStarChart,
  type Palace,
  type RoomPalaces,
} from '../../../../features/flyingStars';
import { ROOM_KINDS, type RoomKind } from '../../../../features/records';
import { useCompassLabels } from '../../../../hooks/useCompassLabels';
import { useStarTiming } from '../../../../hooks/useStarTiming';
import { ROOM_ICONS } from './roomIcons';

type Props = { chart: FlyingStarChart; rooms: RoomPalaces };

/** The assigned rooms, each with whether its palace suits it. */
export function RoomList({ chart, rooms }: Props): ReactElement | null {
  const { t } = useTranslation(['compass', 'common']);
  const { getPalaceName } = useCompassLabels();
  const { currentPeriod } = useStarTiming();

  function describeSuitability(room: RoomKind, palace: Palace): string {
    if (listSuitableRooms(chart.palaces[palace], currentPeriod).includes(room)) {
      return t('rooms.suitable');
    }
    const names = listSuitableDirections(chart, room, currentPeriod).map(getPalaceName);
    return names.length === 0
      ? t('rooms.noAlternative')
      : t('rooms.alternatives', { directions: names.join(t('common:listSeparator')) });
  }

  if (Object.keys(rooms).length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('rooms.title')} />
      {ROOM_KINDS.map(room => {
        const palace = rooms[room];
        return (
          palace && (
            <ListRow
              key={room}
              icon={ROOM_ICONS[room]}
              title={`${t(`room.${room}`)} · ${getPalaceName(palace)}`}
              subtitle={describeSuitability(room, palace)}
            />
          )
        );
      })}
    </>
  );
}
