import { convertToTraditionalGlyphs } from '../features/glossary';
import { usesTraditionalCharacters } from '../i18n/languages';
import { useLanguage } from './useLanguage';

function keepGlyphs(glyphs: string): string {
  return glyphs;
}

/** Returns a function that converts simplified glyphs to the script of the active language. */
export function useGlyphConverter(): (glyphs: string) => string {
  return usesTraditionalCharacters(useLanguage()) ? convertToTraditionalGlyphs : keepGlyphs;
}
