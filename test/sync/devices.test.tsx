import { SEED_PROFILE } from '../../dev/seedAccount';
import { CASTING } from './records';
import { createSignedInDevice, signInOnNewDevice } from './TestDevice';
import { waitUntil } from './waitUntil';

let account;
let phone;
let tablet;

beforeEach(async () => {
  ({ account, device: phone } = await createSignedInDevice());
  phone.local.saveRecord('castings', 'shared', CASTING);
  await phone.syncNow();
  tablet = await signInOnNewDevice(account);
});

test('a second device receives the profile and the records', () => {
  expect(tablet.local.getRecords('profiles')).toEqual([
    { ...SEED_PROFILE, id: 'self', syncState: 'synced' },
  ]);
  expect(tablet.local.getRecords('castings')).toEqual([
    { ...CASTING, id: 'shared', syncState: 'synced' },
  ]);
});

test('two devices that edit one profile end with the last write to reach the server', async () => {
  tablet.disconnect();
  tablet.local.saveRecord('profiles', 'self', { ...SEED_PROFILE, name: 'From the tablet' });
  phone.local.saveRecord('profiles', 'self', { ...SEED_PROFILE, name: 'From the phone' });

  await phone.syncNow();
  await tablet.reconnect();
  await phone.syncNow();

  expect(phone.local.getRecords('profiles')).toMatchObject([{ name: 'From the tablet' }]);
  expect(tablet.local.getRecords('profiles')).toMatchObject([{ name: 'From the tablet' }]);
});

test('a record deleted on one device disappears when the other returns to the foreground', async () => {
  phone.local.deleteRecord('castings', 'shared');
  await phone.syncNow();

  tablet.services.appState.setForeground(true);

  await waitUntil(() => tablet.local.getRecords('castings').length === 0);
  expect(phone.local.getRecords('castings')).toEqual([]);
});

test('an unsent edit restores a record that the other device deleted', async () => {
  tablet.disconnect();
  tablet.local.saveRecord('castings', 'shared', { ...CASTING, question: 'Edited' });
  phone.local.deleteRecord('castings', 'shared');

  await phone.syncNow();
  await tablet.reconnect();
  await phone.syncNow();

  expect(phone.local.getRecords('castings')).toMatchObject([{ question: 'Edited' }]);
});

test('different preferences changed on two devices are both kept', async () => {
  tablet.disconnect();
  tablet.local.updatePreferences({ theme: 'dark' });
  phone.local.updatePreferences({ dayBoundary: 'midnight' });

  await phone.syncNow();
  await tablet.reconnect();

  expect(tablet.controller.getPreferences()).toMatchObject({
    theme: 'dark',
    dayBoundary: 'midnight',
  });
});

test('a device signs out and removes its data when the other deletes the account', async () => {
  tablet.disconnect();
  tablet.local.saveRecord('castings', 'unsent', CASTING);
  await phone.controller.deleteAccount();

  await tablet.reconnect();

  await waitUntil(() => tablet.account === null);
  await tablet.terminate();
  expect(JSON.stringify([...tablet.services.storage.values])).not.toContain(account.uid);
});
