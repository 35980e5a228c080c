import { expect, test } from './fixtures';

test('earned and bought points appear in the balance and the history', async ({ app }) => {
  await app.launchSignedIn({ pointBalance: 50 });
  await app.openTile('points');
  const balance = app.page.getByTestId('point-balance');

  await app.pressControl('Check in · +10');
  await app.pressControl('Watch an ad · +20');
  await expect(balance).toHaveText('80');
  await app.pressControl('Buy: 500 points, $3.99');

  await expect(balance).toHaveText('580');
  await expect(app.getText('Daily check-in')).toBeVisible();
  await expect(app.getText('Ad watched')).toBeVisible();
  await expect(app.getText('Point pack')).toBeVisible();
});
