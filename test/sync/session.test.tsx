import { signOut } from 'firebase/auth';
import { readUserDocument } from '../../dev/emulatorAdmin';
import { createSeededAccount } from '../../dev/seedAccount';
import { injectFault } from './networkFaults';
import { CASTING, readServerRecord } from './records';
import { createSignedInDevice, TestDevice } from './TestDevice';
import { waitUntil } from './waitUntil';

async function createDeviceWithUnsentChanges() {
  const { account, device } = await createSignedInDevice();
  device.disconnect();
  device.local.saveRecord('castings', 'unsent', CASTING);
  device.local.checkIn();
  return { account, device };
}

test('a returning user has their data before Auth has answered', async () => {
  const { device } = await createSignedInDevice({ pointBalance: 40 });
  device.disconnect();

  await device.relaunch();

  expect(device.services.firebase.auth.currentUser).toBeNull();
  expect(device.local.getRecords('profiles')).toMatchObject([{ id: 'self' }]);
  expect(device.local.getPointSummary().pointBalance).toBe(40);
});

test("the next account on a phone neither sees nor sends the previous account's outbox", async () => {
  const { device } = await createDeviceWithUnsentChanges();
  await device.controller.signOut();
  device.services.network.setOnline(true);

  await device.signIn(await createSeededAccount());

  expect(device.local.getRecords('castings')).toEqual([]);
  expect(device.local.getPointSummary()).toMatchObject({
    pointBalance: 0,
    pendingPoints: 0,
    hasCheckedInToday: false,
  });
});

test('an outbox is sent when its owner signs in again after another account', async () => {
  const { account, device } = await createDeviceWithUnsentChanges();
  await device.controller.signOut();
  device.services.network.setOnline(true);
  await device.signIn(await createSeededAccount());
  await device.controller.signOut();

  await device.signIn(account);

  expect(await readServerRecord(account.uid, 'castings', 'unsent')).toBeDefined();
});

test('an involuntary sign-out is reported and keeps the outbox', async () => {
  const { account, device } = await createDeviceWithUnsentChanges();

  // The SDK makes this call itself when a refresh token has been revoked.
  await signOut(device.services.firebase.auth);
  await waitUntil(() => device.account === null);
  expect(device.controller.session.getState().sessionEndReason).toBe('expired');
  device.services.network.setOnline(true);
  await device.signIn(account);

  expect(device.local.getPointSummary().pointBalance).toBe(10);
});

test('signing out with an empty outbox leaves no account data in storage', async () => {
  const { account, device } = await createSignedInDevice();

  await device.controller.signOut();

  expect(JSON.stringify([...device.services.storage.values])).not.toContain(account.uid);
  expect(device.controller.session.getState().sessionEndReason).toBeNull();
});

test('a deletion that completes after an account switch keeps the new session', async () => {
  const { device } = await createSignedInDevice();
  const nextAccount = await createSeededAccount();
  void injectFault('deleteAccount', async sendRequest => {
    await device.controller.signOut();
    await device.signIn(nextAccount);
    return sendRequest();
  });

  await device.controller.deleteAccount();

  expect(device.account?.uid).toBe(nextAccount.uid);
});

test('a language chosen before sign-in is saved to the account', async () => {
  const account = await createSeededAccount();
  const device = await TestDevice.launch();

  device.controller.updatePreferences({ language: 'zh-Hans' });
  await device.signIn(account);

  expect((await readUserDocument(account.uid)).language).toBe('zh-Hans');
});

test("a new device takes the account's language when none was chosen", async () => {
  const { device } = await createSignedInDevice({ language: 'zh-Hans' });

  expect(device.controller.getPreferences().language).toBe('zh-Hans');
});
