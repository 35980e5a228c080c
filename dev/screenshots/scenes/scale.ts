import { LONGEST_QUESTION, seedLargeAccount } from '../../seedLargeAccount';
import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  const { uid } = await app.launchSignedIn();
  await seedLargeAccount(uid);
  await app.launchApp();
  await captureScreen('home');

  await app.openTile('iching');
  await app.pressControl(app.t('iching:history.title'));
  await app.getText(LONGEST_QUESTION).waitFor();
  await captureScreen('castings');
  await app.goBack();
  await app.goBack();
  await app.openTile('points');
  await captureScreen('ledger');

  await app.openTab('ChartTab');
  await captureScreen('chart');
  await app.pressControl(app.t('chart:people.open'));
  await captureScreen('people');
};
