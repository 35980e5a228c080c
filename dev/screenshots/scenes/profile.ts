import { fillBirthFields, selectFirstSuggestion } from '../../preview/birthForm';
import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  await app.launchSignedIn({ hasProfile: false });
  await app.getControl(app.t('profile:setup.submit')).waitFor();
  await captureScreen('setup');
  await app.pressControl(app.t('profile:setup.submit'));
  await captureScreen('errors');
  await fillBirthFields(app, {
    name: 'Mei',
    gender: 'female',
    date: '1990-06-15',
    time: '12:00',
    placeQuery: 'george town',
  });
  await captureScreen('search');
  await selectFirstSuggestion(app);
  await captureScreen('complete');
  await app.pressControl(app.t('profile:setup.submit'));

  await app.pressControl(app.t('chart:people.open'));
  await captureScreen('people-empty');
  await app.pressControl(app.t('profile:people.add'));
  await app.pressControl(app.t('profile:date.lunar'), 'radio');
  await fillBirthFields(app, {
    name: '陈志强',
    gender: 'male',
    date: '1990-07-28',
    time: '01:30',
    placeQuery: '曹县',
  });
  await selectFirstSuggestion(app);
  await captureScreen('repeated-hour');
  await app.pressControl(app.t('profile:place.useCoordinates'));
  await app.fillField(app.t('profile:date.month'), '5');
  await app.pressControl(app.t('profile:time.unknown'), 'checkbox');
  await app.pressControl(app.t('profile:clock.override'), 'checkbox');
  await app.fillField(app.t('profile:clock.offset'), '+8');
  await captureScreen('coordinates');
  await app.goBack();
  await captureScreen('discard');
  await app.pressControl(app.t('profile:edit.keepEditing'));
  await app.fillField(app.t('profile:date.year'), '1962');
  await app.pressControl(app.t('common:actions.save'));
  await captureScreen('people');
};
