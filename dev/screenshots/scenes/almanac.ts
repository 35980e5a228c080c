import { pickDate } from '../../preview/pickDate';
import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  await app.launchSignedIn();
  await app.openTab('AlmanacTab');
  await captureScreen('today');
  await app.pressControl(app.t('almanac:event.wedding'), 'radio');
  await pickDate(app, app.t('almanac:month.goToDate'), '2027-09-15');
  await captureScreen('month');
  await app.pressControl(app.t('almanac:day.open'));
  await captureScreen('day');
  await app.goBack();

  await app.pressText(app.t('almanac:search.title'));
  await app.pressControl(app.t('almanac:participants.add'));
  await app.page.getByTestId('sheet').getByRole('checkbox').first().click();
  await app.pressControl(app.t('terms:branch.ox.name'), 'checkbox');
  await captureScreen('participants');
  await app.closeSheet();
  await pickDate(app, app.t('almanac:search.startDate'), '2027-08-02');
  await pickDate(app, app.t('almanac:search.endDate'), '2027-08-31');
  await captureScreen('search');

  await app.pressControl(app.t('almanac:search.submit', { count: 10 }));
  await captureScreen('results');
  await app.pressControl(app.t('almanac:results.calendar'), 'tab');
  await captureScreen('results-calendar');
  await app.pressControl(app.t('almanac:results.excluded'), 'tab');
  await captureScreen('results-excluded');
  await app.goBack();

  await app.pressControl(app.t('almanac:filter.seventh_month'), 'checkbox');
  await app.pressControl(app.t('almanac:search.submitEmpty'));
  await captureScreen('results-empty');
};
