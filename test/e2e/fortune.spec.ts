import { expect, test } from './fixtures';

test('the Fortune tile leads to the explanation, the planner, the trend and the years', async ({
  app,
}) => {
  await app.launchSignedIn({ openingHiddenUntil: null });
  await app.pressControl('Your zodiac companion: Horse');
  await expect(app.getText(app.t('fortune:opening.companionHint'))).toBeHidden();
  await app.pressControl(app.t('fortune:opening.continue'));

  await app.openTile('fortune');
  await app.pressControl(app.t('fortune:explanation.title'));
  await expect(app.getText(app.t('fortune:explanation.base'))).toBeVisible();

  await app.pressControl(app.t('fortune:tabs.planner'), 'tab');
  await app.pressControl(/^Career/);
  await expect(app.getText(app.t('fortune:lucky.hours'))).toBeVisible();
  await app.goBack();

  await app.pressControl(app.t('fortune:tabs.trend'), 'tab');
  await app.pressControl(app.t('fortune:trend.chartLabel'), 'img');
  await expect(app.getText(app.t('terms:concept.monthly_pillar.name'))).toBeVisible();
  await app.goBack();

  await app.pressControl(app.t('fortune:tabs.years'), 'tab');
  await app.pressControl(app.t('fortune:years.compare'));
  await app.pressText('1993 – 2002');
  await app.pressControl(/^1995,/, 'checkbox');
  await app.pressControl(/^1998,/, 'checkbox');
  await expect(app.getText('1995 and 1998')).toBeVisible();
});
