import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { LinePolarity } from '../../features/iching';
import { useTheme, type ColorRole } from '../../theme';

type Props = {
  /** Bottom first: three for a trigram and six for a hexagram. */
  lines: readonly LinePolarity[];
  /** The width of one line in dp. The height follows from the row count. */
  width: number;
  color?: ColorRole;
  /** Rows above the last of `lines` are drawn as faint placeholders. */
  rowCount?: number;
  /** When set, margins are reserved for the marks: a circle for changing yang, a cross for changing yin. */
  changingLineIndexes?: readonly number[];
  /** The text alternative. Without it, screen readers skip the figure. */
  label?: string;
};

// Lengths in viewBox units.
const LINE_WIDTH = 100;
const LINE_HEIGHT = 11;
const YIN_SEGMENT_WIDTH = 42;
const ROW_HEIGHT = 19;
const MARK_MARGIN = 20;
const BAR_PROPS = { height: LINE_HEIGHT, rx: 2.5 };

/** A hexagram or trigram. */
export function LineFigure({
  lines,
  width,
  color = 'onSurface',
  rowCount = lines.length,
  changingLineIndexes,
  label,
}: Props): ReactElement {
  const { colors } = useTheme();
  const margin = changingLineIndexes ? MARK_MARGIN : 0;
  const viewBoxWidth = LINE_WIDTH + 2 * margin;
  const viewBoxHeight = (rowCount - 1) * ROW_HEIGHT + LINE_HEIGHT;
  const scale = width / LINE_WIDTH;
  const hasLabel = label !== undefined;
  return (
    <View role="img" accessible={hasLabel} aria-label={label} aria-hidden={!hasLabel}>
      <Svg
        width={viewBoxWidth * scale}
        height={viewBoxHeight * scale}
        viewBox={`${-margin} 0 ${viewBoxWidth} ${viewBoxHeight}`}
      >
        {Array.from({ length: rowCount }, (_, index) => {
          const isChanging = changingLineIndexes?.includes(index) ?? false;
          return (
            <G key={index} transform={`translate(0 ${(rowCount - 1 - index) * ROW_HEIGHT})`}>
              {index < lines.length ? (
                <Line polarity={lines[index]} color={isChanging ? colors.primary : colors[color]} />
              ) : (
                <Line polarity="yang" color={colors.surfaceContainer} />
              )}
              {isChanging && <ChangeMark polarity={lines[index]} color={colors.primary} />}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

type LineProps = { polarity: LinePolarity; color: string };

function Line({ polarity, color }: LineProps): ReactElement {
  if (polarity === 'yang') {
    return <Rect {...BAR_PROPS} width={LINE_WIDTH} fill={color} />;
  }
  return (
    <G fill={color}>
      <Rect {...BAR_PROPS} width={YIN_SEGMENT_WIDTH} />
      <Rect {...BAR_PROPS} width={YIN_SEGMENT_WIDTH} x={LINE_WIDTH - YIN_SEGMENT_WIDTH} />
    </G>
  );
}

function ChangeMark({ polarity, color }: LineProps): ReactElement {
  return (
    <G
      transform={`translate(${LINE_WIDTH + MARK_MARGIN / 2} ${LINE_HEIGHT / 2})`}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
    >
      {polarity === 'yang' ? <Circle r={4} /> : <Path d="M-3.5 -3.5l7 7m0 -7l-7 7" />}
    </G>
  );
}
