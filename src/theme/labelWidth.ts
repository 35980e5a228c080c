import { MAX_FONT_SCALE, TEXT_SPECIFICATIONS, type TextVariant } from './typography';

/** The mean width of a Latin or Cyrillic letter as a fraction of the font size, rounded up. */
const LETTER_WIDTH_RATIO = 7 / 12;

/** How much wider than the mean a word of wide letters, such as Движение, is. */
const WIDE_WORD_RATIO = 1.12;

/** Estimates the width in dp that labels need in order to wrap without breaking a word. */
export function estimateMinLabelWidth(
  labels: string[],
  fontScale: number,
  variant: TextVariant = 'caption',
): number {
  const words = labels.flatMap(label => label.split(/[ -]/));
  const letterWidth = Math.ceil(TEXT_SPECIFICATIONS[variant].fontSize * LETTER_WIDTH_RATIO);
  return Math.max(...words.map(word => word.length)) * letterWidth * fontScale;
}

/** Returns the largest font scale, from 1 to MAX_FONT_SCALE, at which no word of label exceeds width. */
export function getFittingFontScale(label: string, width: number, variant: TextVariant): number {
  const labelWidth = Math.max(1, WIDE_WORD_RATIO * estimateMinLabelWidth([label], 1, variant));
  return Math.min(MAX_FONT_SCALE, Math.max(1, width / labelWidth));
}
