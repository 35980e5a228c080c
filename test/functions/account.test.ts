import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { callEmulatedFunction, fetchIdToken } from '../../dev/callableClient';
import { connectAdminToEmulators } from '../../dev/emulatorAdmin';
import {
  getPurchaseCollection,
  getReferralCodeCollection,
  getTombstoneRef,
  getUserRef,
} from '../../functions/src/documents';
import { createReceipt } from './createReceipt';
import { createTestUser, expectRefusal, getUtcDate } from './createTestUser';

beforeAll(connectAdminToEmulators);

async function expectAccountDeleted({ uid, referralCode }) {
  expect((await getUserRef(uid).get()).exists).toBe(false);
  expect(await getUserRef(uid).listCollections()).toEqual([]);
  expect((await getReferralCodeCollection().doc(referralCode).get()).exists).toBe(false);
  expect((await getPurchaseCollection().where('uid', '==', uid).get()).size).toBe(0);
  expect((await getAuth().getUsers([{ uid }])).users).toEqual([]);
  expect((await getTombstoneRef(uid).get()).get('expiresAt').toMillis()).toBeGreaterThan(
    Date.now() + 3_600_000,
  );
}

test.each(['initializeAccount', 'claimPoints', 'spendPoints', 'verifyPurchase', 'deleteAccount'])(
  '%s rejects a signed-out caller',
  async name => {
    await expect(callEmulatedFunction(name, {}, null)).rejects.toMatchObject({
      status: 'UNAUTHENTICATED',
    });
  },
);

test.each([
  ['initializeAccount', { language: 'en', ageConfirmed: false }],
  ['initializeAccount', { language: 'not a language tag', ageConfirmed: true }],
  ['claimPoints', { reason: 'invite' }],
  ['claimPoints', { reason: 'checkin', localDate: '2027-02-30' }],
  ['claimPoints', { reason: 'ad', localDate: '2027-01-07', requestId: 'a/b' }],
  ['spendPoints', { reportKey: 'monthly_self', expiresAt: 1 }],
  ['spendPoints', { reportKey: 'natal_self' }],
  ['verifyPurchase', { receipt: { store: 'app_store', productId: 'points_9999', token: 'a' } }],
])('%s rejects the malformed request %j', async (name, request) => {
  const user = await createTestUser();

  await expect(user.callFunction(name, request)).rejects.toMatchObject({
    status: 'INVALID_ARGUMENT',
  });
});

describe('initializeAccount', () => {
  test('creates an account with no points and no membership', async () => {
    const credentials = { email: `${randomUUID()}@jiazi.test`, password: 'password-1' };
    await getAuth().createUser(credentials);
    const request = { language: 'zh-Hans', ageConfirmed: true, pointBalance: 1000 };

    const { user, serverTime } = await callEmulatedFunction(
      'initializeAccount',
      request,
      await fetchIdToken(credentials),
    );

    expect(user).toMatchObject({
      email: credentials.email,
      language: 'zh-Hans',
      pointBalance: 0,
      membershipUntil: null,
      referralCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
    });
    expect(serverTime).toBeGreaterThanOrEqual(user.createdAt);
  });

  test('leaves an existing account unchanged', async () => {
    const user = await createTestUser({ pointBalance: 40, language: 'fr' });

    const response = await user.initializeAccount();

    expect(response.user).toMatchObject({
      pointBalance: 40,
      language: 'fr',
      referralCode: user.referralCode,
    });
  });
});

describe('deleteAccount', () => {
  test('removes the records, referral code, purchase links and Auth user', async () => {
    const user = await createTestUser();
    await user.verifyPurchase(createReceipt(user));
    await user.spendPoints({ reportKey: 'natal_self' });

    await user.deleteAccount();

    await expectAccountDeleted(user);
  });

  test('succeeds when it is repeated', async () => {
    const user = await createTestUser();
    await user.deleteAccount();

    await expect(user.deleteAccount()).resolves.toEqual({});
  });

  test("a deleted user's token writes nothing through any callable", async () => {
    const user = await createTestUser({ pointBalance: 100 });
    await user.deleteAccount();

    await expectRefusal(user.initializeAccount(), 'account_deleted');
    await expectRefusal(
      user.claimPoints({ reason: 'checkin', localDate: getUtcDate() }),
      'account_deleted',
    );
    await expectRefusal(user.spendPoints({ reportKey: 'natal_self' }), 'account_deleted');
    await expectRefusal(user.verifyPurchase(createReceipt(user)), 'account_deleted');
    await expectAccountDeleted(user);
  });

  describe('after an interrupted deletion', () => {
    let user;

    beforeEach(async () => {
      user = await createTestUser({ pointBalance: 100 });
      await getTombstoneRef(user.uid).set({ deletedAt: new Date() });
      await getUserRef(user.uid).delete();
    });

    test('a repeated call completes it', async () => {
      await user.deleteAccount();

      await expectAccountDeleted(user);
    });

    test('initializeAccount completes it', async () => {
      await expectRefusal(user.initializeAccount(), 'account_deleted');

      await expectAccountDeleted(user);
    });
  });
});
