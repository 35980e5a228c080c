import { test as baseTest, expect } from '@playwright/test';
import { PreviewDriver } from '../../dev/preview/PreviewDriver';

/** Provides `app`, and fails the test on an uncaught exception or a console error. */
export const test = baseTest.extend<{ app: PreviewDriver }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));

    await runTest(new PreviewDriver(page));

    expect(errors).toEqual([]);
  },
});

export { expect };
