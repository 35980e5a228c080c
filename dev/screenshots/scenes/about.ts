import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  await app.launchSignedIn();
  await app.openTab('MeTab');
  await app.pressText(app.t('common:glossary.title'));
  await captureScreen('glossary');
  await app.pressText(app.t('terms:concept.year_pillar.name'));
  await captureScreen('definition');
  await app.closeSheet();
  await app.goBack();
  await app.pressText(app.t('account:settings.title'));
  await app.pressText(app.t('account:settings.credits'));
  await captureScreen('credits');
};
