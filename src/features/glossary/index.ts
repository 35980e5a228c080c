export { getTermGlyph, getTermGroup, getTermId, getTermKeys } from './terms';
export type { TermGroup, TermId, TermKey } from './terms';
export { convertToTraditionalGlyphs } from './traditionalGlyphs';
export { createTermSearch } from './search';
