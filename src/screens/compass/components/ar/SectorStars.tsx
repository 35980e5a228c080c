import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Row, Stack } from '../../../../components/atoms/Stack';
import type { Direction } from '../../../../features/compass';
import { computeFlyingStarChart } from '../../../../features/flyingStars';
import type { Home } from '../../../../features/records';
import { useCompassLabels } from '../../../../hooks/useCompassLabels';
import { useIsCompact } from '../../../../hooks/useIsCompact';
import { usePalaceReading } from '../../hooks/usePalaceReading';
import { StarNumbers } from '../stars/StarNumbers';

type Props = { home: Home; direction: Direction };

/** On a compact screen the explanation is omitted, because it would cover the markers. */
export function SectorStars({ home, direction }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { getPalaceName } = useCompassLabels();
  const isCompact = useIsCompact();
  const { stars, theme, description } = usePalaceReading(computeFlyingStarChart(home), direction);
  return (
    <Card>
      <Row accessible aria-label={description} gap="md">
        <StarNumbers stars={stars} />
        <Stack gap="xxs" isFlexible>
          <AppText variant="bodyStrong">{`${getPalaceName(direction)} · ${t(`theme.${theme}.name`)}`}</AppText>
          {!isCompact && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t(`theme.${theme}.body`)}
            </AppText>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
