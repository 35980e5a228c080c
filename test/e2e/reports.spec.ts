import { expect, test } from './fixtures';

test('unlocking the natal report leaves too few points for an annual report', async ({ app }) => {
  await app.launchSignedIn({ pointBalance: 140 });
  await app.openTab('ChartTab');
  await app.pressControl('Detailed report · 100');
  await app.pressText('Birth chart report');

  await app.pressControl('Unlock · 100 points');
  await app.pressControl('Spend 100 points');
  await app.pressControl('Career');
  await expect(app.getControl('Career', 'heading')).toBeInViewport();

  await app.pressControl('Travelling Horse');
  await expect(app.getText(app.t('terms:star.travelling_horse.definition'))).toBeVisible();
  await app.closeSheet();

  await app.goBack();
  await app.pressText(/^Report for \d{4}$/);
  await expect(app.getText('You need 60 more points to open this report.')).toBeVisible();
});
