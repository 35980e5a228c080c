import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readLedgerSummary } from '../../dev/emulatorAdmin';
import { createSeededAccount } from '../../dev/seedAccount';
import { seedProfiles } from '../../dev/seedProfiles';
import { getUserCollection } from '../../functions/src/documents';
import { fillBirth } from '../support/onboarding';
import {
  acceptWelcome,
  fillField,
  openTab,
  pressControl,
  renderApp,
  renderSignedInApp,
  signIn,
} from '../support/renderApp';

async function openSetup() {
  const { account } = await renderSignedInApp({ hasProfile: false });
  return account;
}

async function openPeople(people = []) {
  const account = await createSeededAccount({ openingHiddenUntil: '2099-01-01' });
  await seedProfiles(
    account.uid,
    Object.fromEntries(people.map((person, index) => [`person-${index}`, person])),
  );
  renderApp();
  await acceptWelcome();
  await signIn(account);
  await openTab('MeTab');
  await pressControl(/Saved people/);
  return account;
}

/** expectedProfiles is in name order. */
function waitForServerProfiles({ uid }, expectedProfiles) {
  return waitFor(async () => {
    const snapshot = await getUserCollection(uid, 'profiles').orderBy('name').get();
    expect(snapshot.docs.map(document => document.data())).toMatchObject(expectedProfiles);
  });
}

describe('profile setup', () => {
  test('an unknown birth time gives a chart of three pillars', async () => {
    await openSetup();
    await fillBirth();

    await pressControl('Time unknown', 'checkbox');
    await pressControl('See my chart');

    await screen.findByText('Mei’s chart');
    const shownPositions = ['Year', 'Month', 'Day', 'Hour'].filter(
      position => screen.queryAllByLabelText(new RegExp(`^${position} pillar`, 'i')).length > 0,
    );
    expect(shownPositions).toEqual(['Year', 'Month', 'Day']);
  });

  test('the profile award is granted once, however often the profile is saved', async () => {
    const account = await openSetup();
    const expectedLedger = { pointBalance: 50, ledgerSum: 50, entryCount: 1 };
    await fillBirth();
    await pressControl('Time unknown', 'checkbox');
    await pressControl('See my chart');
    await waitFor(async () => expect(await readLedgerSummary(account.uid)).toEqual(expectedLedger));

    await pressControl('Add a birth time');
    await fillField('Name', 'Mei Lin');
    await pressControl('Save');

    await waitForServerProfiles(account, [{ name: 'Mei Lin' }]);
    await waitFor(async () => expect(await readLedgerSummary(account.uid)).toEqual(expectedLedger));
  });

  test('12:00 at 100°E in UTC+8 is about 10:40 in true solar time, in the Si hour', async () => {
    await openSetup();
    await fillBirth();
    await pressControl('Enter coordinates');
    await fillField('Latitude', '5.41');
    await fillField('Longitude', '100');

    await pressControl('See my chart');

    await screen.findByText('Mei’s chart');
    expect(screen.getByText('12:00 by the clock is 10:39 by the sun')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Hour pillar, Snake/i)).toHaveTextContent(/巳/);
  });

  test('a birth in the southern hemisphere gives a chart', async () => {
    await openSetup();
    await fillBirth({ place: 'Sydney' });

    await pressControl('See my chart');
    await pressControl(/by the sun/);

    expect(await screen.findByText(/Born in the southern hemisphere/)).toBeOnTheScreen();
  });

  test('an impossible date gets a message and the form keeps its values', async () => {
    await openSetup();
    await fillBirth({ date: '1990-02-30' });

    await pressControl('See my chart');

    expect(screen.getByRole('alert')).toHaveTextContent(/That date does not exist/);
    expect(screen.getByLabelText('Day')).toHaveDisplayValue('30');
    expect(screen.getByText('George Town')).toBeOnTheScreen();
  });

  test('a clock time that happened twice is saved only with an answer', async () => {
    const account = await openSetup();
    await fillBirth({ date: '1990-09-16', time: '01:30', place: '北京' });
    await pressControl('See my chart');
    expect(screen.getByRole('alert')).toHaveTextContent(/Choose one/);

    await pressControl('After the change (UTC+8)', 'radio');
    await pressControl('See my chart');

    await waitForServerProfiles(account, [{ utcOffsetMin: 480 }]);
  });

  test('a clock time that was skipped offers the offsets on both sides', async () => {
    await openSetup();

    await fillBirth({ date: '1986-05-04', time: '02:30', place: '北京' });

    expect(screen.getByText(/skipped 02:30/)).toBeOnTheScreen();
    expect(screen.getByText('Before the change (UTC+8)')).toBeOnTheScreen();
    expect(screen.getByText('After the change (UTC+9)')).toBeOnTheScreen();
  });

  test('a date in a lunar leap month is saved as its Gregorian date', async () => {
    const account = await openSetup();
    await pressControl('Lunar', 'radio');
    await fillBirth({ date: '1990-05-01' });

    await pressControl('Born in the leap month', 'checkbox');
    await pressControl('See my chart');

    await waitForServerProfiles(account, [{ birthDate: '1990-06-23' }]);
  });

  test('the pickers fill the date and time fields', async () => {
    await openSetup();

    await pressControl('Pick the date from a calendar');
    fireEvent.changeText(screen.getByTestId('date-picker'), '1978-08-20');
    await pressControl('Pick the time from a clock');
    fireEvent.changeText(screen.getByTestId('time-picker'), '07:30');

    const values = ['Year', 'Month', 'Day', 'Time of birth'].map(
      label => screen.getByLabelText(label).props.value,
    );
    expect(values).toEqual(['1978', '8', '20', '07:30']);
  });

  test('typed coordinates are saved with a corrected time zone', async () => {
    const account = await openSetup();
    await fillBirth();

    await pressControl('Enter coordinates');
    await fillField('Latitude', '43,8');
    await fillField('Longitude', '87.6 E');
    await pressControl('Change time zone');
    await fillField('Search by time zone or city', 'urumqi');
    await pressControl('Asia/Urumqi');
    await pressControl('See my chart');

    await waitForServerProfiles(account, [
      { lat: 43.8, lng: 87.6, tzName: 'Asia/Urumqi', utcOffsetMin: 360 },
    ]);
  });
});

describe('saved people', () => {
  test('an added child has a chart', async () => {
    await openPeople();

    await pressControl('Add a person');
    await fillBirth({ name: 'An', date: '2024-03-01' });
    await pressControl('Save');
    fireEvent.press(await screen.findByText('An'));

    expect(await screen.findByText('An’s chart')).toBeOnTheScreen();
  });

  test('a deleted person leaves the list and the server', async () => {
    const account = await openPeople([{ name: 'An' }]);

    await pressControl('Edit An');
    await pressControl('Delete this person');
    await pressControl('Delete');

    await waitForServerProfiles(account, [{ name: 'Mei' }]);
    expect(screen.getByText(/Add family and friends/)).toBeOnTheScreen();
  });

  test('leaving a changed form asks first', async () => {
    await openPeople([{ name: 'An' }]);
    await pressControl('Edit An');
    await fillField('Name', 'Anna');

    await pressControl('Back');
    await pressControl('Keep editing');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Anna');

    await pressControl('Back');
    await pressControl('Discard');
    expect(await screen.findByText('An')).toBeOnTheScreen();
  });

  describe('a full list', () => {
    const people = Array.from({ length: 200 }, (_item, index) => ({
      name: `Person ${100 + index}`,
    }));

    test('offers no way to add another person', async () => {
      await openPeople(people);

      expect(await screen.findByText(/Your list is full/)).toBeOnTheScreen();
      expect(screen.queryByLabelText('Add a person')).toBeNull();
    });

    test('renders its last row only when a search finds it', async () => {
      await openPeople(people);
      await screen.findByText('Person 100');
      expect(screen.queryByText('Person 299')).toBeNull();

      await fillField('Search by name or place', '299');

      expect(await screen.findByText('Person 299')).toBeOnTheScreen();
    });
  });
});
