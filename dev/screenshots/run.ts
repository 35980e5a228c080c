/** Usage: npm run screenshots -- [--language de] [--full-only] [scene...], while `npm run dev` runs. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import { selectLanguage } from '../../src/i18n/languages';
import { getChromiumOptions } from '../preview/chromium';
import { PreviewDriver } from '../preview/PreviewDriver';
import { captureScreen, LARGE_VIEWPORT } from './captureScreen';
import type { Scene } from './types';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const { values: options, positionals: selectedSceneNames } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', default: 'en' },
    'full-only': { type: 'boolean', default: false },
  },
});
const language = selectLanguage([options.language]);
const outputDirectory = path.join('build/screenshots', language);

async function runScene(browser: Browser, sceneName: string): Promise<void> {
  const { scene }: { scene: Scene } = require(path.join(SCENE_DIRECTORY, sceneName));
  const page = await browser.newPage({
    viewport: LARGE_VIEWPORT,
    locale: language === 'en' ? 'en-GB' : language,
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
    await scene(new PreviewDriver(page, language), screenName =>
      captureScreen(
        page,
        path.join(outputDirectory, `${sceneName}-${screenName}`),
        options['full-only'],
      ),
    );
  } catch (error) {
    console.error(`${sceneName}:`, error);
    await page.screenshot({ path: path.join(outputDirectory, `${sceneName}-failure.png`) });
    process.exitCode = 1;
  }
  await page.close();
}

async function main(): Promise<void> {
  const allSceneNames = readdirSync(SCENE_DIRECTORY).map(fileName =>
    path.basename(fileName, '.ts'),
  );
  const browser = await chromium.launch(getChromiumOptions());
  for (const sceneName of selectedSceneNames.length > 0 ? selectedSceneNames : allSceneNames) {
    await runScene(browser, sceneName);
  }
  await browser.close();
  console.log(`Screenshots are in ${outputDirectory}`);
}

main();
