import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { connectAdminToEmulators, readUserDocument } from '../../dev/emulatorAdmin';
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../../dev/emulatorConfig';
import { createSeededAccount } from '../../dev/seedAccount';
import { createFakeIdentityProviders } from '../fakes/FakeIdentityProvider';
import { fillBirth, findProfileSetup, registerAccount } from '../support/onboarding';
import {
  acceptWelcome,
  fillField,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  signIn,
  t,
} from '../support/renderApp';
import { injectFault, NETWORK_FAULTS } from '../sync/networkFaults';

const RESET_EMAILS_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`;

beforeAll(connectAdminToEmulators);

function createEmail() {
  return `${randomUUID()}@jiazi.test`;
}

async function openSignIn(serviceOverrides = {}) {
  const services = renderApp(serviceOverrides);
  await acceptWelcome();
  return services;
}

async function registerWithReferralCode(referralCode) {
  await openSignIn();
  await registerAccount({ email: createEmail(), referralCode });
  await fillBirth();
  await pressControl(t('profile:setup.submit'));
  await openTab('HomeTab');
}

async function requestResetLink(email) {
  await pressControl('Forgot your password?');
  await fillField('E-mail', email);
  await pressControl('Send reset link');
}

describe('Welcome', () => {
  test('a fresh install shows the disclaimer and the age confirmation, and no data', async () => {
    renderApp();

    expect(await screen.findByText(t('common:disclaimer'))).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /18 or older/ })).not.toBeChecked();
    expect(screen.getAllByRole('button')).toHaveLength(2);
    expect(screen.queryByTestId('HomeTab', { includeHiddenElements: true })).toBeNull();
  });

  test('Continue is refused until the age is confirmed', async () => {
    renderApp();

    await pressControl('Continue');

    expect(screen.getByText(t('account:welcome.ageRequired'))).toBeOnTheScreen();
    expect(screen.queryByLabelText('E-mail')).toBeNull();
  });

  test('a selected language applies at once', async () => {
    renderApp();

    await pressControl('Language: English');
    await pressControl('简体中文', 'radio');

    expect(await screen.findByRole('button', { name: '继续' })).toBeOnTheScreen();
  });

  test('it is not shown again after acceptance', async () => {
    const services = await openSignIn();
    await screen.findByLabelText('E-mail');

    await relaunchApp(services);

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  test('an e-mail typed with capitals and spaces leads to the Opening screen', async () => {
    const account = await createSeededAccount();
    await openSignIn();

    await signIn({ ...account, email: ` ${account.email.toUpperCase()} ` });

    expect(await screen.findByText(t('fortune:opening.continue'))).toBeOnTheScreen();
  });

  test('a wrong password shows an error and keeps the typed e-mail', async () => {
    const { email } = await createSeededAccount();
    await openSignIn();

    await signIn({ email, password: 'wrong-password' });

    await screen.findByText(t('account:errors.invalid_credentials'));
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });

  test('offline, it shows the offline message and stays on Sign-in', async () => {
    const { network } = await openSignIn();
    act(() => network.setOnline(false));

    await signIn({ email: createEmail(), password: 'any-password' });

    await screen.findByText(t('account:errors.offline'));
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  test('an account that fails to load opens when the connection returns', async () => {
    const account = await createSeededAccount({ hasProfile: false });
    const { network } = await openSignIn();
    void injectFault('initializeAccount', () => {
      network.setOnline(false);
      return NETWORK_FAULTS.droppedRequest();
    });
    await signIn(account);
    await screen.findByText(t('account:loading.failedTitle'));

    act(() => network.setOnline(true));

    expect(await findProfileSetup()).toBeOnTheScreen();
  });
});

describe('registration', () => {
  test('it creates an account and leads to Profile setup', async () => {
    const email = createEmail();
    const { firebase } = await openSignIn();

    await registerAccount({ email });

    await findProfileSetup();
    expect(await act(() => readUserDocument(firebase.auth.currentUser.uid))).toMatchObject({
      email,
      language: 'en',
      ageConfirmed: true,
      pointBalance: 0,
    });
  });

  test('a malformed e-mail and a short password each get a message', async () => {
    await openSignIn();

    await registerAccount({ email: 'mei@', password: 'short' });

    expect(screen.getByRole('alert', { name: 'Enter a valid e-mail address.' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Use 8 to 128 characters.' })).toBeOnTheScreen();
  });

  test('a registered e-mail is refused and stays filled in on Sign-in', async () => {
    const { email } = await createSeededAccount();
    await openSignIn();
    await registerAccount({ email });
    await screen.findByText(t('account:errors.email_in_use'));

    await pressControl('Back');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });

  test('a referral code in lower case and with spaces is awarded with the first profile', async () => {
    const inviter = await createSeededAccount();
    const referralCode = [...inviter.referralCode.toLowerCase()].join(' ');

    await registerWithReferralCode(referralCode);

    await screen.findByText(t('account:referral.applied'));
    expect(screen.getByRole('button', { name: 'Points: 150' })).toBeOnTheScreen();
  });

  test('an unknown referral code is reported and can be corrected', async () => {
    const inviter = await createSeededAccount();
    await registerWithReferralCode('ZZZZZZZZ');
    await screen.findByText(t('account:referral.unknown_code'));

    await fillField('Invite code', inviter.referralCode);
    await pressControl('Use this code');

    expect(await screen.findByText(t('account:referral.applied'))).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  test('it sends a link to a registered address', async () => {
    const { email } = await createSeededAccount();
    await openSignIn();

    await requestResetLink(email);

    await screen.findByText(t('account:reset.sent'));
    const { oobCodes } = await act(async () => (await fetch(RESET_EMAILS_URL)).json());
    expect(oobCodes).toContainEqual(
      expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
    );
  });

  test('it does not reveal that an address is unregistered', async () => {
    await openSignIn();

    await requestResetLink(createEmail());

    expect(await screen.findByText(t('account:reset.sent'))).toBeOnTheScreen();
  });
});

describe('identity providers', () => {
  test.each(['google', 'apple'])('a token from %s starts a session', async providerName => {
    const { firebase, identityProviders } = await openSignIn();
    identityProviders[providerName].email = createEmail();

    await pressControl(t(`account:signIn.${providerName}`));

    await findProfileSetup();
    expect(firebase.auth.currentUser.providerData[0].providerId).toBe(`${providerName}.com`);
  });

  test('a failure shows an error, and a cancellation shows none', async () => {
    const { google } = (await openSignIn()).identityProviders;
    google.outcome = 'failed';
    await pressControl('Continue with Google');
    await screen.findByText(t('account:errors.unknown'));

    google.outcome = 'cancelled';
    await pressControl('Continue with Google');

    await waitFor(() => {
      expect(screen.queryByRole('alert')).toBeNull();
      expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
    });
  });

  test('an unsupported provider has no button', async () => {
    await openSignIn({ identityProviders: { ...createFakeIdentityProviders(), apple: null } });

    await screen.findByText('Continue with Google');

    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });
});
