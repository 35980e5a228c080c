import type { ReactElement } from 'react';
import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { Row, Stack } from '../../../../components/atoms/Stack';
import { analyzeName, GRID_KEYS, type GridKey } from '../../../../features/names';
import { useTerms } from '../../../../hooks/useTerms';
import { FigureLabel } from '../diagram/labels';
import { Tile } from '../diagram/TileGrid';

const EXAMPLE_NAME = { surname: '陳', givenName: '沐涵' };

/** The characters of EXAMPLE_NAME whose strokes each grid adds. */
const GRID_SPANS: Record<GridKey, { startIndex: number; length: number }> = {
  heaven: { startIndex: 0, length: 1 },
  person: { startIndex: 0, length: 2 },
  earth: { startIndex: 1, length: 2 },
  outer: { startIndex: 2, length: 1 },
  total: { startIndex: 0, length: 3 },
};

/** A name's characters above one bar for each grid, which spans the characters that it counts. */
export function NameGridsFigure(): ReactElement {
  const { getTermName } = useTerms();
  const { characters, grids } = analyzeName(EXAMPLE_NAME);
  const strokeCounts = characters.map(character => character.strokeCount);
  const columnPercent = 100 / characters.length;

  return (
    <Card padding="sm" gap="xxs">
      <Row gap="none">
        {characters.map(({ traditional, strokeCount }) => (
          <Stack key={traditional} accessible gap="none" align="center" isFlexible>
            <AppText variant="title" isUserText>
              {traditional}
            </AppText>
            <AppText variant="heading" color="secondary">
              {strokeCount}
            </AppText>
          </Stack>
        ))}
      </Row>
      {GRID_KEYS.map(gridKey => {
        const { startIndex, length } = GRID_SPANS[gridKey];
        const spannedCounts = strokeCounts.slice(startIndex, startIndex + length);
        const addends = length === 1 ? [...spannedCounts, 1] : spannedCounts;
        return (
          <Row
            key={gridKey}
            style={{
              marginLeft: `${startIndex * columnPercent}%`,
              width: `${length * columnPercent}%`,
            }}
          >
            <Tile termId={`grid.${gridKey}`}>
              <FigureLabel color="secondary">{getTermName(`grid.${gridKey}`)}</FigureLabel>
              <FigureLabel color="onSurface">{`${addends.join(' + ')} = ${grids?.[gridKey]}`}</FigureLabel>
            </Tile>
          </Row>
        );
      })}
    </Card>
  );
}
