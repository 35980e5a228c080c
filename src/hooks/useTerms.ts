import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getTermGlyph, type TermId } from '../features/glossary';
import { useDistinctGlyphs } from './useDistinctGlyphs';

type Terms = {
  getTermName: (termId: TermId) => string;
  getTermDefinition: (termId: TermId) => string;
  /** Returns null when the translated name makes the glyph redundant, as in Chinese and Japanese. */
  getDistinctGlyph: (termId: TermId) => string | null;
  openTerm: (termId: TermId) => void;
};

export const OpenTermContext = createContext<Terms['openTerm']>(() => {});

export function useTerms(): Terms {
  const { t } = useTranslation('terms');
  const selectDistinctGlyphs = useDistinctGlyphs();
  const openTerm = useContext(OpenTermContext);
  return useMemo(
    () => ({
      getTermName: termId => t(`${termId}.name`),
      getTermDefinition: termId => t(`${termId}.definition`),
      getDistinctGlyph: termId => selectDistinctGlyphs(getTermGlyph(termId), t(`${termId}.name`)),
      openTerm,
    }),
    [t, selectDistinctGlyphs, openTerm],
  );
}
