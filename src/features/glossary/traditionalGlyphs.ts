/** Terms in which a character takes another form than in the table: 后 is unchanged in 天后. */
const TERM_EXCEPTIONS: Record<string, string> = { 益后: '益後' };

/**
 * Converts the app's own terms to traditional characters: '伤官' becomes '傷官'.
 * The table covers only those terms, so it is not a general converter.
 */
export function convertToTraditionalGlyphs(glyphs: string): string {
  const traditionalForms: Record<string, string> = require('../../data/traditionalGlyphs.json');
  return (
    TERM_EXCEPTIONS[glyphs] ??
    Array.from(glyphs, glyph => traditionalForms[glyph] ?? glyph).join('')
  );
}
