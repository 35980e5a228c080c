import { createSeededAccount } from '../../dev/seedAccount';
import {
  CASTING_COUNT,
  LEDGER_ENTRY_COUNT,
  PERSON_COUNT,
  seedLargeAccount,
} from '../../dev/seedLargeAccount';
import { exportAccountData } from '../../src/store/exportAccountData';
import { signInOnNewDevice } from './TestDevice';

let account;

beforeAll(async () => {
  account = await createSeededAccount({ hasProfile: false });
  await seedLargeAccount(account.uid);
});

test('a large account is stored whole in values below 1 MB', async () => {
  const device = await signInOnNewDevice(account);
  device.disconnect();

  await device.relaunch();

  expect(device.local.getRecords('profiles')).toHaveLength(PERSON_COUNT);
  expect(device.local.getRecords('castings')).toHaveLength(CASTING_COUNT);
  const byteCounts = [...device.services.storage.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('a later launch downloads no unchanged document', async () => {
  const device = await signInOnNewDevice(account);
  device.disconnect();
  await device.relaunch();
  const fetchSpy = jest.spyOn(device.account.api, 'fetchChanges');

  await device.reconnect();

  const pages = await Promise.all(fetchSpy.mock.results.map(({ value }) => value));
  expect(pages.map(({ changes }) => changes.length)).toEqual([0, 0, 0, 0, 0, 0]);
});

test('the export contains every record and ledger entry once', async () => {
  const device = await signInOnNewDevice(account);

  const data = JSON.parse(await exportAccountData(device.account, Date.now()));

  expect(data.castings).toHaveLength(CASTING_COUNT);
  expect(data.pointEntries).toHaveLength(LEDGER_ENTRY_COUNT);
  expect(new Set(data.pointEntries.map(({ id }) => id)).size).toBe(LEDGER_ENTRY_COUNT);
});
