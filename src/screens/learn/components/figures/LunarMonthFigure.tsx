import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { AppText } from '../../../../components/atoms/AppText';
import { HeroCard } from '../../../../components/molecules/HeroCard';
import { COLUMN_LABEL_PROPS } from '../../../../components/organisms/chart/pillarLabels';
import { getLunarDate, parseDayNumber } from '../../../../features/calendar';
import { convertToRadians, FULL_TURN_DEGREES } from '../../../../features/compass';
import { useToday } from '../../../../hooks/useToday';
import { useTheme } from '../../../../theme';
import { Diagram, DiagramNode } from '../diagram/Diagram';
import { getRingPoint, type Point } from '../diagram/geometry';
import { FigureLabel } from '../diagram/labels';

const MOON_RING_RADIUS = 116;
const LABEL_RING_RADIUS = 92;
/** The days nearest to the new moon, first quarter, full moon and last quarter. */
const LABELLED_DAYS = [1, 8, 15, 23];

/** The mean phase of the moon on each day of the current lunar month. */
export function LunarMonthFigure(): ReactElement {
  const { t } = useTranslation('learn');
  const { colors } = useTheme();
  const dayNumber = parseDayNumber(useToday());
  const today = getLunarDate(dayNumber);
  const hasThirtiethDay = getLunarDate(dayNumber - today.day + 30).day === 30;
  const dayCount = hasThirtiethDay ? 30 : 29;

  function getPhaseDegrees(day: number): number {
    return ((day - 1) / dayCount) * FULL_TURN_DEGREES;
  }

  const todayCenter = getRingPoint(MOON_RING_RADIUS, getPhaseDegrees(today.day));
  const shapes = (
    <>
      {Array.from({ length: dayCount }, (_, index) => getPhaseDegrees(index + 1)).map(degrees => (
        <Moon
          key={degrees}
          center={getRingPoint(MOON_RING_RADIUS, degrees)}
          radius={8}
          phaseDegrees={degrees}
        />
      ))}
      <Circle
        cx={todayCenter.x}
        cy={todayCenter.y}
        r={11}
        fill="none"
        stroke={colors.onHero}
        strokeWidth={1.5}
      />
      <Moon center={{ x: 0, y: -36 }} radius={28} phaseDegrees={getPhaseDegrees(today.day)} />
    </>
  );

  return (
    <HeroCard>
      <Diagram shapes={shapes}>
        <DiagramNode center={{ x: 0, y: 30 }} size={140}>
          <AppText variant="heading" {...COLUMN_LABEL_PROPS}>
            {t('figure.lunarDay', { number: today.day })}
          </AppText>
          <FigureLabel>
            {t(today.isLeapMonth ? 'figure.lunarLeapMonth' : 'figure.lunarMonth', {
              number: today.month,
            })}
          </FigureLabel>
        </DiagramNode>
        {LABELLED_DAYS.map(day => (
          <DiagramNode
            key={day}
            center={getRingPoint(LABEL_RING_RADIUS, getPhaseDegrees(day))}
            size={24}
          >
            <FigureLabel>{day}</FigureLabel>
          </DiagramNode>
        ))}
      </Diagram>
    </HeroCard>
  );
}

type MoonProps = {
  center: Point;
  radius: number;
  /** 0 is the new moon and 180 the full moon. */
  phaseDegrees: number;
};

function Moon({ center, radius, phaseDegrees }: MoonProps): ReactElement {
  const { colors } = useTheme();
  // The lit area lies between the right limb and the terminator, a half ellipse. Waning mirrors it.
  const terminatorX = radius * Math.cos(convertToRadians(phaseDegrees));
  const limb = `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}`;
  const terminator = `A${Math.abs(terminatorX)} ${radius} 0 0 ${terminatorX > 0 ? 0 : 1} 0 ${-radius}`;
  const isWaning = phaseDegrees > FULL_TURN_DEGREES / 2;
  return (
    <G transform={`translate(${center.x} ${center.y}) scale(${isWaning ? -1 : 1} 1)`}>
      <Circle r={radius} fill={colors.onHero} fillOpacity={0.16} />
      <Path d={limb + terminator} fill={colors.onHeroAccent} />
    </G>
  );
}
