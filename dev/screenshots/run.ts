/** Usage: npm run screenshots -- [--language de] [--full-only] [scene...], while `npm run dev` runs. */
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from '@playwright/test';
import { selectLanguage } from '../../src/i18n/languages';
import { captureScreen } from './captureScreen';
import { runScenes } from './runScenes';

const { values: options, positionals: sceneNames } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', default: 'en' },
    'full-only': { type: 'boolean', default: false },
  },
});
const language = selectLanguage([options.language]);
const outputDirectory = path.join('build/screenshots', language);

function handleScreen(page: Page, screenName: string): Promise<void> {
  return captureScreen(page, path.join(outputDirectory, screenName), options['full-only']);
}

runScenes({ sceneNames, language, handleScreen }).then(() =>
  console.log(`Screenshots are in ${outputDirectory}`),
);
