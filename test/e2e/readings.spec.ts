import { choosePhoto } from '../../dev/preview/choosePhoto';
import { renderPhoto } from '../support/generatedPhotos';
import { expect, test } from './fixtures';

test('a palm photo from the library is measured, read and kept in the history', async ({ app }) => {
  await app.launchSignedIn({ pointBalance: 100 });
  await app.openTile('readings');
  await app.pressText('Palm reading');

  await choosePhoto(app, await renderPhoto('palm'));
  await app.pressControl('Get reading · 100 points');

  await expect(app.getControl(app.t('photo:result.overlayLabel'), 'img')).toBeVisible({
    timeout: 30_000,
  });
  await expect(app.getText(/This photo shows your heart line/)).toBeVisible();
  await app.pressControl('Done');
  await expect(app.getText('A Water hand')).toBeVisible();
});
