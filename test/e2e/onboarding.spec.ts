import { randomUUID } from 'node:crypto';
import { fillBirthFields, selectFirstSuggestion } from '../../dev/preview/birthForm';
import { TEST_PASSWORD } from '../../dev/testAccounts';
import { expect, test } from './fixtures';

test('a new user goes from Welcome to their chart', async ({ app }) => {
  await app.launchApp();
  await app.acceptWelcome();
  await app.pressControl(app.t('account:signIn.switchMode'));
  await app.fillField(app.t('account:signIn.email'), `${randomUUID()}@jiazi.test`);
  await app.fillField(app.t('account:signIn.password'), TEST_PASSWORD);
  await app.pressControl(app.t('account:register.submit'));

  await fillBirthFields(app, {
    name: 'Mei',
    gender: 'female',
    date: '1990-06-15',
    time: '1200',
    placeQuery: '槟城',
  });
  await selectFirstSuggestion(app);
  await app.pressControl('See my chart');

  await expect(app.getControl('Mei’s chart', 'heading')).toBeVisible();
  await expect(app.getText('12:00 by the clock is 10:41 by the sun')).toBeVisible();
});
