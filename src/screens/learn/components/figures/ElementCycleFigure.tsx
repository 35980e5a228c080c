import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { Card } from '../../../../components/atoms/Card';
import { FULL_TURN_DEGREES } from '../../../../features/compass';
import { ELEMENTS } from '../../../../features/cycle';
import { ArcArrow, Connector, type LineStyle } from '../diagram/connectors';
import { Diagram, DiagramNode } from '../diagram/Diagram';
import { getRingPoint, type Point } from '../diagram/geometry';
import { TermLabel } from '../diagram/labels';
import { LegendRow } from '../diagram/LegendRow';

const RING_RADIUS = 96;
const NODE_SIZE = 64;
const STEP_DEGREES = FULL_TURN_DEGREES / ELEMENTS.length;
/** The angle between a node's centre and the end of an arc, which leaves a gap between them. */
const ARC_INSET_DEGREES = 23;

const GENERATING_STYLE: LineStyle = { color: 'secondary' };
const CONTROLLING_STYLE: LineStyle = { color: 'outline', dashArray: '3 5' };

function getNodeCenter(elementIndex: number): Point {
  return getRingPoint(RING_RADIUS, elementIndex * STEP_DEGREES);
}

export function ElementCycleFigure(): ReactElement {
  const { t } = useTranslation('learn');
  const arrows = ELEMENTS.map((element, index) => (
    <G key={element}>
      <ArcArrow
        distance={RING_RADIUS}
        startDegrees={index * STEP_DEGREES + ARC_INSET_DEGREES}
        endDegrees={(index + 1) * STEP_DEGREES - ARC_INSET_DEGREES}
        color={GENERATING_STYLE.color}
      />
      <Connector
        from={getNodeCenter(index)}
        to={getNodeCenter(index + 2)}
        inset={NODE_SIZE / 2 + 6}
        hasHead
        {...CONTROLLING_STYLE}
      />
    </G>
  ));

  return (
    <Card padding="sm" gap="xxs">
      <Diagram shapes={arrows}>
        {ELEMENTS.map((element, index) => (
          <DiagramNode
            key={element}
            center={getNodeCenter(index)}
            size={NODE_SIZE}
            fill={element}
            termId={`element.${element}`}
          >
            <TermLabel termId={`element.${element}`} color="surfaceBright" />
          </DiagramNode>
        ))}
      </Diagram>
      <LegendRow lineStyle={GENERATING_STYLE} label={t('figure.generates')} />
      <LegendRow lineStyle={CONTROLLING_STYLE} label={t('figure.controls')} />
    </Card>
  );
}
