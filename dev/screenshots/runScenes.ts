import { readdirSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { createFormatters } from '../../src/i18n/formatters';
import type { Language } from '../../src/i18n/languages';
import { getChromiumOptions } from '../preview/chromium';
import { PreviewDriver } from '../preview/PreviewDriver';
import { LARGE_VIEWPORT } from './captureScreen';
import type { Scene } from './types';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const FAILURE_DIRECTORY = 'build/screenshots/failures';

type SceneOptions = {
  /** An empty list selects every scene. */
  sceneNames: string[];
  language: Language;
  /** Called before a scene loads the app. */
  preparePage?: (page: Page) => Promise<void>;
  /** Called on each screen that a scene visits. screenName is `<scene>-<screen>`. */
  handleScreen: (page: Page, screenName: string) => Promise<void>;
};

function listSceneNames(): string[] {
  return readdirSync(SCENE_DIRECTORY).map(fileName => path.basename(fileName, '.ts'));
}

/** Runs each scene in a new page of the preview. A failed scene sets the exit status to 1. */
export async function runScenes({
  sceneNames,
  language,
  preparePage,
  handleScreen,
}: SceneOptions): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  for (const sceneName of sceneNames.length > 0 ? sceneNames : listSceneNames()) {
    const { scene }: { scene: Scene } = require(path.join(SCENE_DIRECTORY, sceneName));
    const page = await browser.newPage({
      viewport: LARGE_VIEWPORT,
      locale: createFormatters(language, []).locale,
      reducedMotion: 'reduce',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    page.on('pageerror', error => console.error(`${sceneName}: ${error.message}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        console.error(`${sceneName}: ${message.text().slice(0, 400)}`);
      }
    });
    try {
      await preparePage?.(page);
      await scene(new PreviewDriver(page, language), screenName =>
        handleScreen(page, `${sceneName}-${screenName}`),
      );
    } catch (error) {
      console.error(`${sceneName}:`, error);
      await page.screenshot({ path: path.join(FAILURE_DIRECTORY, `${language}-${sceneName}.png`) });
      console.error(`The last screen is in ${FAILURE_DIRECTORY}`);
      process.exitCode = 1;
    }
    await page.close();
  }
  await browser.close();
}
