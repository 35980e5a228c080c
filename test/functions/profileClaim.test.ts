import { readLedgerSummary, readUserDocument } from '../../dev/emulatorAdmin';
import { SEED_PROFILE } from '../../dev/seedAccount';
import { getTombstoneRef, getUserCollection } from '../../functions/src/documents';
import { createTestUser, expectRefusal } from './createTestUser';

let user;
let inviter;

beforeEach(async () => {
  user = await createTestUser({ hasProfile: false });
  inviter = await createTestUser({ hasProfile: false });
});

async function claimProfile(claimant, referralCode = null) {
  await getUserCollection(claimant.uid, 'profiles')
    .doc('self')
    .set({ ...SEED_PROFILE, referralCode });
  return claimant.claimPoints({ reason: 'profile' });
}

async function serializeAccount(uid) {
  const { docs } = await getUserCollection(uid, 'pointEntries').get();
  return JSON.stringify([await readUserDocument(uid), docs.map(entry => [entry.id, entry.data()])]);
}

test('a claim without a profile is refused', async () => {
  await expectRefusal(user.claimPoints({ reason: 'profile' }), 'profile_missing');
});

test('the profile award is paid once', async () => {
  await expect(claimProfile(user)).resolves.toEqual({ pointBalance: 50, referralStatus: 'none' });
  await expectRefusal(claimProfile(user), 'already_claimed');
});

test('a referral code in lower case and with spaces awards both sides', async () => {
  const typedCode = ` ${[...inviter.referralCode.toLowerCase()].join(' ')} `;

  await expect(claimProfile(user, typedCode)).resolves.toEqual({
    pointBalance: 150,
    referralStatus: 'applied',
  });
  expect((await readUserDocument(user.uid)).referredBy).toBe(inviter.referralCode);
  expect(await readLedgerSummary(inviter.uid)).toMatchObject({ pointBalance: 100, ledgerSum: 100 });
});

test("neither side of a referral stores the other's uid", async () => {
  await claimProfile(user, inviter.referralCode);

  expect(await serializeAccount(user.uid)).not.toContain(inviter.uid);
  expect(await serializeAccount(inviter.uid)).not.toContain(user.uid);
});

test.each(['ZZZZZZZZ', 'a/b', '..'])(
  'the unknown code %p does not block the profile award',
  async code => {
    await expect(claimProfile(user, code)).resolves.toEqual({
      pointBalance: 50,
      referralStatus: 'unknown_code',
    });
  },
);

test("the user's own code awards only the profile points", async () => {
  await expect(claimProfile(user, user.referralCode)).resolves.toEqual({
    pointBalance: 50,
    referralStatus: 'own_code',
  });
});

test('an inviter whose deletion has started receives nothing', async () => {
  await getTombstoneRef(inviter.uid).set({});

  await expect(claimProfile(user, inviter.referralCode)).resolves.toMatchObject({
    pointBalance: 50,
  });
  expect((await readLedgerSummary(inviter.uid)).entryCount).toBe(0);
});

test('a corrected code awards the invite without a second profile award', async () => {
  await claimProfile(user, 'ZZZZZZZZ');

  await expect(claimProfile(user, inviter.referralCode)).resolves.toEqual({
    pointBalance: 150,
    referralStatus: 'applied',
  });
});

test('a second referral cannot be bound', async () => {
  const secondInviter = await createTestUser();
  await claimProfile(user, inviter.referralCode);

  await expectRefusal(claimProfile(user, secondInviter.referralCode), 'already_claimed');
});

test('two accounts cannot invite each other', async () => {
  await claimProfile(user, inviter.referralCode);

  await expect(claimProfile(inviter, user.referralCode)).resolves.toEqual({
    pointBalance: 150,
    referralStatus: 'mutual_invite',
  });
});
