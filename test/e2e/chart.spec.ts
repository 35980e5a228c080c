import { expect, test } from './fixtures';

test('the chart leads to its derivation, details and luck timeline', async ({ app }) => {
  await app.launchSignedIn();
  await app.openTile('chart');
  await expect(app.getText('32%')).toBeVisible();

  await app.pressText('12:00 by the clock is 10:41 by the sun');
  await expect(app.getText('UTC+8')).toBeVisible();
  await app.pressControl(app.t('terms:concept.true_solar_time.name'));
  await expect(app.getText(app.t('terms:concept.true_solar_time.definition'))).toBeVisible();
  await app.closeSheet();
  await app.closeSheet();

  await app.pressText(app.t('chart:detail.title'));
  await expect(app.getControl('Clash: Day and Hour')).toBeVisible();
  await app.goBack();

  await app.pressText(/^Age 13 /);
  await expect(app.getControl(/^Age 13/, 'radio')).toBeChecked();
});
