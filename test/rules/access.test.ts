import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import {
  createDeletionMarker,
  createRecord,
  RECORD_ID,
  setUpRulesEnvironment,
  VALID_RECORDS,
} from './rulesEnvironment';

const OTHER_CLIENTS = ['another user', 'a signed-out client'];
const ALL_CLIENTS = ['owner', ...OTHER_CLIENTS];

const { getDatabase, getRef, resolvePath, seedDocument } = setUpRulesEnvironment();

function listDocuments(client, path) {
  return getDocs(collection(getDatabase(client), resolvePath(path)));
}

describe.each([...Object.keys(VALID_RECORDS), 'pointEntries', 'reportUnlocks'])(
  'reading %s',
  collectionName => {
    const path = `users/{uid}/${collectionName}`;

    test('the owner can get and list', async () => {
      await assertSucceeds(getDoc(getRef('owner', `${path}/${RECORD_ID}`)));
      await assertSucceeds(listDocuments('owner', path));
    });

    test.each(OTHER_CLIENTS)('%s can neither get nor list', async client => {
      await assertFails(getDoc(getRef(client, `${path}/${RECORD_ID}`)));
      await assertFails(listDocuments(client, path));
    });

    test('a query across users is denied', async () => {
      await assertFails(getDocs(collectionGroup(getDatabase('owner'), collectionName)));
    });
  },
);

describe.each(Object.keys(VALID_RECORDS))('writing %s', collectionName => {
  const path = `users/{uid}/${collectionName}/${RECORD_ID}`;

  test('the owner can create, replace and delete', async () => {
    const ref = getRef('owner', path);

    await assertSucceeds(setDoc(ref, createRecord(collectionName)));
    await assertSucceeds(setDoc(ref, createRecord(collectionName)));
    await assertSucceeds(deleteDoc(ref));
  });

  test('the owner can write a deletion marker and replace it with a record', async () => {
    const ref = getRef('owner', path);

    await assertSucceeds(setDoc(ref, createDeletionMarker()));
    await assertSucceeds(setDoc(ref, createRecord(collectionName)));
  });

  test('a deletion marker cannot carry content', async () => {
    await assertFails(setDoc(getRef('owner', path), { ...createDeletionMarker(), name: 'Mei' }));
  });

  test.each(OTHER_CLIENTS)('%s cannot create, replace or delete', async client => {
    const ref = getRef(client, path);

    await assertFails(setDoc(ref, createRecord(collectionName)));
    await seedDocument(path, createRecord(collectionName));
    await assertFails(setDoc(ref, createRecord(collectionName)));
    await assertFails(setDoc(ref, createDeletionMarker()));
    await assertFails(deleteDoc(ref));
  });

  test("a deleted user's token writes nothing", async () => {
    await seedDocument('deletedUsers/{uid}', {});

    await assertFails(setDoc(getRef('owner', path), createRecord(collectionName)));
    await assertFails(setDoc(getRef('owner', path), createDeletionMarker()));
  });
});

const PRIVATE_PATHS = [
  'referralCodes/{uid}',
  'purchases/{uid}',
  'deletedUsers/{uid}',
  'users/{uid}/counters/readingAttempts',
];

describe.each([
  ...PRIVATE_PATHS,
  'users/{uid}/pointEntries/profile',
  'users/{uid}/reportUnlocks/natal_self',
])('writing %s', path => {
  test.each(ALL_CLIENTS)('%s cannot create, change or delete', async client => {
    const ref = getRef(client, path);

    await assertFails(setDoc(ref, { delta: 100 }));
    await seedDocument(path, { delta: 50 });
    await assertFails(updateDoc(ref, { delta: 100 }));
    await assertFails(setDoc(ref, createDeletionMarker()));
    await assertFails(deleteDoc(ref));
  });
});

describe.each(PRIVATE_PATHS)('reading %s', path => {
  test.each(ALL_CLIENTS)('%s can neither get nor list', async client => {
    const ref = getRef(client, path);

    await assertFails(getDoc(ref));
    await assertFails(getDocs(ref.parent));
  });
});
