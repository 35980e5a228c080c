import { act, fireEvent, screen } from '@testing-library/react-native';
import { getTermKeys } from '../../src/features/glossary';
import { fillBirth } from '../support/onboarding';
import {
  fillField,
  openTab,
  openTile,
  pressControl,
  renderSignedInApp,
  t,
} from '../support/renderApp';

/** Opens the almanac offline on 2027-01-08 in UTC−5. The seeded user is Mei, a Horse. */
async function openAlmanac() {
  const clock = {
    getNow: () => Date.parse('2027-01-08T09:00:00-05:00'),
    getUtcOffsetMin: () => -300,
  };
  const { services } = await renderSignedInApp({}, { clock });
  await openTile('almanac');
  await screen.findByTestId('day-2027-01-08');
  act(() => services.network.setOnline(false));
  return services;
}

async function pickDate(controlName, date) {
  await pressControl(controlName);
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
}

async function openSearch(participantNames) {
  const services = await openAlmanac();
  await pressControl(t('almanac:search.title'));
  await pickDate(/^Until/, '2027-10-07');
  await pressControl(t('almanac:participants.add'));
  for (const name of participantNames) {
    await pressControl(name, 'checkbox');
  }
  return services;
}

test('the grid marks the suitable days and the days that clash with the user', async () => {
  await openAlmanac();

  await pressControl(t('almanac:event.wedding'), 'radio');

  expect(screen.getAllByLabelText(/Wedding: a suitable day/)).toHaveLength(11);
  expect(screen.getAllByLabelText(/Clashes with your sign/).map(cell => cell.props.testID)).toEqual(
    ['day-2027-01-09', 'day-2027-01-21'],
  );
});

test('the grid stops at December 2099, and Today returns to the current month', async () => {
  await openAlmanac();

  await pickDate(t('almanac:month.goToDate'), '2099-12-15');
  expect(screen.getByLabelText(t('almanac:month.next'))).toBeDisabled();

  await pressControl(t('almanac:month.today'));
  expect(screen.getByTestId('day-2027-01-08')).toBeSelected();
});

test("a day shows plain explanations, the user's score and the term's local time", async () => {
  await openAlmanac();

  fireEvent.press(screen.getByTestId('day-2027-01-07'));
  await pressControl(t('almanac:day.open'));

  for (const expectedText of [
    t('almanac:entryMeaning.nothing_else'),
    t('almanac:entryMeaning.nothing_major'),
    '69',
    'Start in your time zone: 5 Jan 2027, 09:09',
    'Direction traditionally avoided: North',
    'Azure Dragon',
    t('common:disclaimer'),
  ]) {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});

test('the shared text contains only the shortlisted date', async () => {
  const { sharing } = await openSearch(['Rat', 'Ox']);
  await pressControl(t('common:actions.done'));
  await pressControl('Show 76 dates');

  await pressControl('Shortlist: 11 March 2027');
  await pressControl('Share shortlist (1)');

  expect(sharing.texts[0].split('\n')).toEqual([
    'Wedding: dates chosen with Jiazi',
    'Taking part: Rat, Ox',
    '',
    expect.stringMatching(/^Thursday,? 11 March 2027$/),
    'Lunar month 2, day 4',
    'Day Officer: Open',
    'Auspicious symbols: Monthly Virtue Companion, Unopposed Union',
    'A close bond with: Rat',
    'Good hours: 03:00–05:00, 05:00–07:00, 09:00–11:00, 15:00–17:00, 19:00–21:00, 21:00–23:00',
    '',
    t('common:disclaimer'),
  ]);
});

test('a sharing failure is reported', async () => {
  const { sharing } = await openSearch([]);
  jest.spyOn(sharing, 'shareText').mockRejectedValue(new Error('no share target'));
  await pressControl(t('common:actions.done'));
  await pressControl('Show 101 dates');

  await pressControl(t('almanac:results.shareBest'));

  expect(await screen.findByText(t('almanac:results.shareFailed'))).toBeOnTheScreen();
});

test('an excluded day names the saved person with whom it clashes', async () => {
  await openSearch(['Mei (Horse)']);
  await pressControl(t('common:actions.done'));
  await pressControl(/^Show \d+ dates$/);

  await pressControl(t('almanac:results.excluded'), 'tab');

  expect(await screen.findAllByText('The day clashes with: Mei (Horse)')).not.toHaveLength(0);
});

test('a thirteenth participant cannot be added', async () => {
  await openSearch(getTermKeys('branch').map(key => t(`terms:branch.${key}.name`)));

  expect(screen.getByRole('checkbox', { name: 'Mei (Horse)' })).toBeDisabled();
  expect(screen.getByText(t('almanac:participants.full'))).toBeOnTheScreen();
});

test('an open search follows a change to the birth date of a participant', async () => {
  await openSearch(['Mei (Horse)', 'Ox']);
  await pressControl(t('common:actions.done'));

  await openTab('MeTab');
  await pressControl(/Edit profile/);
  await fillField('Year', '1984');
  await pressControl('Save');
  await openTab('AlmanacTab');

  // 1984 is a Rat year.
  expect(await screen.findByRole('button', { name: 'Show 76 dates' })).toBeOnTheScreen();
});

test('an open search drops a participant who is deleted', async () => {
  await openSearch([]);
  await pressControl(t('common:actions.done'));
  await openTab('MeTab');
  await pressControl(/Saved people/);
  await pressControl('Add a person');
  await fillBirth({ name: 'An' });
  await pressControl('Save');
  await openTab('AlmanacTab');
  await pressControl(t('almanac:participants.add'));
  await pressControl('An (Horse)', 'checkbox');
  await pressControl(t('common:actions.done'));

  await openTab('MeTab');
  await pressControl('Edit An');
  await pressControl('Delete this person');
  await pressControl('Delete');
  await openTab('AlmanacTab');

  expect(await screen.findByRole('button', { name: 'Show 101 dates' })).toBeOnTheScreen();
});
