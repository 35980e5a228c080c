/**
 * Converts the app's own terms to traditional characters: '伤官' becomes '傷官'.
 * The table covers only those terms, so it is not a general converter.
 */
export function convertToTraditionalGlyphs(glyphs: string): string {
  const traditionalForms: Record<string, string> = require('../../data/traditionalGlyphs.json');
  return Array.from(glyphs, glyph => traditionalForms[glyph] ?? glyph).join('');
}
