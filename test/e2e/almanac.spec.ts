import { pickDate } from '../../dev/preview/pickDate';
import { expect, test } from './fixtures';

test('the Almanac tile leads to a month, a day and a search for a couple', async ({ app }) => {
  const { page } = app;
  await app.launchSignedIn();
  await app.openTile('almanac');
  await pickDate(app, app.t('almanac:month.goToDate'), '2027-01-08');

  await page
    .getByTestId('day-2027-01-16')
    .dragTo(page.getByTestId('day-2027-01-12'), { steps: 10, force: true });
  await expect(app.getText('February 2027')).toBeVisible();

  await app.pressText(app.t('almanac:festival.new_year'));
  await expect(app.getText('正月初一')).toBeVisible();
  await app.pressControl(app.t('almanac:day.next'));
  await expect(app.getText('正月初二')).toBeVisible();
  await app.goBack();

  await app.pressText(app.t('almanac:search.title'));
  await pickDate(app, app.t('almanac:search.startDate'), '2027-01-08');
  await pickDate(app, app.t('almanac:search.endDate'), '2027-10-07');
  await expect(app.getControl('Show 101 dates')).toBeVisible();
  await app.pressControl(app.t('almanac:participants.add'));
  await app.pressControl('Rat', 'checkbox');
  await app.pressControl('Ox', 'checkbox');
  await app.closeSheet();
  await app.pressControl('Show 76 dates');
  await expect(app.getText(/26 February 2027$/)).toBeVisible();
  await app.pressControl(app.t('almanac:results.calendar'), 'tab');
  await app.pressControl(/^Saturday,? 20 February/);
  await expect(app.getText('The day clashes with: Rat')).toBeVisible();
  await app.goBack();

  await pickDate(app, app.t('almanac:search.startDate'), '2027-08-02');
  await pickDate(app, app.t('almanac:search.endDate'), '2027-08-31');
  await app.pressControl(app.t('almanac:filter.seventh_month'), 'checkbox');
  await app.pressControl(app.t('almanac:search.submitEmpty'));
  await expect(
    app.getText(/^“Skip the seventh lunar month” ruled out the most days \(12\)/),
  ).toBeVisible();
});
