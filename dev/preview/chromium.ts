import { execFileSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

export const PREVIEW_URL = 'http://127.0.0.1:8082';

/** Selects the browser at CHROMIUM_PATH, or the chromium on PATH. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  };
}
