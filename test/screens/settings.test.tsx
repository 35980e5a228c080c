import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { readUserDocument } from '../../dev/emulatorAdmin';
import { getUserRef } from '../../functions/src/documents';
import { findProfileSetup, registerAccount } from '../support/onboarding';
import { openTab, pressControl, relaunchApp, renderSignedInApp, t } from '../support/renderApp';

async function openSettings() {
  await openTab('MeTab');
  await pressControl(/^Settings/);
}

async function renderSettings(seedOptions = {}) {
  const app = await renderSignedInApp({ pointBalance: 50, ...seedOptions });
  await openSettings();
  return app;
}

async function requestDeletion() {
  await pressControl('Delete account');
  await pressControl('Delete my account');
}

async function pressDialogButton(name) {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

describe('preferences', () => {
  test('each choice is saved to the account', async () => {
    const { account } = await renderSettings();

    for (const label of ['Dark', 'Clock time', 'Midnight', 'Wealth']) {
      await pressControl(label, 'radio');
    }
    await pressControl(/^Language/);
    await pressControl('简体中文', 'radio');

    await screen.findByRole('heading', { name: '设置' });
    await waitFor(async () =>
      expect(await readUserDocument(account.uid)).toMatchObject({
        theme: 'dark',
        timeBasis: 'clock',
        dayBoundary: 'midnight',
        loveStar: 'wealth',
        language: 'zh-Hans',
      }),
    );
  });

  test('a choice made offline survives a relaunch', async () => {
    const { services } = await renderSettings();
    act(() => services.network.setOnline(false));
    await pressControl('Dark', 'radio');
    await screen.findByRole('radio', { name: 'Dark', checked: true });

    await relaunchApp(services);
    await openSettings();

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('a hidden Opening screen can be restored for the next launch', async () => {
    const { services } = await renderSettings({ openingHiddenUntil: '2099-01-01' });

    await pressControl(/^Show the daily opening again/);
    await relaunchApp(services);

    expect(await screen.findByText(t('fortune:opening.continue'))).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('it returns to Sign-in after a confirmation', async () => {
    await renderSettings();

    await pressControl('Sign out');
    await pressDialogButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('it warns about changes that have not synced', async () => {
    const { services } = await renderSettings();
    act(() => services.network.setOnline(false));
    await pressControl('Dark', 'radio');

    await pressControl('Sign out');

    expect(await screen.findByText(t('account:signOut.unsyncedMessage'))).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('it shares the account, the records and the ledger as a JSON file', async () => {
    const { account, services } = await renderSettings();

    await pressControl(/^Export my data/);

    await waitFor(() => expect(services.sharing.files).toHaveLength(1));
    const [{ fileName, json }] = services.sharing.files;
    expect(fileName).toMatch(/^jiazi-\d{4}-\d{2}-\d{2}\.json$/);
    expect(JSON.parse(json)).toMatchObject({
      user: { email: account.email, pointBalance: 50 },
      profiles: [{ id: 'self', name: 'Mei', birthDate: '1990-06-15' }],
      pointEntries: [{ reason: 'profile', delta: 50 }],
    });
  });

  test('offline, it shows the offline message and shares nothing', async () => {
    const { services } = await renderSettings();
    act(() => services.network.setOnline(false));

    await pressControl(/^Export my data/);

    await screen.findByText(t('account:errors.offline'));
    expect(services.sharing.files).toEqual([]);
  });
});

describe('account deletion', () => {
  test('it signs out, and a new account with the same e-mail finds no profile', async () => {
    const { account, services } = await renderSettings();

    await requestDeletion();
    await pressDialogButton('Delete');
    await screen.findByText(t('account:signIn.deleted'));
    await registerAccount({ email: account.email });

    expect(await findProfileSetup()).toBeOnTheScreen();
    expect(await act(() => getUserRef(account.uid).listCollections())).toEqual([]);
    expect(JSON.stringify([...services.storage.values])).not.toContain(account.uid);
  });

  test('a cancelled confirmation keeps the account', async () => {
    const { account } = await renderSettings();
    await requestDeletion();
    await screen.findByText(/does not cancel a store subscription/);

    await pressDialogButton('Cancel');

    expect(await act(() => readUserDocument(account.uid))).toMatchObject({ pointBalance: 50 });
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
  });

  test('offline, it shows the offline message and keeps the session', async () => {
    const { account, services } = await renderSettings();
    act(() => services.network.setOnline(false));

    await requestDeletion();
    await pressDialogButton('Delete');

    await screen.findByText(t('account:errors.offline'));
    expect(services.firebase.auth.currentUser.uid).toBe(account.uid);
  });
});
