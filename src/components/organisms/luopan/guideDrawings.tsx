import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { darkColors, spacing, useTheme } from '../../../theme';
import { HeroTheme } from '../../atoms/HeroTheme';
import { DialFace } from './DialFace';
import { DialPointer } from './DialPointer';

const DRAWING_WIDTH = 240;
const DRAWING_HEIGHT = 130;
const RINGS_DIAL_SIZE = 320;

type CanvasProps = { width?: number; height?: number; children: ReactNode };

/** The drawings are decorative: the adjacent text says the same. */
function Canvas({
  width = DRAWING_WIDTH,
  height = DRAWING_HEIGHT,
  children,
}: CanvasProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={width} height={height}>
      <G
        fill="none"
        stroke={colors.onSurface}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}

/** A phone that shows a compass, seen from above and centred on the origin. */
function Phone({
  transform,
  needleDegrees = 0,
}: {
  transform: string;
  needleDegrees?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect x={-22} y={-40} width={44} height={80} rx={9} fill={colors.surfaceBright} />
      <Path d="M-5 -33H5" />
      <Circle r={16} fill={colors.heroStart} stroke="none" />
      <G transform={`rotate(${needleDegrees})`} stroke="none">
        <Path d="M-4 0L0 -13L4 0Z" fill={darkColors.fire} />
        <Path d="M-4 0L0 13L4 0Z" fill={colors.onHeroAccent} />
      </G>
    </G>
  );
}

export function HoldingDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Path d="M14 120H126" stroke={colors.outline} />
      <Circle cx={44} cy={22} r={10} fill={colors.secondaryContainer} />
      <Path d="M40 80V119H48M49 80L54 119H62" />
      <Rect x={33} y={37} width={22} height={44} rx={10} fill={colors.secondaryContainer} />
      <Path d="M44 48L50 68H76" />
      <Rect x={70} y={60} width={32} height={5} rx={2.5} fill={colors.onSurface} />
      <Path d="M110 62H138M131 55L138 62L131 69" stroke={colors.primary} />
      <Circle cx={192} cy={62} r={34} fill={colors.surfaceBright} />
      <Path d="M192 28V40M192 84V96M158 62H170M214 62H226" stroke={colors.outline} />
      <Circle cx={192} cy={62} r={15} stroke={colors.outline} />
      <Circle cx={192} cy={62} r={9} fill={colors.wood} stroke="none" />
    </Canvas>
  );
}

export function FacingDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Rect
        x={10}
        y={8}
        width={220}
        height={22}
        rx={11}
        fill={colors.outlineVariant}
        stroke="none"
      />
      <Path d="M24 19H216" stroke={colors.surfaceBright} strokeDasharray="10 10" />
      <Rect x={64} y={84} width={112} height={38} fill={colors.secondaryContainer} stroke="none" />
      <Path d="M110 84H64V122H176V84H130V102M146 122V104H176M96 122V106" />
      <Path d="M110 84A19 19 0 0 0 130 102" strokeWidth={1} />
      <Phone transform="translate(120 64) scale(0.4)" />
      <Path d="M120 42V16M113 23L120 16L127 23" stroke={colors.primary} strokeWidth={3} />
      <G fill={colors.wood} stroke="none">
        <Circle cx={36} cy={104} r={13} />
        <Circle cx={48} cy={76} r={8} />
        <Circle cx={202} cy={106} r={11} />
      </G>
    </Canvas>
  );
}

/** The top of the real dial. Its container clips the rest. */
export function RingsDrawing(): ReactElement {
  return (
    <View aria-hidden style={styles.rings}>
      <DialPointer />
      <View style={styles.dial}>
        <HeroTheme>
          <DialFace size={RINGS_DIAL_SIZE} />
        </HeroTheme>
        <View style={styles.sightLine} />
      </View>
    </View>
  );
}

export function InterferenceDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Phone transform="translate(52 65) scale(1.15)" needleDegrees={55} />
      <Path
        d="M142 51Q134 65 142 79M126 43Q114 65 126 87M110 35Q94 65 110 95"
        stroke={colors.outline}
      />
      <Path
        d="M170 35H190A30 30 0 0 1 190 95H170V79H190A14 14 0 0 0 190 51H170Z"
        fill={colors.primary}
      />
      <Path d="M156 35H170V51H156ZM156 79H170V95H156Z" fill={colors.surfaceBright} />
    </Canvas>
  );
}

export function CalibrationDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <Canvas width={88} height={64}>
      <Path d="M44 36C60 8 82 14 82 36S60 64 44 36S6 14 6 36S28 64 44 36" stroke={colors.primary} />
      <Path d="M1 33L6 39L11 33" stroke={colors.primary} />
      <Phone transform="translate(68 24) rotate(24) scale(0.5)" />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  rings: { height: DRAWING_HEIGHT + spacing.xs, paddingTop: spacing.xs, alignItems: 'center' },
  dial: { alignItems: 'center' },
  sightLine: { position: 'absolute', width: 1, height: '100%', backgroundColor: darkColors.fire },
});
