import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/atoms/AppText';
import { Stack } from '../../../components/atoms/Stack';
import { BalanceCard } from '../../../components/organisms/chart/BalanceCard';
import { ElementsCard } from '../../../components/organisms/chart/ElementsCard';
import type { Chart } from '../../../features/chart';
import type { LessonId } from '../../../features/learn';
import type { Profile } from '../../../features/records';
import { useChart } from '../../../hooks/useChart';
import { useSelfProfile } from '../../../hooks/useSelfProfile';
import { AnnualStarsFigure } from './figures/AnnualStarsFigure';
import { BranchesFigure } from './figures/BranchesFigure';
import { DayOfficersFigure, DayRelationsFigure } from './figures/dayFigures';
import { ElementCycleFigure } from './figures/ElementCycleFigure';
import {
  ChangingLineFigure,
  FacingFigure,
  LuckCyclesFigure,
  LuopanFigure,
  NameGridsFigure,
  PillarsFigure,
} from './figures/featureFigures';
import { KuaFigure } from './figures/KuaFigure';
import { LunarMonthFigure } from './figures/LunarMonthFigure';
import { LuoShuFigure } from './figures/LuoShuFigure';
import { RelationsFigure } from './figures/RelationsFigure';
import { SixtyCycleFigure } from './figures/SixtyCycleFigure';
import { SolarTermsFigure } from './figures/SolarTermsFigure';
import { SolarTimeFigure } from './figures/SolarTimeFigure';
import { StemsFigure, TenGodsFigure } from './figures/stemFigures';
import { TrigramsFigure } from './figures/TrigramsFigure';
import { YinYangFigure } from './figures/YinYangFigure';

type Props = { lessonId: LessonId };

/** Each figure declares only the props that it reads. */
const FIGURES: Record<LessonId, ComponentType<{ chart: Chart; profile: Profile }>> = {
  yin_yang: YinYangFigure,
  five_elements: ElementCycleFigure,
  stems: StemsFigure,
  branches: BranchesFigure,
  sixty_cycle: SixtyCycleFigure,
  four_pillars: PillarsFigure,
  day_master: ElementsCard,
  favorable_elements: BalanceCard,
  ten_gods: TenGodsFigure,
  relations: RelationsFigure,
  luck_cycles: LuckCyclesFigure,
  solar_terms: SolarTermsFigure,
  lunar_calendar: LunarMonthFigure,
  solar_time: SolarTimeFigure,
  almanac: DayOfficersFigure,
  date_selection: DayRelationsFigure,
  luopan: LuopanFigure,
  facing: FacingFigure,
  kua: KuaFigure,
  flying_stars: AnnualStarsFigure,
  river_diagrams: LuoShuFigure,
  book_of_changes: TrigramsFigure,
  changing_lines: ChangingLineFigure,
  kangxi: NameGridsFigure,
};

/** A lesson's diagram or its example from the user's own chart, above the caption. */
export function LessonFigure({ lessonId }: Props): ReactElement | null {
  const { t } = useTranslation('lessons');
  const profile = useSelfProfile();
  const chart = useChart(profile);
  if (!profile || !chart) {
    return null;
  }
  const Figure = FIGURES[lessonId];
  return (
    <Stack gap="xs" testID="lesson-figure">
      <Figure chart={chart} profile={profile} />
      <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
        {t(`${lessonId}.caption`)}
      </AppText>
    </Stack>
  );
}
