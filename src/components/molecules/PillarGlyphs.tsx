import type { ReactElement } from 'react';

import {
  BRANCH_GLYPHS,
  getBranchElement,
  getStemElement,
  STEM_GLYPHS,
  type Pillar,
} from '../../features/cycle';
import type { GlyphSize } from '../../theme';
import { Glyph } from '../atoms/Glyph';
import { Row } from '../atoms/Stack';

type Props = { size?: GlyphSize };

export function StemGlyph({ stem, size }: Props & { stem: number }): ReactElement {
  return (
    <Glyph size={size} color={getStemElement(stem)}>
      {STEM_GLYPHS[stem]}
    </Glyph>
  );
}

export function BranchGlyph({ branch, size }: Props & { branch: number }): ReactElement {
  return (
    <Glyph size={size} color={getBranchElement(branch)}>
      {BRANCH_GLYPHS[branch]}
    </Glyph>
  );
}

/** A pillar's two characters side by side, each in the colour of its element. */
export function PillarGlyphs({ pillar, size }: Props & { pillar: Pillar }): ReactElement {
  return (
    <Row gap="none">
      <StemGlyph stem={pillar.stem} size={size} />
      <BranchGlyph branch={pillar.branch} size={size} />
    </Row>
  );
}
