import { fireEvent, screen } from '@testing-library/react-native';

import { createSeededAccount } from '../../dev/seedAccount';
import { KUALA_LUMPUR_PROFILE, seedProfiles, UNKNOWN_TIME_PROFILE } from '../../dev/seedProfiles';
import { FakeClock } from '../fakes/fakeDevice';
import {
  acceptWelcome,
  fillField,
  openTab,
  pressControl,
  renderApp,
  signIn,
  t,
} from '../support/renderApp';

async function openChart(profiles = {}, serviceOverrides = {}) {
  const account = await createSeededAccount({ openingHiddenUntil: '2099-01-01' });
  await seedProfiles(account.uid, profiles);
  renderApp(serviceOverrides);
  await acceptWelcome();
  await signIn(account);
  await openTab('ChartTab');
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

test('a character of the grid opens its glossary entry', async () => {
  await openChart();

  await pressControl('Hour pillar, Snake');

  expect(await screen.findByText(t('terms:branch.snake.definition'))).toBeOnTheScreen();
});

test('the details show the Na Yin and the relations of the pillars', async () => {
  await openChart();

  await pressText(t('chart:detail.title'));

  expect(await screen.findByText('Roadside Earth')).toBeOnTheScreen();
  expect(screen.getByLabelText('Clash: Day and Hour')).toBeOnTheScreen();
});

test('the derivation of a Sydney summer birth notes daylight saving and the hemisphere', async () => {
  const sydney = { lat: -33.87, lng: 151.21, tzName: 'Australia/Sydney', utcOffsetMin: 660 };
  await openChart({ self: { ...sydney, birthDate: '1990-01-15' } });

  await pressText(/by the clock is/);

  expect(await screen.findByText('UTC+11')).toBeOnTheScreen();
  expect(screen.getByText(t('chart:derivation.dst'))).toBeOnTheScreen();
  expect(screen.getByText(t('chart:derivation.southern'))).toBeOnTheScreen();
});

test('a notice shows the hour that clock time gives, and switches to it', async () => {
  await openChart({ self: KUALA_LUMPUR_PROFILE });
  expect(
    await screen.findByText(/Hour pillar: 戊\u2060辰 instead of 丁\u2060卯/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Hour pillar, Rabbit')).toBeOnTheScreen();

  await pressText(t('chart:notices.clock.action'));

  expect(await screen.findByLabelText('Hour pillar, Dragon')).toBeOnTheScreen();
});

test('an unknown time on the date of Lichun shows three pillars and the other possibility', async () => {
  await openChart({ self: UNKNOWN_TIME_PROFILE });

  expect(await screen.findByText(t('chart:approximate'))).toBeOnTheScreen();
  expect(screen.getByText(/Year pillar: 戊\u2060辰 instead of 丁\u2060卯/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Hour pillar/)).toBeNull();
});

test('selecting a cycle, a year and a month shows that month between its solar terms', async () => {
  await openChart();
  await pressText(t('chart:luck.open'));

  await pressText('Age 13');
  await pressText('2008');
  await pressText('7 Nov');

  expect(await screen.findByText('7 Nov 2008 – 7 Dec 2008')).toBeOnTheScreen();
});

test('the timeline of a child opens before the first cycle', async () => {
  const clock = new FakeClock('2027-01-07T09:00Z');
  await openChart({ child: { name: 'Kai', gender: 'male', birthDate: '2026-06-07' } }, { clock });
  await pressText('Kai');

  await pressText(t('chart:luck.open'));

  expect(await screen.findByText(t('chart:luck.beforeCycles'))).toBeOnTheScreen();
});

test('the timeline of a person older than every cycle opens at the last one', async () => {
  await openChart({ self: { gender: 'male', birthDate: '1900-01-01' } });

  await pressText(t('chart:luck.open'));

  expect(await screen.findByRole('radio', { name: /^Age 98/ })).toBeChecked();
});

test('a person found in a long list is compared with the user', async () => {
  const relatives = Array.from({ length: 20 }, (_, index) => [
    `cousin-${index}`,
    { name: `Cousin ${index}` },
  ]);
  await openChart({ ...Object.fromEntries(relatives), aunt: KUALA_LUMPUR_PROFILE });
  await fillField(t('profile:people.search'), 'siew');
  await pressText('Siew Lan');

  await pressText(t('chart:compatibility.title'));

  expect(await screen.findByText('Mei and Siew Lan')).toBeOnTheScreen();
  expect(screen.getByText(t('chart:compatibility.branch.combination'))).toBeOnTheScreen();
});
