import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getTermGlyph, type TermId } from '../features/glossary';
import { useGlyphConverter } from './useGlyphConverter';

type Terms = {
  getTermName: (termId: TermId) => string;
  getTermDefinition: (termId: TermId) => string;
  /** Returns null when the translated name already contains the glyph, as it often does in Chinese. */
  getDistinctGlyph: (termId: TermId) => string | null;
  openTerm: (termId: TermId) => void;
};

export const OpenTermContext = createContext<Terms['openTerm']>(() => {});

export function useTerms(): Terms {
  const { t } = useTranslation('terms');
  const convertGlyphs = useGlyphConverter();
  const openTerm = useContext(OpenTermContext);
  return useMemo(
    () => ({
      getTermName: termId => t(`${termId}.name`),
      getTermDefinition: termId => t(`${termId}.definition`),
      getDistinctGlyph: termId => {
        const glyph = convertGlyphs(getTermGlyph(termId));
        return t(`${termId}.name`).includes(glyph) ? null : glyph;
      },
      openTerm,
    }),
    [t, convertGlyphs, openTerm],
  );
}
