import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  deleteField,
  getDoc,
  getDocs,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';

import {
  DAY_BOUNDARIES,
  LOVE_STAR_PREFERENCES,
  THEME_PREFERENCES,
  TIME_BASES,
} from '../../src/features/records';
import { setUpRulesEnvironment } from './rulesEnvironment';

const PATH = 'users/{uid}';
const SERVER_FIELDS = {
  email: 'mei@jiazi.test',
  ageConfirmed: true,
  referralCode: 'ABCD2345',
  referredBy: null,
  referralStatus: 'none',
  hasProfileAward: true,
  accountToken: 'account-token',
  membershipUntil: null,
  pointBalance: 40,
  createdAt: Timestamp.fromMillis(1),
};

const { getRef, seedDocument } = setUpRulesEnvironment();

test('the owner cannot create the user document', async () => {
  await assertFails(setDoc(getRef('owner', PATH), { language: 'en' }));
});

describe('an existing user document', () => {
  beforeEach(() => seedDocument(PATH, { ...SERVER_FIELDS, language: 'en' }));

  test('the owner can read it', async () => {
    await assertSucceeds(getDoc(getRef('owner', PATH)));
  });

  test('the owner cannot list users', async () => {
    await assertFails(getDocs(getRef('owner', PATH).parent));
  });

  test('the owner cannot delete it', async () => {
    await assertFails(deleteDoc(getRef('owner', PATH)));
  });

  test.each(['another user', 'a signed-out client'])(
    '%s can neither read nor update it',
    async client => {
      await assertFails(getDoc(getRef(client, PATH)));
      await assertFails(updateDoc(getRef(client, PATH), { language: 'fr' }));
    },
  );

  test("a deleted user's token cannot update it", async () => {
    await seedDocument('deletedUsers/{uid}', {});

    await assertFails(updateDoc(getRef('owner', PATH), { language: 'fr' }));
  });

  test.each([
    ['language', ['fr', 'zh-Hans', 'pt-BR', 'fil']],
    ['openingHiddenUntil', ['2027-01-14', null]],
    ['theme', THEME_PREFERENCES],
    ['dayBoundary', DAY_BOUNDARIES],
    ['timeBasis', TIME_BASES],
    ['loveStar', LOVE_STAR_PREFERENCES],
  ])('the owner can set %s to each of its values', async (field, values) => {
    for (const value of values) {
      await assertSucceeds(updateDoc(getRef('owner', PATH), { [field]: value }));
    }
  });

  test.each([
    ['language', 'not a language tag'],
    ['language', null],
    ['openingHiddenUntil', 'next week'],
    ['theme', 'sepia'],
    ['dayBoundary', 'noon'],
    ['timeBasis', 1],
    ['loveStar', 'none'],
    ['updatedAt', 'text'],
  ])('the owner cannot set %s to %p', async (field, value) => {
    await assertFails(updateDoc(getRef('owner', PATH), { [field]: value }));
  });

  test.each([
    ['email', 'other@jiazi.test'],
    ['ageConfirmed', false],
    ['referralCode', 'ZZZZ9999'],
    ['referredBy', 'ZZZZ9999'],
    ['referralStatus', 'applied'],
    ['hasProfileAward', false],
    ['accountToken', 'another-token'],
    ['membershipUntil', Timestamp.fromMillis(4_000_000_000_000)],
    ['pointBalance', 1000],
    ['createdAt', Timestamp.fromMillis(2)],
    ['role', 'admin'],
  ])('the owner cannot write %s, even beside a preference', async (field, value) => {
    await assertFails(updateDoc(getRef('owner', PATH), { language: 'fr', [field]: value }));
  });

  test.each(Object.keys(SERVER_FIELDS))('the owner cannot remove %s', async field => {
    await assertFails(updateDoc(getRef('owner', PATH), { [field]: deleteField() }));
  });
});
