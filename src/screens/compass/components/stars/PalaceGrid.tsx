import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Icon } from '../../../../components/atoms/Icon';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { Sheet } from '../../../../components/organisms/Sheet';
import {
  getPalaceRows,
  type FlyingStarChart,
  type Palace,
  type RoomPalaces,
} from '../../../../features/flyingStars';
import { useCompassLabels } from '../../../../hooks/useCompassLabels';
import { useIsCompact } from '../../../../hooks/useIsCompact';
import { useTerms } from '../../../../hooks/useTerms';
import { PalaceCell } from './PalaceCell';
import { PalaceDetails } from './PalaceDetails';
import { RoomPicker } from './RoomPicker';

type Props = {
  chart: FlyingStarChart;
  rooms: RoomPalaces;
  onChangeRooms: (rooms: RoomPalaces) => void;
};

/** The nine palaces with the facing at the top. Each opens a sheet with its reading and rooms. */
export function PalaceGrid({ chart, rooms, onChangeRooms }: Props): ReactElement {
  const { getTermName } = useTerms();
  const { getPalaceName } = useCompassLabels();
  const cellGap = useIsCompact() ? 'xxs' : 'xs';
  // selectedPalace is not reset on close, so that the sheet keeps its content while it closes.
  const [selectedPalace, setSelectedPalace] = useState<Palace>('C');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPalace(palace: Palace): void {
    Keyboard.dismiss();
    setSelectedPalace(palace);
    setIsSheetOpen(true);
  }

  return (
    <Stack gap={cellGap} testID="palace-grid">
      <Row gap="xxs" justify="center">
        <Icon icon={ArrowUp} color="primary" size="smallIcon" />
        <AppText variant="eyebrow" color="primary">
          {getTermName('concept.facing')}
        </AppText>
      </Row>
      {getPalaceRows(chart.facing.direction).map(palaces => (
        <Row key={palaces[0]} gap={cellGap} align="stretch">
          {palaces.map(palace => (
            <PalaceCell
              key={palace}
              chart={chart}
              palace={palace}
              rooms={rooms}
              onPress={() => openPalace(palace)}
            />
          ))}
        </Row>
      ))}
      <Sheet
        title={getPalaceName(selectedPalace)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <PalaceDetails chart={chart} palace={selectedPalace} />
        <RoomPicker palace={selectedPalace} rooms={rooms} onChange={onChangeRooms} />
      </Sheet>
    </Stack>
  );
}
