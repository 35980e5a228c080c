import { setSensors } from '../../preview/setSensors';
import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  await app.launchSignedIn();
  await app.openTile('compass');
  await setSensors(app.page, { headingDegrees: 172 });
  await captureScreen('dial');
  await app.pressControl(app.t('compass:guide.title'));
  await captureScreen('guide');
  await app.closeSheet();

  await app.pressControl(app.t('compass:dial.lock'));
  await app.pressControl(app.t('compass:stars.title'));
  await captureScreen('stars-empty');
  await app.fillField(app.t('compass:stars.buildYear'), '2024');
  const palaceGrid = app.page.getByTestId('palace-grid').first();
  await palaceGrid.getByRole('button').nth(1).click();
  await app.pressControl(app.t('compass:room.living_room'), 'checkbox');
  await app.pressControl(app.t('compass:room.kitchen'), 'checkbox');
  await captureScreen('palace');
  await app.closeSheet();
  await app.fillField(app.t('compass:homes.name'), 'Armenian Street');
  await app.pressControl(app.t('compass:homes.save'));
  await palaceGrid.scrollIntoViewIfNeeded();
  await captureScreen('stars');
  await app.goBack();
  await app.pressControl(app.t('compass:dial.unlock'));
  await app.pressControl(app.t('compass:stars.title'));
  await captureScreen('homes');
  await app.goBack();

  await setSensors(app.page, {
    headingDegrees: 178,
    hasLowAccuracy: true,
    cameraPermission: 'blocked',
  });
  await app.pressControl(app.t('compass:ar.open'));
  await captureScreen('notices');
  await setSensors(app.page, { headingDegrees: 178 });
  await app.pressControl(app.t('compass:ar.open'));
  await captureScreen('ar');
  await app.pressControl(app.t('compass:ar.close'));
  await setSensors(app.page, { headingDegrees: 45, isSensorMissing: true });
  await captureScreen('manual');
};
