import { CASTING, readServerRecord } from './records';
import { createSignedInDevice } from './TestDevice';

const CORRUPT_VALUES = [
  '{"state":{"rec',
  'null',
  '{"version":1,"state":{"records":{"first":{}},"cursor":null}}',
];

async function relaunchWithValue(device, key, value) {
  await device.terminate();
  device.services.storage.values.set(key, value);
  await device.relaunch();
}

test.each(CORRUPT_VALUES)('a collection stored as %s is reported and pulled again', async value => {
  const { account, device } = await createSignedInDevice();
  device.local.saveRecord('castings', 'first', CASTING);
  await device.syncNow();

  await relaunchWithValue(device, `jiazi/users/${account.uid}/castings`, value);
  await device.syncNow();

  expect(device.storageStatus.hasReadError).toBe(true);
  expect(device.local.getRecords('castings')).toMatchObject([CASTING]);
});

test.each(['jiazi/users/{uid}/outbox', 'jiazi/session'])(
  'a corrupt %s is restored from its backup',
  async key => {
    const { account, device } = await createSignedInDevice();
    device.disconnect();
    device.local.saveRecord('castings', 'unsent', CASTING);

    await relaunchWithValue(device, key.replace('{uid}', account.uid), '{"state":');

    expect(device.storageStatus.hasReadError).toBe(false);
    expect(device.local.getRecords('castings')).toMatchObject([{ id: 'unsent' }]);
  },
);

test('a change that cannot be stored is reported and still sent', async () => {
  const { account, device } = await createSignedInDevice();
  device.services.storage.writeError = new Error('SQLITE_FULL');

  device.local.saveRecord('castings', 'first', CASTING);
  await device.syncNow();

  expect(device.storageStatus.hasWriteError).toBe(true);
  expect(await readServerRecord(account.uid, 'castings', 'first')).toBeDefined();
});

test('a failed storage write is completed once storage works again', async () => {
  const { device } = await createSignedInDevice();
  device.disconnect();
  device.services.storage.writeError = new Error('SQLITE_FULL');
  device.local.saveRecord('castings', 'unsent', CASTING);
  await device.controller.persistence.storage.flush();

  device.services.storage.writeError = null;
  await device.controller.persistence.storage.flush();

  expect(device.storageStatus.hasWriteError).toBe(false);
  await device.relaunch();
  expect(device.local.getRecords('castings')).toMatchObject([{ id: 'unsent' }]);
});
