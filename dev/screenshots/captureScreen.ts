import type { Page, ViewportSize } from '@playwright/test';
import { findTextFaults } from './findTextFaults';

const LAYOUT_DELAY_MS = 400;
const MAX_HEIGHT = 2600;
const SMALL_VIEWPORT = { width: 320, height: 568 };
export const LARGE_VIEWPORT = { width: 430, height: 932 };

async function resizeViewport(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Returns the height of the content that the tallest visible scroll view hides. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...Array.from(document.querySelectorAll('div'))
        .filter(element => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

/**
 * Writes `<pathPrefix>-<width>-<scheme>.png` for both viewports and schemes, and
 * `<pathPrefix>-320-full.png`, whose viewport is tall enough to show the scrolling content.
 * Prints a warning for each text that does not fit the small viewport.
 */
export async function captureScreen(
  page: Page,
  pathPrefix: string,
  isFullOnly: boolean,
): Promise<void> {
  async function writeImage(suffix: string): Promise<void> {
    await page.screenshot({
      path: `${pathPrefix}-${suffix}.png`,
      style: '#control-panel { display: none !important }',
    });
  }

  for (const colorScheme of isFullOnly ? [] : (['dark', 'light'] as const)) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [LARGE_VIEWPORT, SMALL_VIEWPORT]) {
      await resizeViewport(page, viewport);
      await writeImage(`${viewport.width}-${colorScheme}`);
    }
  }
  await resizeViewport(page, SMALL_VIEWPORT);
  const height = Math.min(MAX_HEIGHT, SMALL_VIEWPORT.height + (await measureOverflow(page)));
  await resizeViewport(page, { ...SMALL_VIEWPORT, height });
  await writeImage('320-full');
  for (const fault of new Set(await findTextFaults(page))) {
    console.warn(`${pathPrefix}: ${fault}`);
  }
  await resizeViewport(page, LARGE_VIEWPORT);
}
