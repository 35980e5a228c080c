import { expect, test } from './fixtures';

test('a casting is read, kept in the history, and a hexagram is found by search', async ({
  app,
}) => {
  await app.launchSignedIn();
  await app.openTile('iching');

  await app.fillField(app.t('iching:cast.question'), 'Is it time to move?');
  for (let tossIndex = 0; tossIndex < 6; tossIndex += 1) {
    await app.pressControl(app.t('iching:cast.toss'));
  }
  await app.pressControl(app.t('iching:cast.read'));
  await expect(app.getText(app.t('iching:result.readFirst'))).toBeVisible();

  await app.goBack();
  await app.pressControl(app.t('iching:history.title'));
  await expect(app.getText('Is it time to move?')).toBeVisible();

  await app.goBack();
  await app.pressControl(app.t('iching:browse.title'));
  await app.fillField(app.t('iching:browse.search'), '未濟');
  await app.pressText('64 · Not Yet Across');
  await expect(app.getText(app.t('hexagrams:64.lines.6'))).toBeVisible();
});
