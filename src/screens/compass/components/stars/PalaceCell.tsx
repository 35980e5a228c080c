import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../../components/atoms/Card';
import { FittedText } from '../../../../components/atoms/FittedText';
import { Icon } from '../../../../components/atoms/Icon';
import { Row, Stack } from '../../../../components/atoms/Stack';
import type {
  FlyingStarChart,
  Palace,
  PalaceTheme,
  RoomPalaces,
} from '../../../../features/flyingStars';
import { ROOM_KINDS } from '../../../../features/records';
import { useCompassLabels } from '../../../../hooks/useCompassLabels';
import { radius, spacing, useTheme, type ColorRole } from '../../../../theme';
import { usePalaceReading } from '../../hooks/usePalaceReading';
import { ROOM_ICONS } from './roomIcons';
import { StarNumbers } from './StarNumbers';

type Props = { chart: FlyingStarChart; palace: Palace; rooms: RoomPalaces; onPress: () => void };

const THEME_COLORS: Record<PalaceTheme, ColorRole> = {
  thriving: 'wood',
  restful: 'wood',
  lively: 'wood',
  neutral: 'onSurfaceVariant',
  quiet: 'onSurfaceVariant',
};

export function PalaceCell({ chart, palace, rooms, onPress }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { colors } = useTheme();
  const { getPalaceLabel } = useCompassLabels();
  const { stars, theme, description } = usePalaceReading(chart, palace);
  const palaceRooms = ROOM_KINDS.filter(room => rooms[room] === palace);
  const borderColor = palace === chart.facing.direction ? colors.primary : colors.surfaceBright;

  return (
    <Card
      padding="none"
      accessibilityLabel={description}
      onPress={onPress}
      style={[styles.cell, { borderColor }]}
    >
      <Stack gap="xxs" align="center" style={styles.content}>
        <FittedText variant="caption" color="onSurfaceVariant" align="center">
          {getPalaceLabel(palace)}
        </FittedText>
        <StarNumbers stars={stars} />
        <FittedText variant="captionStrong" color={THEME_COLORS[theme]} align="center">
          {t(`theme.${theme}.name`)}
        </FittedText>
        {palaceRooms.length > 0 && (
          <Row gap="xxs" justify="center" canWrap>
            {palaceRooms.map(room => (
              <Icon key={room} icon={ROOM_ICONS[room]} size="smallIcon" />
            ))}
          </Row>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    justifyContent: 'flex-start',
    borderRadius: radius.field,
    borderWidth: 2,
  },
  content: { paddingVertical: spacing.xs, paddingHorizontal: 2 },
});
