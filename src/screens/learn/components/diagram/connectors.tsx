import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { convertToDegrees } from '../../../../features/compass';
import { useTheme, type ColorRole } from '../../../../theme';
import { getArcPath, type Point } from './geometry';

/** An arrowhead with its tip at the origin, pointing along the x axis. */
const HEAD_PATH = 'M-6 -4.5L0 0L-6 4.5';
const STROKE_PROPS = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export type LineStyle = { color: ColorRole; dashArray?: string };

type ConnectorProps = LineStyle & {
  from: Point;
  to: Point;
  /** The gap left at each end. */
  inset?: number;
  /** The sideways offset of the line's midpoint. */
  curveOffset?: number;
  hasHead?: boolean;
};

export function Connector({
  from,
  to,
  inset = 0,
  curveOffset = 0,
  hasHead = false,
  color,
  dashArray,
}: ConnectorProps): ReactElement {
  const { colors } = useTheme();
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const end = length - inset;
  const control = { x: length / 2, y: 2 * curveOffset };
  const headDegrees = convertToDegrees(Math.atan2(-control.y, end - control.x));
  const degrees = convertToDegrees(Math.atan2(to.y - from.y, to.x - from.x));
  return (
    <G
      {...STROKE_PROPS}
      stroke={colors[color]}
      transform={`translate(${from.x} ${from.y}) rotate(${degrees})`}
    >
      <Path d={`M${inset} 0Q${control.x} ${control.y} ${end} 0`} strokeDasharray={dashArray} />
      {hasHead && <Path d={HEAD_PATH} transform={`translate(${end} 0) rotate(${headDegrees})`} />}
    </G>
  );
}

type ArcProps = { distance: number; startDegrees: number; endDegrees: number; color: ColorRole };

/** A clockwise arrow around the origin. */
export function ArcArrow({ distance, startDegrees, endDegrees, color }: ArcProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G {...STROKE_PROPS} stroke={colors[color]}>
      <Path d={getArcPath(distance, startDegrees, endDegrees)} />
      <Path d={HEAD_PATH} transform={`rotate(${endDegrees}) translate(0 ${-distance})`} />
    </G>
  );
}
