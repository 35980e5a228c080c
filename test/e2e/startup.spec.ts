import { expect, test } from './fixtures';

/** Returns the paths of the modules that Metro's runtime has evaluated. */
function listEvaluatedModules(page) {
  return page.evaluate(() =>
    [...globalThis.__r.getModules().values()]
      .filter(module => module.isInitialized)
      .map(module => module.verboseName),
  );
}

test.beforeEach(async ({ app }) => {
  await app.launchSignedIn();
});

test('a launch evaluates no city, Kangxi or Zhouyi table', async ({ app }) => {
  await app.launchApp();
  await expect(app.page.getByTestId('tile-fortune')).toBeVisible();

  const modulePaths = await listEvaluatedModules(app.page);

  expect(modulePaths).toContain('src/data/calendar.json');
  expect(
    modulePaths.filter(path => /^src\/data\/.*(cities|kangxi|zhouyi).*\.json$/i.test(path)),
  ).toEqual([]);
});

test('a launch evaluates only the active locale', async ({ app }) => {
  await app.launchApp();
  await expect(app.page.getByTestId('tile-fortune')).toBeVisible();

  const modulePaths = await listEvaluatedModules(app.page);

  const languages = modulePaths.flatMap(
    path => path.match(/^src\/i18n\/locales\/(.+)\//)?.[1] ?? [],
  );
  expect(new Set(languages)).toEqual(new Set(['en']));
});

test('a launch reaches Home while every Firebase request is stalled', async ({ app }) => {
  await app.page.route(/:(9099|8080|5001)\//, () => {});

  await app.launchApp();

  await expect(app.page.getByTestId('tile-fortune')).toBeVisible({ timeout: 15_000 });
});
