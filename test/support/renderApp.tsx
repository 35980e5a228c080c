import { fireEvent, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { App } from '../../App';
import { createSeededAccount } from '../../dev/seedAccount';
import { createI18n } from '../../src/i18n/createI18n';
import { createTestServices } from './createTestServices';

export const { t } = createI18n('en');

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function doublePressControl(name) {
  const control = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(control);
  fireEvent.press(control);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Launches the app on a simulated phone and returns its services. */
export function renderApp(serviceOverrides = {}) {
  const services = createTestServices(serviceOverrides);
  render(<App services={services} />);
  return services;
}

/** Terminates the app and launches it again with the same storage, clock and network. */
export async function relaunchApp({ firebase, storage, clock, network }, serviceOverrides = {}) {
  screen.unmount();
  await deleteApp(firebase.app);
  return renderApp({ storage, clock, network, ...serviceOverrides });
}

export async function acceptWelcome() {
  await pressControl(t('account:welcome.ageConfirmation'), 'checkbox');
  await pressControl(t('account:welcome.continue'));
}

export async function signIn({ email, password }) {
  await fillField(t('account:signIn.email'), email);
  await fillField(t('account:signIn.password'), password);
  await pressControl(t('account:signIn.submit'));
}

/** Signs in to a new account. With a profile, it resolves on Home, past the Opening screen. */
export async function renderSignedInApp(seedOptions = {}, serviceOverrides = {}) {
  const account = await createSeededAccount({ openingHiddenUntil: '2099-01-01', ...seedOptions });
  const services = renderApp(serviceOverrides);
  await acceptWelcome();
  await signIn(account);
  if (seedOptions.hasProfile !== false) {
    await screen.findByTestId('HomeTab', { includeHiddenElements: true });
  }
  return { account, services };
}

export async function openTile(tileName) {
  fireEvent.press(await screen.findByTestId(`tile-${tileName}`));
}

export async function openTab(tabName) {
  fireEvent.press(await screen.findByTestId(tabName));
}
