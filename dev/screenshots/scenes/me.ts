import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  await app.launchSignedIn({ pointBalance: 160, isMember: true });
  await app.openTab('MeTab');
  await captureScreen('overview');
  await app.pressText(app.t('account:settings.title'));
  await captureScreen('settings');
  await app.pressText(app.t('common:language'));
  await captureScreen('languages');
  await app.closeSheet();
  await app.pressText(app.t('account:deleteAccount.title'));
  await captureScreen('deletion');
  await app.pressControl(app.t('account:deleteAccount.action'));
  await captureScreen('deletion-confirmation');
};
