import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { Checkbox } from '../../../../components/molecules/Checkbox';
import { HeroCard } from '../../../../components/molecules/HeroCard';
import { Notice } from '../../../../components/molecules/Notice';
import { SectionTitle } from '../../../../components/molecules/SectionTitle';
import {
  computeFlyingStarChart,
  findAdjacentChart,
  hasReplacementChart,
  type HomeDraft,
  type ResolvedHome,
  type RoomPalaces,
} from '../../../../features/flyingStars';
import { useCompassLabels } from '../../../../hooks/useCompassLabels';
import { ChartSummary } from './ChartSummary';
import { PalaceGrid } from './PalaceGrid';
import { RoomList } from './RoomList';
import { StarLegend } from './StarLegend';

type Props = { home: ResolvedHome; onChange: (changes: Partial<HomeDraft>) => void };

/** The chart of a home, followed by the chart across the boundary when its facing is near one. */
export function HomeChart({ home, onChange }: Props): ReactElement {
  const { t } = useTranslation('compass');
  const { formatDegrees } = useCompassLabels();
  const chart = computeFlyingStarChart(home);
  const adjacent = findAdjacentChart(home, home.headingErrorDegrees ?? 0);
  const degrees = adjacent && formatDegrees(adjacent.facingDegrees);

  function changeRooms(rooms: RoomPalaces): void {
    onChange({ rooms });
  }

  return (
    <>
      <HeroCard watermark="星">
        <ChartSummary chart={chart} />
      </HeroCard>
      {adjacent && (
        <Notice
          message={t(adjacent.hasSameStars ? 'boundary.same' : 'boundary.different', { degrees })}
        />
      )}
      {hasReplacementChart(home.facingDegrees) && (
        <Checkbox
          label={t('replacement.label')}
          description={t('replacement.description')}
          isChecked={home.usesReplacementChart}
          onChange={usesReplacementChart => onChange({ usesReplacementChart })}
        />
      )}
      <SectionTitle title={t('stars.gridTitle')} />
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('stars.gridHint')}
      </AppText>
      <PalaceGrid chart={chart} rooms={home.rooms} onChangeRooms={changeRooms} />
      <StarLegend />
      <RoomList chart={chart} rooms={home.rooms} />
      {adjacent && !adjacent.hasSameStars && (
        <>
          <SectionTitle title={t('boundary.title', { degrees })} />
          <Card>
            <ChartSummary chart={adjacent.chart} />
          </Card>
          <PalaceGrid chart={adjacent.chart} rooms={home.rooms} onChangeRooms={changeRooms} />
          <Button
            label={t('boundary.use', { degrees })}
            variant="secondary"
            onPress={() => onChange({ facingText: String(adjacent.facingDegrees) })}
          />
        </>
      )}
    </>
  );
}
