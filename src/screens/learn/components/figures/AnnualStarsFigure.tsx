import type { ReactElement } from 'react';
import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { FLIGHT_PATH, getAnnualStar } from '../../../../features/flyingStars';
import { useCompassLabels } from '../../../../hooks/useCompassLabels';
import { useStarTiming } from '../../../../hooks/useStarTiming';
import { Connector } from '../diagram/connectors';
import { Diagram, DiagramNode } from '../diagram/Diagram';
import { getPalacePoint } from '../diagram/geometry';
import { FigureLabel } from '../diagram/labels';

const PALACE_PITCH = 100;
const NODE_SIZE = 54;
/** The arrow from south to north curves around the centre node. */
const NORTH_ARROW_CURVE_OFFSET = 38;

/** This year's stars, joined by arrows in the order of their flight from the centre. */
export function AnnualStarsFigure(): ReactElement {
  const { getDirectionAbbreviation } = useCompassLabels();
  const { solarYear } = useStarTiming();
  const arrows = FLIGHT_PATH.slice(1).map((palace, previousIndex) => (
    <Connector
      key={palace}
      from={getPalacePoint(FLIGHT_PATH[previousIndex], PALACE_PITCH)}
      to={getPalacePoint(palace, PALACE_PITCH)}
      inset={NODE_SIZE / 2 + 4}
      curveOffset={palace === 'N' ? NORTH_ARROW_CURVE_OFFSET : 0}
      color="secondary"
      hasHead
    />
  ));

  return (
    <Card padding="sm">
      <Diagram shapes={arrows}>
        {FLIGHT_PATH.map(palace => (
          <DiagramNode
            key={palace}
            center={getPalacePoint(palace, PALACE_PITCH)}
            size={NODE_SIZE}
            fill={palace === 'C' ? 'primary' : 'surfaceContainer'}
          >
            <AppText
              variant="heading"
              color={palace === 'C' ? 'onPrimary' : 'onSurface'}
              allowFontScaling={false}
            >
              {getAnnualStar(solarYear, palace)}
            </AppText>
            {palace !== 'C' && <FigureLabel>{getDirectionAbbreviation(palace)}</FigureLabel>}
          </DiagramNode>
        ))}
      </Diagram>
    </Card>
  );
}
