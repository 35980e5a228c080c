import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Rect, Text } from 'react-native-svg';
import { Card } from '../../../../components/atoms/Card';
import {
  findCurrentSolarTerm,
  formatDayNumber,
  getChinaDayNumber,
  LICHUN_TERM_INDEX,
  parseDayNumber,
  SOLAR_TERM_COUNT,
} from '../../../../features/calendar';
import { FULL_TURN_DEGREES, normalizeDegrees } from '../../../../features/compass';
import { wrapIndex } from '../../../../features/cycle';
import { getTermGlyph, getTermId } from '../../../../features/glossary';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useGlyphConverter } from '../../../../hooks/useGlyphConverter';
import { useToday } from '../../../../hooks/useToday';
import { fontFamilies, glyphSizes, useTheme } from '../../../../theme';
import { Diagram, DiagramNode } from '../diagram/Diagram';
import { getRingPoint } from '../diagram/geometry';
import { FigureLabel, TermLabel } from '../diagram/labels';

const STEP_DEGREES = FULL_TURN_DEGREES / SOLAR_TERM_COUNT;
const SUMMER_SOLSTICE_TERM_INDEX = 11;
const SEASON_ELEMENTS = ['wood', 'fire', 'metal', 'water'] as const;
const TERMS_PER_SEASON = SOLAR_TERM_COUNT / SEASON_ELEMENTS.length;

const ORBIT_RADIUS = 82;
const INNER_GLYPH_RADIUS = 102;
const OUTER_GLYPH_RADIUS = 117;

export function SolarTermsFigure(): ReactElement {
  const { t } = useTranslation('learn');
  const { formatDate } = useFormatters();
  const currentTerm = findCurrentSolarTerm(parseDayNumber(useToday()));
  const termId = getTermId('solarTerm', currentTerm.termIndex);
  const startDate = formatDayNumber(getChinaDayNumber(currentTerm.startMs));
  const marks = Array.from({ length: SOLAR_TERM_COUNT }, (_, termIndex) => (
    <TermMark
      key={termIndex}
      termIndex={termIndex}
      isCurrent={termIndex === currentTerm.termIndex}
    />
  ));

  return (
    <Card padding="sm">
      <Diagram shapes={marks}>
        <DiagramNode size={132} fill="secondaryContainer" termId={termId}>
          <TermLabel termId={termId} color="onSecondaryContainer" />
          <FigureLabel>
            {t('figure.termStart', { date: formatDate(startDate, 'dayMonth') })}
          </FigureLabel>
        </DiagramNode>
      </Diagram>
    </Card>
  );
}

/** A term's dot and name in the colour of its season, with the summer solstice at the top. */
function TermMark({
  termIndex,
  isCurrent,
}: {
  termIndex: number;
  isCurrent: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const convertGlyphs = useGlyphConverter();
  const glyphs = convertGlyphs(getTermGlyph(getTermId('solarTerm', termIndex)));
  const termsSinceLichun = wrapIndex(termIndex - LICHUN_TERM_INDEX, SOLAR_TERM_COUNT);
  const color = colors[SEASON_ELEMENTS[Math.floor(termsSinceLichun / TERMS_PER_SEASON)]];
  const degrees = normalizeDegrees((termIndex - SUMMER_SOLSTICE_TERM_INDEX) * STEP_DEGREES);
  // The two characters stay upright and read left to right or top to bottom.
  const glyphRadii =
    degrees >= 45 && degrees < 225
      ? [INNER_GLYPH_RADIUS, OUTER_GLYPH_RADIUS]
      : [OUTER_GLYPH_RADIUS, INNER_GLYPH_RADIUS];
  const startsMonth = termIndex % 2 === 0;

  return (
    <G fill={color}>
      <G transform={`rotate(${degrees})`}>
        {isCurrent && (
          <Rect
            x={-11}
            y={-127.5}
            width={22}
            height={55}
            rx={9}
            fill={colors.secondaryContainer}
            stroke={colors.secondary}
          />
        )}
        <Circle cy={-ORBIT_RADIUS} r={startsMonth ? 5 : 2.5} />
      </G>
      {glyphRadii.map((distance, index) => {
        const { x, y } = getRingPoint(distance, degrees);
        return (
          <Text
            key={distance}
            x={x}
            y={y}
            dy="0.36em"
            textAnchor="middle"
            fontFamily={fontFamilies.glyph}
            fontSize={glyphSizes.caption}
          >
            {glyphs[index]}
          </Text>
        );
      })}
    </G>
  );
}
