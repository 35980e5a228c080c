import { useCallback } from 'react';
import { useGlyphConverter } from './useGlyphConverter';

const IDEOGRAPH_PAIR = /[\u4e00-\u9fff]{2}/;

/**
 * Returns a function that selects the glyphs to show beside a translated name. It returns null if
 * the name contains them, or if both are words in Chinese characters, as 藏干 and Japanese 蔵干 are.
 */
export function useDistinctGlyphs(): (glyphs: string, name: string) => string | null {
  const convertGlyphs = useGlyphConverter();
  return useCallback(
    (simplifiedGlyphs, name) => {
      const glyphs = convertGlyphs(simplifiedGlyphs);
      const isRedundant =
        name.includes(glyphs) ||
        name.includes(simplifiedGlyphs) ||
        (glyphs.length > 1 && IDEOGRAPH_PAIR.test(name));
      return isRedundant ? null : glyphs;
    },
    [convertGlyphs],
  );
}
