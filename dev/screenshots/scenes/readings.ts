import { renderBlankPhoto, renderPhoto } from '../../../test/support/generatedPhotos';
import { choosePhoto } from '../../preview/choosePhoto';
import type { PreviewDriver } from '../../preview/PreviewDriver';
import type { Scene } from '../types';

async function submitPhoto(app: PreviewDriver, expectedTextKey: string): Promise<void> {
  await app.pressControl(app.t('photo:review.submit', { count: 100 }));
  await app.getText(app.t(expectedTextKey)).waitFor();
}

export const scene: Scene = async (app, captureScreen) => {
  await app.launchSignedIn({ pointBalance: 240 });
  await app.openTile('readings');
  await captureScreen('empty');

  await app.pressText(app.t('photo:palm.summary'));
  await captureScreen('capture-palm');
  await choosePhoto(app, await renderBlankPhoto());
  await submitPhoto(app, 'photo:review.notCharged');
  await captureScreen('retake');
  await app.pressControl(app.t('photo:review.retake'));
  await choosePhoto(app, await renderPhoto('palm'));
  await captureScreen('review');
  await submitPhoto(app, 'photo:result.photoNote');
  await captureScreen('result-palm');
  await app.goBack();

  await app.pressText(app.t('photo:face.summary'));
  await captureScreen('capture-face');
  await choosePhoto(app, await renderPhoto('face'));
  await submitPhoto(app, 'photo:result.photoNote');
  await captureScreen('result-face');
  const shapeTitle = await app.page.getByTestId('reading-shape').innerText();
  await app.goBack();

  await app.pressText(app.t('photo:face.summary'));
  await choosePhoto(app, Buffer.from('not an image'));
  await captureScreen('capture-error');
  await choosePhoto(app, await renderPhoto('face'));
  await captureScreen('shortfall');
  await app.goBack();

  await captureScreen('history');
  await app.pressText(shapeTitle);
  await captureScreen('saved');
};
