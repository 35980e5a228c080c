import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import { Card } from '../../../../components/atoms/Card';
import { SolarTimeSummary } from '../../../../components/organisms/chart/SolarTimeSummary';
import { parseMinuteOfDay } from '../../../../features/calendar';
import { createBirthInput, getDerivation } from '../../../../features/chart';
import { BRANCH_COUNT } from '../../../../features/cycle';
import type { Profile } from '../../../../features/records';
import { usePreferences } from '../../../../hooks/usePreferences';
import { useTerms } from '../../../../hooks/useTerms';
import { useTheme } from '../../../../theme';
import { BranchRing } from '../diagram/BranchRing';
import { Connector, type LineStyle } from '../diagram/connectors';
import { Diagram } from '../diagram/Diagram';
import { getBranchDegrees, getRingPoint, ORIGIN, type Point } from '../diagram/geometry';
import { LegendRow } from '../diagram/LegendRow';

type Props = { profile: Profile };

const RING_RADIUS = 108;
const FACE_RADIUS = 84;
const HAND_LENGTH = 78;
const MINUTES_PER_BRANCH = 120;

const CLOCK_STYLE: LineStyle = { color: 'outline', dashArray: '3 5' };
const SOLAR_STYLE: LineStyle = { color: 'primary' };

const BOUNDARY_ANGLES = Array.from({ length: BRANCH_COUNT }, (_, branch) =>
  getBranchDegrees(branch + 0.5),
);

/** Returns the tip of the hand for time ('HH:mm'). Midnight is the middle of branch 0. */
function getHandTip(time: string): Point {
  return getRingPoint(HAND_LENGTH, getBranchDegrees(parseMinuteOfDay(time) / MINUTES_PER_BRANCH));
}

/** A 24-hour dial with one hand for the clock time of birth and one for its true solar time. */
export function SolarTimeFigure({ profile }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { colors } = useTheme();
  const { getTermName } = useTerms();
  const birth = createBirthInput(profile, usePreferences());
  const { clock, solar } = getDerivation(birth);
  const shapes = (
    <>
      <Circle r={FACE_RADIUS} fill={colors.surface} />
      {BOUNDARY_ANGLES.map(degrees => (
        <Path
          key={degrees}
          d={`M0 0V${-FACE_RADIUS}`}
          transform={`rotate(${degrees})`}
          stroke={colors.outlineVariant}
        />
      ))}
      <Connector from={ORIGIN} to={getHandTip(clock.time)} hasHead {...CLOCK_STYLE} />
      <Connector from={ORIGIN} to={getHandTip(solar.time)} hasHead {...SOLAR_STYLE} />
      <Circle r={5} fill={colors.primary} />
    </>
  );

  return (
    <>
      <Card padding="sm" gap="xs">
        <Diagram shapes={shapes}>
          <BranchRing distance={RING_RADIUS} />
        </Diagram>
        <LegendRow
          lineStyle={CLOCK_STYLE}
          label={t(profile.timeUnknown ? 'derivation.assumedTime' : 'derivation.clockTime')}
          value={clock.time}
        />
        <LegendRow
          lineStyle={SOLAR_STYLE}
          label={getTermName('concept.true_solar_time')}
          value={solar.time}
        />
      </Card>
      <SolarTimeSummary birth={birth} />
    </>
  );
}
