import { foldText } from '../text';
import { getTermGlyph, listTermIds, TERM_GROUPS, type TermId } from './terms';

type GetText = (termId: TermId) => string;
type IndexEntry = { termId: TermId; titles: string[]; definition: string };

/**
 * Returns a search over every term. Results are ordered: an exact name or glyph, then part of a
 * name or glyph, then part of a definition. An empty query returns every term.
 */
export function createTermSearch(
  getName: GetText,
  getDefinition: GetText,
): (query: string) => TermId[] {
  const termIds = TERM_GROUPS.flatMap(listTermIds);
  let index: IndexEntry[] | undefined;
  return query => {
    const key = foldText(query);
    if (key === '') {
      return termIds;
    }
    index ??= termIds.map(termId => ({
      termId,
      titles: [foldText(getName(termId)), foldText(getTermGlyph(termId))],
      definition: foldText(getDefinition(termId)),
    }));
    const matches = [
      ...index.filter(entry => entry.titles.includes(key)),
      ...index.filter(entry => entry.titles.some(title => title.includes(key))),
      ...index.filter(entry => entry.definition.includes(key)),
    ];
    return [...new Set(matches.map(entry => entry.termId))];
  };
}
