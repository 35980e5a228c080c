import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { createSeededAccount, SEED_PROFILE } from '../../dev/seedAccount';
import { getUserCollection } from '../../functions/src/documents';
import { FIELD_LIMITS } from '../../src/features/records';
import { exportAccountData } from '../../src/store/exportAccountData';
import { CASTING } from './records';
import { signInOnNewDevice } from './TestDevice';

const PERSON_COUNT = 200;
const CASTING_COUNT = 2_000;
const LEDGER_ENTRY_COUNT = 5_000;

let account;

/** One batch gives every document the same updatedAt, so paging must also order by ID. */
async function seedDocuments(collectionName, count, fields) {
  const batch = getFirestore().batch();
  for (let index = 0; index < count; index += 1) {
    const reference = getUserCollection(account.uid, collectionName).doc(`seeded-${index}`);
    batch.set(reference, { ...fields, updatedAt: FieldValue.serverTimestamp() });
  }
  await batch.commit();
}

beforeAll(async () => {
  account = await createSeededAccount({ hasProfile: false });
  const createdAt = Timestamp.now();
  const question = '问'.repeat(FIELD_LIMITS.castingQuestion);
  await seedDocuments('profiles', PERSON_COUNT, SEED_PROFILE);
  await seedDocuments('castings', CASTING_COUNT, { ...CASTING, question, createdAt });
  await seedDocuments('pointEntries', LEDGER_ENTRY_COUNT, { delta: 20, reason: 'ad', createdAt });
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
