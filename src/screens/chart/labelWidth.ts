/** The mean width of a Latin or Cyrillic letter in the caption style, rounded up. */
const CAPTION_LETTER_WIDTH = 7;

/** Estimates the width in dp that captions need in order to wrap without breaking a word. */
export function estimateMinLabelWidth(labels: string[], fontScale: number): number {
  const words = labels.flatMap(label => label.split(/[ -]/));
  return Math.max(...words.map(word => word.length)) * CAPTION_LETTER_WIDTH * fontScale;
}
