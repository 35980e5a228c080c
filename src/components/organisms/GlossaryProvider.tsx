import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { getTermGlyph, type TermId } from '../../features/glossary';
import { OpenTermContext, useTerms } from '../../hooks/useTerms';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Glyph } from '../atoms/Glyph';
import { Sheet } from './Sheet';

type Props = { children: ReactNode };

/** Renders the sheet that defines a term. */
export function GlossaryProvider({ children }: Props): ReactElement {
  const { getTermName, getTermDefinition } = useTerms();
  // termId outlasts isOpen so that the content stays visible while the sheet closes.
  const [termId, setTermId] = useState<TermId>('concept.bazi');
  const [isOpen, setIsOpen] = useState(false);
  const openTerm = useCallback((nextTermId: TermId) => {
    setTermId(nextTermId);
    setIsOpen(true);
  }, []);
  return (
    <OpenTermContext value={openTerm}>
      {children}
      <Sheet
        size="half"
        title={getTermName(termId)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Card padding="lg">
          <Glyph size="pillar" color="secondary">
            {getTermGlyph(termId)}
          </Glyph>
          <AppText>{getTermDefinition(termId)}</AppText>
        </Card>
      </Sheet>
    </OpenTermContext>
  );
}
