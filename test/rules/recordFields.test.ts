import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { setDoc, Timestamp } from 'firebase/firestore';

import { FIELD_LIMITS, ROOM_KINDS } from '../../src/features/records';
import {
  createDeletionMarker,
  createRecord,
  RECORD_ID,
  setUpRulesEnvironment,
  VALID_RECORDS,
} from './rulesEnvironment';

const { getRef, seedDocument } = setUpRulesEnvironment();

function writeRecord(collectionName, fields, recordId = fields.lessonId ?? RECORD_ID) {
  const ref = getRef('owner', `users/{uid}/${collectionName}/${recordId}`);
  return setDoc(ref, createRecord(collectionName, fields));
}

describe.each([
  ['profiles', 'name', FIELD_LIMITS.profileName],
  ['profiles', 'placeName', FIELD_LIMITS.placeName],
  ['profiles', 'tzName', FIELD_LIMITS.tzName],
  ['profiles', 'referralCode', FIELD_LIMITS.referralCode],
  ['castings', 'question', FIELD_LIMITS.castingQuestion],
  ['readings', 'input', FIELD_LIMITS.readingInput],
  ['readings', 'countedForms', FIELD_LIMITS.readingInput],
  ['readings', 'text', 4000],
  ['lessonProgress', 'lessonId', FIELD_LIMITS.lessonId],
  ['homes', 'name', FIELD_LIMITS.homeName],
])('%s.%s', (collectionName, field, maxLength) => {
  test('accepts multi-byte text at the limit', async () => {
    await assertSucceeds(writeRecord(collectionName, { [field]: '甲'.repeat(maxLength) }));
  });

  test('rejects text over the limit', async () => {
    await assertFails(writeRecord(collectionName, { [field]: 'a'.repeat(maxLength + 1) }));
  });
});

describe.each(Object.keys(VALID_RECORDS))('%s', collectionName => {
  test('rejects an unknown field', async () => {
    await assertFails(writeRecord(collectionName, { pointBalance: 1000 }));
  });

  test('rejects an updatedAt that the client chose', async () => {
    await assertFails(writeRecord(collectionName, { updatedAt: Timestamp.fromMillis(1) }));
  });

  test('rejects a document without its required fields', async () => {
    await assertFails(setDoc(getRef('owner', `users/{uid}/${collectionName}/${RECORD_ID}`), {}));
  });

  test.each(Object.keys(VALID_RECORDS[collectionName]))('rejects a map as %s', async field => {
    await assertFails(writeRecord(collectionName, { [field]: { value: 1 } }, RECORD_ID));
  });
});

test.each([
  ['profiles', { birthTime: null, timeUnknown: true, trueSolarTime: null }],
  ['profiles', { lat: -33.87, lng: -180, utcOffsetMin: 485.7, utcOffsetOverrideMin: -720 }],
  ['castings', { lines: [6, 7, 8, 9, 7, 8], transformed: 1, question: null }],
  ['readings', { text: null, surnameLength: 1 }],
  ['homes', { headingErrorDegrees: 2.5, usesReplacementChart: true }],
  ['homes', { rooms: Object.fromEntries(ROOM_KINDS.map(room => [room, 'NE'])) }],
])('%s accepts %j', async (collectionName, fields) => {
  await assertSucceeds(writeRecord(collectionName, fields));
});

test.each([
  ['profiles', { name: '' }],
  ['profiles', { gender: 'unknown' }],
  ['profiles', { birthDate: '15/06/1990' }],
  ['profiles', { birthTime: '24:00' }],
  ['profiles', { lat: 91 }],
  ['profiles', { lng: -181 }],
  ['profiles', { utcOffsetOverrideMin: 1000 }],
  ['castings', { lines: [7, 8, 7] }],
  ['castings', { lines: [5, 8, 7, 8, 7, 8] }],
  ['castings', { primary: 65 }],
  ['castings', { transformed: 0 }],
  ['readings', { kind: 'palm' }],
  ['readings', { kind: 'face' }],
  ['readings', { failureReason: 'blurred' }],
  ['homes', { period: 10 }],
  ['homes', { facingDegrees: 361 }],
  ['homes', { rooms: { attic: 'N' } }],
  ['homes', { rooms: { kitchen: 'up' } }],
])('%s rejects %j', async (collectionName, fields) => {
  await assertFails(writeRecord(collectionName, fields));
});

test("a saved person's profile cannot hold a referral code", async () => {
  await assertFails(writeRecord('profiles', { referralCode: 'ABCD2345' }, 'friend'));
});

test('a record ID over the length limit is rejected', async () => {
  await assertFails(writeRecord('castings', {}, 'a'.repeat(65)));
});

describe('a photo reading', () => {
  const path = `users/{uid}/readings/${RECORD_ID}`;

  beforeEach(() => seedDocument(path, createRecord('readings', { kind: 'palm' })));

  test('cannot be replaced by a name reading', async () => {
    await assertFails(writeRecord('readings', {}));
  });

  test('can be deleted by its owner', async () => {
    await assertSucceeds(setDoc(getRef('owner', path), createDeletionMarker()));
  });
});
