import { AWARD_POINTS, DAILY_AD_LIMIT } from '../../../src/features/points';
import { PREVIEW_URL } from '../../preview/chromium';
import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  await app.launchSignedIn({ pointBalance: 70 });
  await app.openTile('points');
  await app.getText(app.t('points:ledger.reasons.profile')).waitFor();
  await captureScreen('overview');

  await app.getControl(app.t('points:restore.action')).scrollIntoViewIfNeeded();
  await captureScreen('shop');

  await app.page.getByTestId('membership_yearly').click();
  await app.getText(app.t('points:purchase.purchased')).waitFor();
  for (let adIndex = 0; adIndex < DAILY_AD_LIMIT; adIndex++) {
    await app.pressControl(app.t('points:ads.action', { points: AWARD_POINTS.ad }));
  }
  await app.getText(app.t('points:ads.limit')).waitFor();
  await captureScreen('ad-limit');

  await app.page.context().setOffline(true);
  await app.pressControl(app.t('points:checkIn.action', { points: AWARD_POINTS.checkin }));
  await app.getText(app.t('points:titleWithShop')).scrollIntoViewIfNeeded();
  await captureScreen('member-offline');

  await app.page.context().setOffline(false);
  await app.page.goto(`${PREVIEW_URL}#no-vendors`);
  await app.page.reload();
  await app.openTile('points');
  await app.getText(app.t('points:ledger.reasons.profile')).waitFor();
  await captureScreen('no-vendors');
};
