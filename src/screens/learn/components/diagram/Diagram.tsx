import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { TermId } from '../../../../features/glossary';
import { radius, useTheme, type ColorRole } from '../../../../theme';
import { DIAGRAM_SIZE, ORIGIN, type Point } from './geometry';
import { TermTarget } from './TermTarget';

type Props = {
  /** SVG elements. Screen readers skip them, so the nodes or a legend must give their meaning. */
  shapes: ReactNode;
  /** DiagramNodes, drawn over the shapes. */
  children?: ReactNode;
};

const MAX_WIDTH = 320;
const VIEW_BOX = `${-DIAGRAM_SIZE / 2} ${-DIAGRAM_SIZE / 2} ${DIAGRAM_SIZE} ${DIAGRAM_SIZE}`;

/** A square drawing that scales with its container. */
export function Diagram({ shapes, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.square}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
            {shapes}
          </Svg>
        </View>
        {children}
      </View>
    </View>
  );
}

type NodeProps = {
  center?: Point;
  /** The side of the node's square, in viewBox units. */
  size: number;
  /** Fills the circle inscribed in the square. */
  fill?: ColorRole;
  /** Makes the node a button that opens this glossary entry. */
  termId?: TermId;
  children: ReactNode;
};

function convertToPercentage(length: number): `${number}%` {
  return `${(100 * length) / DIAGRAM_SIZE}%`;
}

/** Positions native views on a Diagram. Unlike SVG text, their text wraps in every script. */
export function DiagramNode({
  center = ORIGIN,
  size,
  fill,
  termId,
  children,
}: NodeProps): ReactElement {
  const { colors } = useTheme();
  const style = [
    styles.node,
    {
      left: convertToPercentage(center.x + (DIAGRAM_SIZE - size) / 2),
      top: convertToPercentage(center.y + (DIAGRAM_SIZE - size) / 2),
      width: convertToPercentage(size),
      height: convertToPercentage(size),
      backgroundColor: fill && colors[fill],
    },
  ];
  return (
    <TermTarget termId={termId} style={style}>
      {children}
    </TermTarget>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  square: { width: '100%', aspectRatio: 1 },
  node: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
