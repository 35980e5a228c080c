import type { ReactElement } from 'react';
import { Card } from '../../../../components/atoms/Card';
import { Glyph } from '../../../../components/atoms/Glyph';
import { LineFigure } from '../../../../components/molecules/LineFigure';
import { getTermGlyph, getTermKeys } from '../../../../features/glossary';
import { getTrigramLines } from '../../../../features/iching';
import { useTerms } from '../../../../hooks/useTerms';
import { Diagram, DiagramNode } from '../diagram/Diagram';
import { getRingPoint } from '../diagram/geometry';
import { FigureLabel } from '../diagram/labels';
import { Taiji } from '../diagram/Taiji';

const RING_RADIUS = 96;
const NODE_SIZE = 68;
/** Degrees clockwise from the top, from Heaven to Earth. */
const TRIGRAM_ANGLES = [0, -45, -90, -135, 45, 90, 135, 180];

/** The eight trigrams in the Fu Xi arrangement, where each faces its opposite. */
export function TrigramsFigure(): ReactElement {
  const { getTermName } = useTerms();
  return (
    <Card padding="sm">
      <Diagram shapes={<Taiji radius={42} />}>
        {getTermKeys('trigram').map((trigram, index) => {
          const termId = `trigram.${trigram}` as const;
          return (
            <DiagramNode
              key={trigram}
              center={getRingPoint(RING_RADIUS, TRIGRAM_ANGLES[index])}
              size={NODE_SIZE}
              termId={termId}
            >
              <Glyph size="small" color="primary" allowFontScaling={false}>
                {getTermGlyph(termId)}
              </Glyph>
              <LineFigure lines={getTrigramLines(trigram)} width={40} />
              <FigureLabel>{getTermName(termId)}</FigureLabel>
            </DiagramNode>
          );
        })}
      </Diagram>
    </Card>
  );
}
