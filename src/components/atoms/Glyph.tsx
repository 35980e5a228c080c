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
      maxFontSizeMultiplier={fontSize > glyphSizes.inline ? 1.3 : 2}
      style={[glyphStyle, style]}
      {...textProps}
    >
      {isVerbatim ? children : convertGlyphs(children)}
    </Text>
  );
}
