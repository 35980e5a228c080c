import { expect, test } from './fixtures';

test('settings survive a reload, and the account can be exported and deleted', async ({ app }) => {
  await app.launchSignedIn();
  await app.openTab('MeTab');
  await app.pressText('Settings');
  await app.pressControl('Dark', 'radio');
  await expect(app.getControl('Dark', 'radio')).toBeChecked();

  await app.page.reload();
  await app.openTab('MeTab');
  await app.pressText('Settings');
  await expect(app.getControl('Dark', 'radio')).toBeChecked();

  const download = app.page.waitForEvent('download');
  await app.pressText('Export my data');
  expect((await download).suggestedFilename()).toMatch(/^jiazi-.*\.json$/);

  await app.pressText('Delete account');
  await app.pressControl('Delete my account');
  await app.pressControl('Delete');
  await expect(app.getText('Your account and its data have been deleted.')).toBeVisible();
});
