import { wrapIndex } from './arithmetic';
import type { Pillar } from './pillars';
import { BRANCH_COUNT, isYang, parseBranches, STEM_COUNT } from './stemsAndBranches';

const BIRTH_BRANCH_BY_STEM = parseBranches('亥午寅酉寅酉巳子申卯');

/** Returns the life stage 0-11 (0 = 长生). Yang stems count forward and yin stems backward. */
export function getLifeStageIndex(stem: number, branch: number): number {
  const distance = branch - BIRTH_BRANCH_BY_STEM[stem];
  return wrapIndex(isYang(stem) ? distance : -distance, BRANCH_COUNT);
}

/** Returns the two branches absent from the pillar's ten-day cycle: 戌 and 亥 for 甲子 to 癸酉. */
export function getVoidBranches({ stem, branch }: Pillar): number[] {
  const firstVoidBranch = wrapIndex(branch - stem + STEM_COUNT, BRANCH_COUNT);
  return [firstVoidBranch, firstVoidBranch + 1];
}
