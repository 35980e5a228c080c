import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../components/atoms/Card';
import { Glyph } from '../../../../components/atoms/Glyph';
import type { Chart } from '../../../../features/chart';
import {
  CYCLE_LENGTH,
  formatPillar,
  getCycleIndex,
  getCyclePillar,
  getStemElement,
  STEM_COUNT,
} from '../../../../features/cycle';
import { getTermId, type TermId } from '../../../../features/glossary';
import { useIsCompact } from '../../../../hooks/useIsCompact';
import { useTerms } from '../../../../hooks/useTerms';
import { Tile, TileGrid } from '../diagram/TileGrid';

type Props = { chart: Chart };

const COLUMN_COUNT = CYCLE_LENGTH / STEM_COUNT;

/** The cycle index of each cell in row-major order. A column is one round of the ten stems. */
const CELL_CYCLE_INDEXES = Array.from(
  { length: CYCLE_LENGTH },
  (_, cellIndex) => (cellIndex % COLUMN_COUNT) * STEM_COUNT + Math.floor(cellIndex / COLUMN_COUNT),
);

export function SixtyCycleFigure({ chart }: Props): ReactElement {
  const { t } = useTranslation();
  const { getTermName } = useTerms();
  const isCompact = useIsCompact();
  const [yearPillar] = chart.pillars;
  const labelTermIds: TermId[] = [
    'concept.year_pillar',
    getTermId('stem', yearPillar.stem),
    getTermId('branch', yearPillar.branch),
  ];

  return (
    <Card padding="sm">
      <View
        accessible
        role="img"
        aria-label={labelTermIds.map(getTermName).join(t('listSeparator'))}
      >
        <TileGrid columnCount={COLUMN_COUNT}>
          {CELL_CYCLE_INDEXES.map(cycleIndex => {
            const pillar = getCyclePillar(cycleIndex);
            return (
              <Tile
                key={cycleIndex}
                tone={cycleIndex === getCycleIndex(yearPillar) ? 'gold' : 'neutral'}
              >
                <Glyph
                  size={isCompact ? 'caption' : 'small'}
                  color={getStemElement(pillar.stem)}
                  allowFontScaling={false}
                >
                  {formatPillar(pillar)}
                </Glyph>
              </Tile>
            );
          })}
        </TileGrid>
      </View>
    </Card>
  );
}
