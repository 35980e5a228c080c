import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  await app.launchApp();
  await app.getControl(app.t('account:welcome.continue')).waitFor();
  await captureScreen('welcome');
  await app.acceptWelcome();
  await captureScreen('sign-in');

  await app.pressControl(app.t('account:signIn.switchMode'));
  await app.pressControl(app.t('account:register.submit'));
  await captureScreen('register');

  await app.pressControl(app.t('account:register.switchMode'));
  await app.pressControl(app.t('account:signIn.forgotPassword'));
  await app.fillField(app.t('account:signIn.email'), 'mei@example.com');
  await app.page.context().setOffline(true);
  await app.pressControl(app.t('account:reset.submit'));
  await captureScreen('reset-offline');
};
