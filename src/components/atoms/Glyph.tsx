import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useGlyphConverter } from '../../hooks/useGlyphConverter';
import { fontFamilies, glyphSizes, useTheme, type ColorRole, type GlyphSize } from '../../theme';

type Props = Omit<TextProps, 'children'> & {
  /** Simplified characters or pinyin. */
  children: string;
  size?: GlyphSize;
  color?: ColorRole;
  /** Disables the conversion to traditional characters, for text whose script is already selected. */
  isVerbatim?: boolean;
};

const LINE_HEIGHT_RATIO = 1.35;

/** Glyphs start larger than the adjacent text, so they scale less and leave it room. */
const MAX_FONT_SCALES: Partial<Record<GlyphSize, number>> = {
  caption: 1.8,
  small: 1.5,
  inline: 1.5,
};
const MAX_LARGE_GLYPH_SCALE = 1.3;

/** Traditional terms, classical text and pinyin in the serif font. */
export function Glyph({
  children,
  size = 'inline',
  color = 'onSurface',
  isVerbatim = false,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const convertGlyphs = useGlyphConverter();
  const fontSize = glyphSizes[size];
  const glyphStyle = {
    fontFamily: fontFamilies.glyph,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    color: colors[color],
  };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[size] ?? MAX_LARGE_GLYPH_SCALE}
      style={[glyphStyle, style]}
      {...textProps}
    >
      {isVerbatim ? children : convertGlyphs(children)}
    </Text>
  );
}
