import { expect, test } from './fixtures';

test('a name is analysed, compared, deleted and reopened from the history', async ({ app }) => {
  await app.launchSignedIn();
  await app.openTile('readings');
  await app.pressText(app.t('photo:name.title'));

  await app.fillField(app.t('names:form.label'), ' 陈 沐涵');
  await app.pressControl(app.t('names:form.submit'));
  await expect(
    app.getControl(
      'Heaven grid: 17, Person grid: 24, Earth grid: 20, Outer grid: 13, Total grid: 36',
      'img',
    ),
  ).toBeVisible();

  await app.pressControl(app.t('names:compare.action'));
  await app.fillField(app.t('names:form.label'), '陳子軒');
  await app.pressControl(app.t('names:compare.add'));
  await expect(app.getControl('陈沐涵, 24, Auspicious', 'group')).toBeVisible();
  await expect(app.getControl('陳子軒, 29, Auspicious', 'group')).toBeVisible();

  await app.goBack();
  await app.goBack();
  await app.pressControl(/^Delete: 陳子軒/);
  await app.pressControl(app.t('common:actions.delete'));
  await expect(app.getText('陳子軒')).toBeHidden();

  await app.goBack();
  await app.pressText('陈沐涵');
  await expect(app.getText(app.t('names:numbers.36.meaning'))).toBeVisible();
});
