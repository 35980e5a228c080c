import { defineConfig } from '@playwright/test';
import { getChromiumOptions, PREVIEW_URL } from './dev/preview/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/playwright',
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 45_000,
    launchOptions: getChromiumOptions(),
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: 'npm run preview',
    // Waiting for the bundle keeps its first build out of the first test's timeout.
    url: `${PREVIEW_URL}/dev/browser.bundle?platform=web&dev=true`,
    timeout: 900_000,
    reuseExistingServer: true,
  },
});
