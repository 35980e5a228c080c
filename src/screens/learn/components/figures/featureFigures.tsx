import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../../../components/atoms/Card';
import { HeroTheme } from '../../../../components/atoms/HeroTheme';
import { Stack } from '../../../../components/atoms/Stack';
import { Term } from '../../../../components/molecules/Term';
import { CastingHero } from '../../../../components/organisms/CastingHero';
import { LuckCyclesCard } from '../../../../components/organisms/chart/LuckCyclesCard';
import { PillarGrid } from '../../../../components/organisms/chart/PillarGrid';
import { UnknownTimeNotice } from '../../../../components/organisms/chart/UnknownTimeNotice';
import { GridDiagram } from '../../../../components/organisms/GridDiagram';
import { DialFace } from '../../../../components/organisms/luopan/DialFace';
import { FacingDrawing } from '../../../../components/organisms/luopan/guideDrawings';
import type { Chart } from '../../../../features/chart';
import { resolveCasting } from '../../../../features/iching';
import { analyzeName } from '../../../../features/names';
import { SELF_PROFILE_ID, type Profile } from '../../../../features/records';
import { useIsCompact } from '../../../../hooks/useIsCompact';
import { useTerms } from '../../../../hooks/useTerms';

// These figures embed the components of the features that their lessons teach.

const DIAL_SIZES = { compact: 280, regular: 320 };

export function PillarsFigure({
  chart,
  profile,
}: {
  chart: Chart;
  profile: Profile;
}): ReactElement {
  return (
    <>
      <PillarGrid pillars={chart.pillars} />
      <UnknownTimeNotice profile={profile} />
    </>
  );
}

export function LuckCyclesFigure({ chart }: { chart: Chart }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <LuckCyclesCard
      chart={chart}
      onSelect={cycleIndex => navigate('LuckTimeline', { profileId: SELF_PROFILE_ID, cycleIndex })}
    />
  );
}

export function LuopanFigure(): ReactElement {
  const { getTermName } = useTerms();
  const size = DIAL_SIZES[useIsCompact() ? 'compact' : 'regular'];
  return (
    <Stack accessible role="img" aria-label={getTermName('concept.luopan')} align="center">
      <HeroTheme>
        <DialFace size={size} />
      </HeroTheme>
    </Stack>
  );
}

export function FacingFigure(): ReactElement {
  return (
    <Card padding="xs">
      <Stack gap="none" align="center">
        <Term id="concept.facing" variant="bodyStrong" color="primary" />
        <FacingDrawing />
        <Term id="concept.sitting" variant="bodyStrong" />
      </Stack>
    </Card>
  );
}

export function ChangingLineFigure(): ReactElement {
  return <CastingHero question={null} result={resolveCasting([7, 7, 7, 9, 7, 7])} />;
}

export function NameGridsFigure(): ReactElement | null {
  const analysis = analyzeName({ surname: '陈', givenName: '沐涵' });
  return (
    analysis.grids && (
      <Card>
        <GridDiagram analysis={analysis} grids={analysis.grids} />
      </Card>
    )
  );
}
