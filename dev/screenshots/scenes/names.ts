import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  async function submitName(name: string, buttonKey = 'names:form.submit'): Promise<void> {
    await app.fillField(app.t('names:form.label'), name);
    await app.pressControl(app.t(buttonKey));
  }

  await app.launchSignedIn();
  await app.openTile('readings');
  await app.pressText(app.t('photo:name.title'));
  await captureScreen('start');
  await submitName('Mei Tan');
  await captureScreen('error');

  await submitName('陈沐涵');
  await captureScreen('result');
  await app.getText(app.t('names:fit.title')).scrollIntoViewIfNeeded();
  await captureScreen('fit');
  await app.pressControl(app.t('names:compare.action'));
  await submitName('陈子轩', 'names:compare.add');
  await captureScreen('compare-two');
  await submitName('陈云', 'names:compare.add');
  await captureScreen('compare');
  await app.goBack();
  await app.goBack();

  await submitName('欧阳钟发');
  await captureScreen('compound');
  await app.goBack();
  await submitName('李㐀');
  await captureScreen('unknown');
  await app.goBack();

  await app.fillField(app.t('names:form.label'), '司马光');
  await captureScreen('history');
};
