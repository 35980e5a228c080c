import { TEXT_SPECIFICATIONS, type TextVariant } from './typography';

/** The mean width of a Latin or Cyrillic letter as a fraction of the font size, rounded up. */
const LETTER_WIDTH_RATIO = 7 / 12;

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
