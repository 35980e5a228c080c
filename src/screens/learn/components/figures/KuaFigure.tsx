import type { ReactElement } from 'react';
import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { listKuaDirections, type Chart } from '../../../../features/chart';
import type { Palace } from '../../../../features/flyingStars';
import { useCompassLabels } from '../../../../hooks/useCompassLabels';
import { useTerms } from '../../../../hooks/useTerms';
import { GRID_PALACES } from '../diagram/geometry';
import { FigureLabel, TermLabel } from '../diagram/labels';
import { Tile, TileGrid } from '../diagram/TileGrid';

type Props = { chart: Chart };

export function KuaFigure({ chart: { kuaNumber } }: Props): ReactElement {
  const { getTermName } = useTerms();
  const { getPalaceName } = useCompassLabels();
  const kuaDirections = listKuaDirections(kuaNumber);

  function renderPalace(palace: Palace): ReactElement {
    const kuaDirection = kuaDirections.find(({ direction }) => direction === palace);
    if (!kuaDirection) {
      return (
        <Tile key={palace} termId="concept.kua_number">
          <AppText variant="title" color="primary">
            {kuaNumber}
          </AppText>
          <FigureLabel>{getTermName('concept.kua_number')}</FigureLabel>
        </Tile>
      );
    }
    const termId = `kuaQuality.${kuaDirection.quality}` as const;
    return (
      <Tile key={palace} termId={termId} tone={kuaDirection.isFavorable ? 'gold' : 'neutral'}>
        <FigureLabel color="secondary">{getPalaceName(palace)}</FigureLabel>
        <TermLabel termId={termId} />
      </Tile>
    );
  }

  return (
    <Card padding="xxs">
      <TileGrid columnCount={3}>{GRID_PALACES.map(renderPalace)}</TileGrid>
    </Card>
  );
}
