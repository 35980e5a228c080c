import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text } from 'react-native-svg';
import { Seal } from '../../../components/atoms/Seal';
import { BRANCH_GLYPHS, CYCLE_LENGTH, STEM_GLYPHS } from '../../../features/cycle';
import { fontFamilies, glyphSizes, useTheme } from '../../../theme';

type Props = { size: number };

/** Radii are in the units of VIEW_BOX, whose origin is the centre. */
const VIEW_BOX = '-140 -140 280 280';
const TICK_RADII = { inner: 133, outer: 139 };
const BORDER_RADII = [53, 89, 127];
const RINGS = [
  { glyphs: [...STEM_GLYPHS], baselineRadius: 65, fontSize: glyphSizes.small },
  { glyphs: [...BRANCH_GLYPHS], baselineRadius: 101, fontSize: glyphSizes.inline },
];
const SEAL_SIZE_RATIO = 0.25;

function getRotation(index: number, count: number): string {
  return `rotate(${(360 * index) / count})`;
}

/** The seal inside the ten stems, the twelve branches and one tick for each of their sixty pairs. */
export function CycleWheel({ size }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.wheel, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={colors.secondary} strokeOpacity={0.35}>
          {BORDER_RADII.map(radius => (
            <Circle key={radius} r={radius} />
          ))}
          {Array.from({ length: CYCLE_LENGTH }, (_, index) => (
            <Line
              key={index}
              y1={TICK_RADII.inner}
              y2={TICK_RADII.outer}
              transform={getRotation(index, CYCLE_LENGTH)}
            />
          ))}
        </G>
        {RINGS.flatMap(({ glyphs, baselineRadius, fontSize }) =>
          glyphs.map((glyph, index) => (
            <G key={glyph} transform={getRotation(index, glyphs.length)}>
              <Text
                y={-baselineRadius}
                textAnchor="middle"
                fontFamily={fontFamilies.glyph}
                fontSize={fontSize}
                fill={colors.secondary}
                fillOpacity={index === 0 ? 1 : 0.6}
              >
                {glyph}
              </Text>
            </G>
          )),
        )}
      </Svg>
      <Seal size={size * SEAL_SIZE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({ wheel: { alignItems: 'center', justifyContent: 'center' } });
