import { findSolarMonth } from '../../../src/features/calendar';
import { REPORT_PRICE_POINTS } from '../../../src/features/points';
import { seedProfiles, UNKNOWN_TIME_PROFILE } from '../../seedProfiles';
import type { Scene } from '../types';

const PRICE = { points: REPORT_PRICE_POINTS };

export const scene: Scene = async (app, captureScreen) => {
  const { solarYear } = findSolarMonth(Date.now());

  async function openCatalogue(): Promise<void> {
    await app.openTab('ChartTab');
    await app.pressControl(app.t('chart:report.priced', PRICE));
  }

  async function captureSection(titleKey: string): Promise<void> {
    await app.page.getByTestId(`contents-${titleKey}`).click();
    await captureScreen(titleKey);
  }

  const { uid } = await app.launchSignedIn({ pointBalance: 240 });
  await openCatalogue();
  await app.pressText(app.t('reports:catalogue.natalTitle'));
  await captureScreen('preview');
  await app.pressControl(app.t('reports:unlock.paid', PRICE));
  await captureScreen('confirmation');
  await app.pressControl(app.t('reports:unlock.confirm', PRICE));
  await captureSection('career');
  await captureSection('cycles');
  await app.goBack();

  await app.pressText(app.t('reports:catalogue.annualTitle', { year: solarYear + 1 }));
  await app.pressControl(app.t('reports:unlock.paid', PRICE));
  await app.pressControl(app.t('reports:unlock.confirm', PRICE));
  await captureSection('love');
  await captureSection('months');

  await seedProfiles(uid, {
    self: { birthTime: '15:30' },
    child: { ...UNKNOWN_TIME_PROFILE, birthDate: `${solarYear - 6}-09-12` },
  });
  await app.launchApp();
  await openCatalogue();
  await app.getText(app.t('reports:access.free_refresh')).waitFor();
  await captureScreen('catalogue');
  await app.pressText(app.t('reports:catalogue.natalTitle'));
  await captureScreen('birth-changed');
  await app.goBack();
  await app.pressControl('Daniel', 'radio');
  await app.pressText(app.t('reports:catalogue.annualTitle', { year: solarYear }));
  await captureScreen('child-insufficient-points');
};
