import { KUALA_LUMPUR_PROFILE, seedProfiles, UNKNOWN_TIME_PROFILE } from '../../seedProfiles';
import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  async function captureSubscreen(labelKey: string, name: string): Promise<void> {
    await app.pressText(app.t(labelKey));
    await captureScreen(name);
    await app.goBack();
  }

  const { uid } = await app.launchSignedIn();
  await app.openTab('ChartTab');
  await captureScreen('main');
  await app.pressText(
    app.t('chart:derivation.summary', { clockTime: '12:00', solarTime: '10:41' }),
  );
  await captureScreen('derivation');
  await app.closeSheet();
  await captureSubscreen('chart:detail.title', 'detail');
  await captureSubscreen('chart:luck.open', 'timeline');
  await captureSubscreen('chart:compatibility.title', 'compatibility-empty');

  await seedProfiles(uid, { aunt: KUALA_LUMPUR_PROFILE, partner: UNKNOWN_TIME_PROFILE });
  await app.launchApp();
  await app.openTab('ChartTab');
  await app.pressControl('Siew Lan', 'radio');
  await captureScreen('boundary');
  await app.pressControl('Daniel', 'radio');
  await captureScreen('unknown-time');
  await captureSubscreen('chart:compatibility.title', 'compatibility');
};
