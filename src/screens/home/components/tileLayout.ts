import { SCREEN_GUTTER, spacing } from '../../../theme/spacing';

/** 'horizontal' and 'vertical' have two columns, with the icon beside or above the text. */
export type TileLayout = 'horizontal' | 'vertical' | 'fullWidth';

const ICON_WIDTH = 40;
/** Keeps a subtitle within two lines when the titles are short. */
const MIN_TEXT_WIDTH = 80;

/** Returns the densest layout that leaves minTitleWidth for a tile's text. */
export function selectTileLayout(windowWidth: number, minTitleWidth: number): TileLayout {
  const columnWidth = (windowWidth - 2 * SCREEN_GUTTER - spacing.sm) / 2;
  const contentWidth = columnWidth - spacing.sm - spacing.xs;
  const textWidth = Math.max(MIN_TEXT_WIDTH, minTitleWidth);
  if (ICON_WIDTH + spacing.xs + textWidth <= contentWidth) {
    return 'horizontal';
  }
  return textWidth <= contentWidth ? 'vertical' : 'fullWidth';
}
