import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  await app.launchSignedIn();
  await app.openTab('MeTab');
  await app.pressText(app.t('common:glossary.title'));
  await captureScreen('glossary');
  await app.pressText(app.t('terms:concept.bazi.name'));
  await captureScreen('definition');
};
