import { randomUUID } from 'node:crypto';
import { readLedgerSummary } from '../../dev/emulatorAdmin';
import { SEED_PROFILE } from '../../dev/seedAccount';
import { REQUEST_TIMEOUT_MS } from '../../src/services/firebase/requests';
import { exportAccountData } from '../../src/store/exportAccountData';
import { BLANK_PHOTO } from '../fakes/blankPhoto';
import { encodeFakeReceipt } from '../fakes/fakeReceipt';
import { injectFault, NETWORK_FAULTS, useAdvanceableTimeouts } from './networkFaults';
import { createSignedInDevice } from './TestDevice';
import { waitUntil } from './waitUntil';

let account;
let device;

beforeEach(async () => {
  ({ account, device } = await createSignedInDevice({ pointBalance: 100 }));
});

function unlockReport() {
  return device.account.online.spendPoints('natal_self');
}

function submitPhoto() {
  return device.account.online.submitReading({
    kind: 'palm',
    image: BLANK_PHOTO.base64,
    language: 'en',
  });
}

function verifyPack() {
  const { accountToken } = account;
  return device.account.online.verifyPurchase(
    encodeFakeReceipt({
      transactionId: randomUUID(),
      productId: 'points_100',
      accountToken,
      expiresAtMs: null,
    }),
  );
}

describe.each([
  ['unlocking a report', 'spendPoints', unlockReport],
  ['submitting a photo', 'submitReading', submitPhoto],
  ['verifying a purchase', 'verifyPurchase', verifyPack],
  ['deleting the account', 'deleteAccount', () => device.controller.deleteAccount()],
  ['exporting data', ':runQuery', () => exportAccountData(device.account, Date.now())],
])('%s', (_, urlPart, runAction) => {
  test('fails and keeps the balance when the network drops', async () => {
    void injectFault(urlPart, NETWORK_FAULTS.droppedRequest);

    await expect(runAction()).rejects.toMatchObject({ reason: 'unavailable' });

    expect(await readLedgerSummary(account.uid)).toMatchObject({ pointBalance: 100 });
  });

  test('times out when the network stalls', async () => {
    useAdvanceableTimeouts();
    const request = injectFault(urlPart, NETWORK_FAULTS.stalledRequest);

    const result = runAction();
    await request;
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ reason: 'timeout' });
  });
});

test('an unlock whose response is lost is found by its ID', async () => {
  void injectFault('spendPoints', NETWORK_FAULTS.lostResponse);

  await unlockReport();

  expect(device.local.getRecords('reportUnlocks')).toMatchObject([{ id: 'natal_self' }]);
});

test('an unlock that commits but times out is found by its ID', async () => {
  useAdvanceableTimeouts();
  const request = injectFault('spendPoints', NETWORK_FAULTS.stalledRequest);

  const result = unlockReport();
  const sendRequest = await request;
  await sendRequest();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await result;

  expect(device.local.getRecords('reportUnlocks')).toMatchObject([{ id: 'natal_self' }]);
});

test('a dropped refresh is not mistaken for the unlock that already exists', async () => {
  await unlockReport();
  device.local.saveRecord('profiles', 'self', { ...SEED_PROFILE, birthTime: '13:00' });
  void injectFault('spendPoints', NETWORK_FAULTS.droppedRequest);

  await expect(unlockReport()).rejects.toMatchObject({ reason: 'unavailable' });
});

test('a reading whose response is lost is found by its ID', async () => {
  void injectFault('submitReading', NETWORK_FAULTS.lostResponse);

  const { reading } = await submitPhoto();

  expect(reading).toMatchObject({ kind: 'palm', text: expect.any(String) });
});

test('a deletion whose response is lost still signs the user out', async () => {
  void injectFault('deleteAccount', NETWORK_FAULTS.lostResponse);

  await expect(device.controller.deleteAccount()).rejects.toMatchObject({ reason: 'unavailable' });

  await waitUntil(() => device.account === null);
});

test.each([-2, 2])(
  'expiresAt is in server time when the clock is off by %i days',
  async dayCount => {
    device.services.clock.advanceDays(dayCount);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await unlockReport();

    const [, { body }] = fetchSpy.mock.calls.find(([url]) => url.includes('spendPoints'));
    expect(Math.abs(JSON.parse(body).data.expiresAt - Date.now())).toBeLessThan(REQUEST_TIMEOUT_MS);
  },
);

test('a person saved offline is sent before their report is unlocked', async () => {
  device.disconnect();
  device.local.saveRecord('profiles', 'friend', SEED_PROFILE);

  await device.account.online.spendPoints('natal_friend');

  expect(device.local.getRecords('reportUnlocks')).toMatchObject([{ id: 'natal_friend' }]);
});
