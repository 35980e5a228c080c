import { getLifeStageIndex, getTenGod, getVoidBranches, type TenGod } from '../cycle';
import { getNaYin, type NaYin } from './naYin';
import type { SymbolicStar } from './starTables';
import { findSymbolicStars } from './symbolicStars';
import { PILLAR_POSITIONS, type Chart, type ChartPillar, type PillarPosition } from './types';

export type PillarDetail = {
  position: PillarPosition;
  pillar: ChartPillar;
  /** In the order of pillar.hiddenStems. */
  hiddenTenGods: TenGod[];
  naYin: NaYin;
  /** The Day Master's life stage in this pillar's branch. */
  lifeStageIndex: number;
  /** The void branches of this pillar's own ten-day cycle. */
  voidBranches: number[];
  /** Whether this pillar's branch is one of the day pillar's void branches. */
  isVoid: boolean;
  stars: SymbolicStar[];
};

export function listPillarDetails({ pillars, dayMaster }: Chart): PillarDetail[] {
  const [, , dayPillar] = pillars;
  const dayVoidBranches = getVoidBranches(dayPillar);
  return pillars.map((pillar, pillarIndex) => ({
    position: PILLAR_POSITIONS[pillarIndex],
    pillar,
    hiddenTenGods: pillar.hiddenStems.map(stem => getTenGod(dayMaster, stem)),
    naYin: getNaYin(pillar),
    lifeStageIndex: getLifeStageIndex(dayMaster, pillar.branch),
    voidBranches: getVoidBranches(pillar),
    isVoid: dayVoidBranches.includes(pillar.branch),
    stars: findSymbolicStars(pillars, pillar, PILLAR_POSITIONS[pillarIndex]),
  }));
}
