import { readLedgerSummary, readUserDocument } from '../../dev/emulatorAdmin';
import { FIELD_LIMITS } from '../../src/features/records';
import { injectFault, NETWORK_FAULTS } from './networkFaults';
import { CASTING, readServerRecord } from './records';
import { createSignedInDevice } from './TestDevice';
import { waitUntil } from './waitUntil';

test('a record saved offline is visible at once and sent on reconnection', async () => {
  const { account, device } = await createSignedInDevice();
  device.disconnect();

  device.local.saveRecord('castings', 'first', CASTING);
  expect(device.local.getRecords('castings')).toEqual([
    { ...CASTING, id: 'first', syncState: 'pending' },
  ]);
  device.services.network.setOnline(true);

  await waitUntil(() => device.outboxEntries.length === 0);
  expect(await readServerRecord(account.uid, 'castings', 'first')).toMatchObject({ primary: 1 });
});

test('an entry is in storage before its request is sent', async () => {
  const { account, device } = await createSignedInDevice();
  const request = injectFault('claimPoints', NETWORK_FAULTS.droppedRequest);

  device.local.checkIn();
  await request;

  expect(device.services.storage.values.get(`jiazi/users/${account.uid}/outbox`)).toContain(
    'checkin',
  );
});

test('an app that is terminated with a non-empty outbox sends it after the next launch', async () => {
  const { account, device } = await createSignedInDevice();
  device.disconnect();
  device.local.saveRecord('castings', 'first', CASTING);
  device.local.updatePreferences({ theme: 'dark' });
  device.local.checkIn();

  await device.terminate();
  device.services.network.setOnline(true);
  await device.relaunch();

  await waitUntil(() => device.outboxEntries.length === 0);
  expect(await readServerRecord(account.uid, 'castings', 'first')).toBeDefined();
  expect(await readUserDocument(account.uid)).toMatchObject({ theme: 'dark', pointBalance: 10 });
});

test.each([
  ['checkIn', 10],
  ['claimAdReward', 20],
])('%s is retried after a lost response without a second award', async (methodName, points) => {
  const { account, device } = await createSignedInDevice();
  const request = injectFault('claimPoints', NETWORK_FAULTS.lostResponse);

  device.local[methodName]();
  await request;

  await waitUntil(() => device.outboxEntries.length === 0);
  expect(device.local.getPointSummary()).toMatchObject({ pointBalance: points, pendingPoints: 0 });
  expect(await readLedgerSummary(account.uid)).toMatchObject({
    pointBalance: points,
    ledgerSum: points,
  });
});

test('an edit made while the previous version is being sent is not lost', async () => {
  const { account, device } = await createSignedInDevice();
  void injectFault(':commit', sendRequest => {
    device.local.saveRecord('castings', 'first', { ...CASTING, question: 'Edited' });
    return sendRequest();
  });

  device.local.saveRecord('castings', 'first', CASTING);
  await device.syncNow();

  expect(await readServerRecord(account.uid, 'castings', 'first')).toMatchObject({
    question: 'Edited',
  });
});

test('a refused write stays on the device and does not block later entries', async () => {
  const { device } = await createSignedInDevice();
  const question = 'x'.repeat(FIELD_LIMITS.castingQuestion + 1);

  device.local.saveRecord('castings', 'refused', { ...CASTING, question });
  device.local.saveRecord('castings', 'accepted', CASTING);
  await device.syncNow();
  await device.relaunch();

  expect(device.local.getRecords('castings')).toMatchObject([
    { id: 'accepted', syncState: 'synced' },
    { id: 'refused', syncState: 'refused', question },
  ]);
});

test.each(['claimPoints', ':commit'])(
  'a %s request with an expired token is repeated at once',
  async urlPart => {
    const { device } = await createSignedInDevice();
    device.disconnect();
    device.local.checkIn();
    device.local.saveRecord('castings', 'first', CASTING);
    await device.syncNow();
    const request = injectFault(urlPart, NETWORK_FAULTS.expiredToken);

    await Promise.all([request, device.reconnect()]);

    expect(device.outboxEntries).toEqual([]);
  },
);
