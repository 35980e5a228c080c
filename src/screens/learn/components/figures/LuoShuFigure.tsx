import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { AppText } from '../../../../components/atoms/AppText';
import { Card } from '../../../../components/atoms/Card';
import { FULL_TURN_DEGREES } from '../../../../features/compass';
import { getHomePalace } from '../../../../features/flyingStars';
import { radius, useTheme } from '../../../../theme';
import { Diagram, DiagramNode } from '../diagram/Diagram';
import { getPalacePoint, getRingPoint, type Point } from '../diagram/geometry';

const LUO_SHU_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const PALACE_PITCH = 86;
const CELL_SIZE = 82;
const DOT_RING_RADIUS = 26;

function getCellCenter(number: number): Point {
  return getPalacePoint(getHomePalace(number), PALACE_PITCH);
}

export function LuoShuFigure(): ReactElement {
  return (
    <Card padding="sm">
      <Diagram
        shapes={LUO_SHU_NUMBERS.map(number => (
          <DotCell key={number} number={number} />
        ))}
      >
        {LUO_SHU_NUMBERS.map(number => (
          <DiagramNode key={number} center={getCellCenter(number)} size={CELL_SIZE}>
            <AppText variant="heading" color="primary" allowFontScaling={false}>
              {number}
            </AppText>
          </DiagramNode>
        ))}
      </Diagram>
    </Card>
  );
}

/** A number as dots on a ring: hollow when it is odd and filled when it is even. */
function DotCell({ number }: { number: number }): ReactElement {
  const { colors } = useTheme();
  const center = getCellCenter(number);
  return (
    <G transform={`translate(${center.x} ${center.y})`}>
      <Rect
        x={-CELL_SIZE / 2}
        y={-CELL_SIZE / 2}
        width={CELL_SIZE}
        height={CELL_SIZE}
        rx={radius.field}
        fill={colors.surfaceContainer}
      />
      <Circle r={DOT_RING_RADIUS} fill="none" stroke={colors.outlineVariant} strokeWidth={1.5} />
      <G
        fill={number % 2 === 0 ? colors.onSurface : colors.surfaceBright}
        stroke={colors.onSurface}
        strokeWidth={1.5}
      >
        {Array.from({ length: number }, (_, index) => {
          const { x, y } = getRingPoint(DOT_RING_RADIUS, (index * FULL_TURN_DEGREES) / number);
          return <Circle key={index} cx={x} cy={y} r={5} />;
        })}
      </G>
    </G>
  );
}
