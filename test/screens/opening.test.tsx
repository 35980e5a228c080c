import { act, screen, waitFor } from '@testing-library/react-native';
import { readUserDocument } from '../../dev/emulatorAdmin';
import { FakeClock } from '../fakes/fakeDevice';
import { openTab, pressControl, relaunchApp, renderSignedInApp, t } from '../support/renderApp';

/** Signs in on 2027-01-07, a 丙戌 day that scores 69 for the seeded profile. */
function launchApp(openingHiddenUntil = null, serviceOverrides = {}) {
  const clock = new FakeClock('2027-01-07T09:00Z');
  return renderSignedInApp({ openingHiddenUntil }, { clock, ...serviceOverrides });
}

function isOpeningVisible() {
  return screen.queryByText(t('fortune:opening.continue')) !== null;
}

function resumeAfterDays({ appState, clock }, dayCount) {
  return act(async () => {
    appState.setForeground(false);
    clock.advanceDays(dayCount);
    appState.setForeground(true);
  });
}

async function relaunchAfterDays(services, dayCount) {
  services.clock.advanceDays(dayCount);
  const nextServices = await relaunchApp(services);
  await screen.findByTestId('HomeTab', { includeHiddenElements: true });
  return nextServices;
}

test("the Opening screen shows today's score and lucky items, and leads to Home", async () => {
  await launchApp();

  expect(screen.getByText('Good morning, Mei')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overall: 69 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('Yellow')).toBeOnTheScreen();
  await pressControl(t('fortune:opening.continue'));

  expect(screen.getByText('Hello, Mei')).toBeOnTheScreen();
});

test('Android Back dismisses the screen, which then stops intercepting it', async () => {
  const unsubscribe = jest.fn();
  const interceptBackPress = jest.fn().mockReturnValue(unsubscribe);
  await launchApp(null, { interceptBackPress });
  await waitFor(() => expect(interceptBackPress).toHaveBeenCalled());

  const [pressBack] = interceptBackPress.mock.lastCall;
  await act(async () => pressBack());

  expect(isOpeningVisible()).toBe(false);
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('each tap on the companion triggers a haptic and a remark on the next factor', async () => {
  const { services } = await launchApp();

  for (const expectedKey of ['earth.helpful', 'fire.taxing']) {
    services.triggerHaptic.mockClear();
    await pressControl('Your zodiac companion: Horse');

    expect(screen.getByText(t(`fortune:companion.${expectedKey}`))).toBeOnTheScreen();
    expect(services.triggerHaptic.mock.calls).toEqual([['impact']]);
  }
});

test.each([1, 3, 7, 30])(
  'hiding for %i days skips the screen until that many days have passed',
  async dayCount => {
    const { services } = await launchApp();

    await pressControl(t('fortune:opening.hide', { count: dayCount }));

    const relaunchedServices = await relaunchAfterDays(services, 0);
    const visibilityByDay = [isOpeningVisible()];
    for (let elapsedDayCount = 0; elapsedDayCount < dayCount; elapsedDayCount++) {
      await resumeAfterDays(relaunchedServices, 1);
      visibilityByDay.push(isOpeningVisible());
    }
    expect(visibilityByDay).toEqual([...Array(dayCount).fill(false), true]);
  },
);

test('hiding works offline and reaches the server after reconnecting', async () => {
  const { account, services } = await launchApp();
  act(() => services.network.setOnline(false));

  await pressControl(t('fortune:opening.hide', { count: 7 }));
  await relaunchAfterDays(services, 6);

  expect(isOpeningVisible()).toBe(false);
  act(() => services.network.setOnline(true));
  await waitFor(async () =>
    expect(await readUserDocument(account.uid)).toMatchObject({ openingHiddenUntil: '2027-01-14' }),
  );
});

test('a dismissed screen returns at the next cold start', async () => {
  const { services } = await launchApp();
  await pressControl(t('fortune:opening.continue'));

  await relaunchAfterDays(services, 0);

  expect(isOpeningVisible()).toBe(true);
});

test('a dismissed screen returns at a foreground only on a new day', async () => {
  const { services } = await launchApp();
  await pressControl(t('fortune:opening.continue'));

  await resumeAfterDays(services, 0);
  expect(isOpeningVisible()).toBe(false);
  await resumeAfterDays(services, 1);
  expect(isOpeningVisible()).toBe(true);
});

test('undoing the hiding stays in Settings and takes effect at the next start', async () => {
  const { services } = await launchApp('2027-02-06');
  await openTab('MeTab');
  await pressControl(/^Settings/);

  await pressControl(new RegExp(t('account:settings.showOpening')));

  expect(isOpeningVisible()).toBe(false);
  await relaunchAfterDays(services, 0);
  expect(isOpeningVisible()).toBe(true);
});
