export { darkColors, lightColors, sealColors, type ColorRole, type Colors } from './colors';
export { estimateMinLabelWidth, getFittingFontScale } from './labelWidth';
export { motion } from './motion';
export { radius } from './radius';
export { shadows } from './shadows';
export { sizes } from './sizes';
export { SCREEN_GUTTER, spacing, type SpacingKey } from './spacing';
export { swatches } from './swatches';
export { createHeroTheme, createTheme, ThemeContext, useTheme } from './theme';
export {
  fontFamilies,
  getTextStyle,
  glyphSizes,
  MAX_FONT_SCALE,
  type GlyphSize,
  type TextVariant,
} from './typography';
