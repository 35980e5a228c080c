import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  const pressRowContaining = (text: string): Promise<void> =>
    app.page.getByRole('button', { name: text }).first().click();

  await app.launchSignedIn({ openingHiddenUntil: null, pointBalance: 160 });
  await captureScreen('opening');
  await app.pressControl(
    app.t('fortune:opening.companion', { animal: app.t('terms:branch.horse.name') }),
  );
  await captureScreen('companion');
  await app.pressControl(app.t('fortune:opening.continue'));
  await captureScreen('home');

  await app.openTab('FortuneTab');
  await captureScreen('today');
  await app.pressText(app.t('fortune:explanation.title'));
  await app.pressText(app.t('fortune:areas.love'));
  await captureScreen('explanation');

  await app.pressControl(app.t('fortune:tabs.planner'), 'tab');
  await captureScreen('planner');

  await app.pressControl(app.t('fortune:tabs.trend'), 'tab');
  await captureScreen('trend');
  await app.pressControl(app.t('fortune:areas.career'));
  await captureScreen('trend-focused');
  await pressRowContaining(app.t('fortune:areas.total'));
  await captureScreen('month');
  await app.goBack();

  await app.pressControl(app.t('fortune:tabs.years'), 'tab');
  await captureScreen('years');
  await pressRowContaining(app.t('fortune:areas.total'));
  await captureScreen('year');
  await app.goBack();
  await app.pressControl(app.t('fortune:years.compare'));
  await app.page.getByRole('checkbox').first().click();
  await captureScreen('year-selection');
  await app.page.getByRole('checkbox', { checked: false }).last().click();
  await captureScreen('comparison');
};
