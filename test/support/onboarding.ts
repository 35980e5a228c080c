import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../dev/testAccounts';
import { fillField, pressControl, t } from './renderApp';

export async function registerAccount({ email, password = TEST_PASSWORD, referralCode = '' }) {
  await pressControl(t('account:signIn.switchMode'));
  await fillField('E-mail', email);
  await fillField('Password', password);
  await fillField('Invite code (optional)', referralCode);
  await pressControl('Create account');
}

export function findProfileSetup() {
  return screen.findByRole('button', { name: t('profile:setup.submit') });
}

export async function fillBirth({
  name = 'Mei',
  date = '1990-06-15',
  time = '12:00',
  place = 'George Town, Malaysia',
} = {}) {
  const [year, month, day] = date.split('-');
  await fillField('Name', name);
  await pressControl('Female', 'radio');
  await fillField('Year', year);
  await fillField('Month', month);
  await fillField('Day', day);
  await fillField('Time of birth', time);
  await fillField('Place of birth', place);
  fireEvent.press(screen.getAllByTestId('suggestion')[0]);
}
