import { memo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { listKuaDirections } from '../../../features/chart';
import {
  DIRECTION_SPAN_DEGREES,
  DIRECTIONS,
  getDirectionTrigram,
  MOUNTAINS,
} from '../../../features/compass';
import { getTermGlyph } from '../../../features/glossary';
import { useCompassLabels } from '../../../hooks/useCompassLabels';
import { fontFamilies, getTextStyle, useTheme } from '../../../theme';
import {
  getMountainBoundariesPath,
  getSectorArcPath,
  getTicksPath,
  getTrigramPath,
  listAngles,
  RING_RADII,
} from './dialGeometry';

type Props = {
  size: number;
  /** Marks the favourable directions of this Kua number. */
  kuaNumber?: number;
};

type RingLabelProps = {
  text: string;
  distance: number;
  degrees?: number;
  font: TextStyle;
  color: string;
};

const DEGREE_LABEL_ANGLES = listAngles(30);
const GLYPH_SIZE_RATIO = 0.122;
const TRIGRAM_STROKE_RATIO = 0.023;
/** The distance from a label's visual centre to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.36;

function RingLabel({ text, distance, degrees = 0, font, color }: RingLabelProps): ReactElement {
  const { fontFamily, fontWeight, fontSize = 0 } = font;
  return (
    <G transform={`rotate(${degrees})`}>
      <Text
        y={fontSize * BASELINE_OFFSET_RATIO - distance}
        textAnchor="middle"
        fontFamily={fontFamily}
        fontWeight={fontWeight}
        fontSize={fontSize}
        fill={color}
      >
        {text}
      </Text>
    </G>
  );
}

/** The rings of the Luopan with north at the top. It needs the colours of a HeroTheme. */
export const DialFace = memo(function DialFace({ size, kuaNumber }: Props): ReactElement {
  const { colors, script } = useTheme();
  const { getDirectionAbbreviation } = useCompassLabels();
  const radius = size / 2;
  const glyphFont = { fontFamily: fontFamilies.glyph, fontSize: radius * GLYPH_SIZE_RATIO };
  const degreeFont = getTextStyle('caption', { ...script, usesSystemFont: false });
  const kuaDirections = kuaNumber === undefined ? [] : listKuaDirections(kuaNumber);
  const favorableDirections = kuaDirections
    .filter(({ isFavorable }) => isFavorable)
    .map(({ direction }) => direction);

  return (
    <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
      <Circle r={radius} fill={colors.heroStart} />
      <Path d={getTicksPath(radius)} stroke={colors.onHeroAccent} strokeOpacity={0.8} />
      <G fill="none" stroke={colors.onHeroAccent} strokeOpacity={0.45}>
        <Circle r={radius * RING_RADII.mountainsOuter} />
        <Circle r={radius * RING_RADII.mountainsInner} />
        <Path d={getMountainBoundariesPath(radius)} />
      </G>
      {DEGREE_LABEL_ANGLES.map(degrees => (
        <RingLabel
          key={degrees}
          text={String(degrees)}
          distance={radius * RING_RADII.degreeLabels}
          degrees={degrees}
          font={degreeFont}
          color={colors.onHeroVariant}
        />
      ))}
      {MOUNTAINS.map(({ termId, centerDegrees, isYang }) => (
        <RingLabel
          key={termId}
          text={getTermGlyph(termId)}
          distance={radius * RING_RADII.mountainGlyphs}
          degrees={centerDegrees}
          font={glyphFont}
          color={isYang ? colors.fire : colors.onHeroAccent}
        />
      ))}
      {DIRECTIONS.map((direction, index) => (
        <G key={direction} transform={`rotate(${index * DIRECTION_SPAN_DEGREES})`}>
          {favorableDirections.includes(direction) && (
            <Path
              d={getSectorArcPath(radius)}
              fill="none"
              stroke={colors.wood}
              strokeWidth={3}
              strokeLinecap="round"
            />
          )}
          <RingLabel
            text={getDirectionAbbreviation(direction)}
            distance={radius * RING_RADII.directionLabels}
            font={getTextStyle('captionStrong', script)}
            color={colors.onHero}
          />
          <Path
            d={getTrigramPath(getDirectionTrigram(direction), radius)}
            stroke={colors.onHeroAccent}
            strokeWidth={radius * TRIGRAM_STROKE_RATIO}
          />
        </G>
      ))}
    </Svg>
  );
});
