import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { createSeededAccount } from '../../dev/seedAccount';
import { COLLECTION_NAMES } from '../../src/features/records';
import { readServerRecord } from './records';
import { createSignedInDevice, signInOnNewDevice } from './TestDevice';

/** Replaces the placeholder {uid}, and converts each { timestamp } to a Timestamp. */
function readFixture(fileName, uid) {
  const json = readFileSync(join(__dirname, 'fixtures/v1', fileName), 'utf8');
  return JSON.parse(json.replaceAll('{uid}', uid), (_, value) =>
    value?.timestamp ? Timestamp.fromDate(new Date(value.timestamp)) : value,
  );
}

async function launchOfflineFromFixture() {
  const { account, device } = await createSignedInDevice();
  device.disconnect();
  await device.terminate();
  for (const [key, value] of Object.entries(readFixture('asyncStorage.json', account.uid))) {
    await device.services.storage.setItem(key, JSON.stringify(value));
  }
  await device.relaunch();
  return { account, device };
}

function getAllRecords(device) {
  return Object.fromEntries(COLLECTION_NAMES.map(name => [name, device.local.getRecords(name)]));
}

const SELF_PROFILE = { id: 'self', name: 'Mei', birthDate: '1990-06-15', birthTime: '12:00' };
const SYNCED_RECORDS = {
  profiles: [SELF_PROFILE, { id: 'father', name: '陈志强', utcOffsetOverrideMin: 450 }],
  castings: [{ id: 'synced', question: '搬家?', createdAt: Date.parse('2027-01-01T08:00Z') }],
  readings: [
    { kind: 'name', countedForms: '陳美' },
    { kind: 'palm', status: 'failed' },
  ],
  lessonProgress: [{ lessonId: 'yin_yang', completedAt: Date.parse('2027-01-02T08:00Z') }],
  homes: [{ name: 'Flat', facingDegrees: 172, rooms: { kitchen: 'E' } }],
  reportUnlocks: [{ reportKey: 'natal_self', birth: { birthDate: '1990-06-15' } }],
};

describe('version 1 AsyncStorage values', () => {
  test('give the records with the queued changes applied', async () => {
    const { device } = await launchOfflineFromFixture();

    expect(getAllRecords(device)).toMatchObject({
      ...SYNCED_RECORDS,
      profiles: [SELF_PROFILE],
      castings: [...SYNCED_RECORDS.castings, { id: 'unsent', syncState: 'pending' }],
    });
  });

  test('give the preferences and the points', async () => {
    const { device } = await launchOfflineFromFixture();

    expect(device.controller.getPreferences()).toMatchObject({
      language: 'zh-Hans',
      theme: 'dark',
    });
    expect(device.local.getPointSummary()).toMatchObject({ pointBalance: 80, pendingPoints: 10 });
  });

  test('hold an outbox that the server accepts', async () => {
    const { account, device } = await launchOfflineFromFixture();

    await device.reconnect();

    expect(device.outboxEntries).toEqual([]);
    expect(await readServerRecord(account.uid, 'castings', 'unsent')).toMatchObject({ primary: 1 });
  });
});

test('version 1 Firestore documents open on a new device', async () => {
  const account = await createSeededAccount({ hasProfile: false });
  for (const [path, fields] of Object.entries(readFixture('firestore.json', account.uid))) {
    await getFirestore().doc(path).set(fields);
  }

  const device = await signInOnNewDevice(account);

  expect(getAllRecords(device)).toMatchObject(SYNCED_RECORDS);
  expect(device.controller.getPreferences()).toMatchObject({ language: 'en', theme: 'dark' });
  const { entries } = await device.account.online.fetchLedgerPage();
  expect(entries).toMatchObject([
    { reason: 'ad', delta: 20, localDate: '2027-01-07' },
    { reason: 'checkin', delta: 10, localDate: '2027-01-07' },
    { reason: 'profile', delta: 50 },
  ]);
});
