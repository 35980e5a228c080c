import type { ReactElement } from 'react';
import { Glyph } from '../../../../components/atoms/Glyph';
import { BRANCH_COUNT, BRANCH_GLYPHS, getBranchElement } from '../../../../features/cycle';
import { DiagramNode } from './Diagram';
import { getBranchDegrees, getRingPoint } from './geometry';

type Props = { distance: number; highlightedBranch?: number };

export const BRANCH_NODE_SIZE = 36;

/** The twelve branches as nodes of a Diagram, with 午 (noon, south) at the top. */
export function BranchRing({ distance, highlightedBranch }: Props): ReactElement[] {
  return Array.from({ length: BRANCH_COUNT }, (_, branch) => (
    <DiagramNode
      key={branch}
      center={getRingPoint(distance, getBranchDegrees(branch))}
      size={BRANCH_NODE_SIZE}
      fill={branch === highlightedBranch ? getBranchElement(branch) : 'surfaceContainer'}
    >
      <Glyph
        color={branch === highlightedBranch ? 'surfaceBright' : getBranchElement(branch)}
        allowFontScaling={false}
      >
        {BRANCH_GLYPHS[branch]}
      </Glyph>
    </DiagramNode>
  ));
}
