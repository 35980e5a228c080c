import type { Page } from '@playwright/test';

/** Describes each visible text that is truncated, or that has a word broken across two lines. */
export function findTextFaults(page: Page): Promise<string[]> {
  return page
    .locator(':is(div, h1)[dir="auto"]')
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements.flatMap(element => {
        const textNode = element.firstChild;
        // Text that is clamped to several lines is an intentional excerpt.
        const isExcerpt = getComputedStyle(element).webkitLineClamp !== 'none';
        if (!(textNode instanceof Text) || isExcerpt) {
          return [];
        }
        const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
        if (
          element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + lineHeight / 2
        ) {
          return [`truncated: ${textNode.data}`];
        }
        // Chinese, Japanese, Korean and Thai may break between any two letters.
        const words = textNode.data.matchAll(/[\p{Script=Latin}\p{Script=Cyrillic}\d]+/gu);
        return Array.from(words).flatMap(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(textNode, index);
          range.setEnd(textNode, index + word.length);
          const lineTops = new Set(Array.from(range.getClientRects(), rectangle => rectangle.top));
          return lineTops.size > 1 ? [`broken word: ${word}`] : [];
        });
      }),
    );
}
