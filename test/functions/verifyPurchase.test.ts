import { randomUUID } from 'node:crypto';

import { createReceipt } from './createReceipt';
import { createTestUser, expectRefusal } from './createTestUser';

const FIRST_EXPIRY_MS = Date.now() + 30 * 86_400_000;
const RENEWED_EXPIRY_MS = FIRST_EXPIRY_MS + 30 * 86_400_000;

let user;

beforeEach(async () => {
  user = await createTestUser();
});

describe('a point pack', () => {
  test('a replayed receipt grants the catalogue amount once', async () => {
    const receipt = createReceipt(user, { productId: 'points_500' });
    await user.verifyPurchase(receipt);

    await expect(user.verifyPurchase(receipt)).resolves.toEqual({
      pointBalance: 500,
      membershipUntil: null,
    });
  });

  test("another user's receipt is refused", async () => {
    const otherUser = await createTestUser();

    await expectRefusal(otherUser.verifyPurchase(createReceipt(user)), 'receipt_account_mismatch');
  });

  test("a deleted account's receipt cannot be redeemed again", async () => {
    const receipt = createReceipt(user);
    await user.verifyPurchase(receipt);
    await user.deleteAccount();
    const newUser = await createTestUser();

    await expectRefusal(newUser.verifyPurchase(receipt), 'receipt_account_mismatch');
  });
});

describe('a membership', () => {
  let firstReceipt;
  let renewalReceipt;

  beforeEach(async () => {
    const membership = { transactionId: randomUUID(), productId: 'membership_monthly' };
    firstReceipt = createReceipt(user, { ...membership, expiresAtMs: FIRST_EXPIRY_MS });
    renewalReceipt = createReceipt(user, { ...membership, expiresAtMs: RENEWED_EXPIRY_MS });
    await user.verifyPurchase(firstReceipt);
  });

  test('a replayed receipt adds no time', async () => {
    expect((await user.verifyPurchase(firstReceipt)).membershipUntil).toBe(FIRST_EXPIRY_MS);
  });

  test('a renewal stores the new expiry', async () => {
    await user.verifyPurchase(renewalReceipt);

    expect((await user.initializeAccount()).user.membershipUntil).toBe(RENEWED_EXPIRY_MS);
  });

  test('an older receipt does not shorten it', async () => {
    await user.verifyPurchase(renewalReceipt);

    expect((await user.verifyPurchase(firstReceipt)).membershipUntil).toBe(RENEWED_EXPIRY_MS);
  });

  test('another account cannot restore it', async () => {
    const otherUser = await createTestUser();

    await expectRefusal(otherUser.verifyPurchase(firstReceipt), 'receipt_account_mismatch');
  });

  test('after account deletion, exactly one new account can restore it', async () => {
    await user.deleteAccount();
    const [newUser, otherUser] = [await createTestUser(), await createTestUser()];

    expect((await newUser.verifyPurchase(firstReceipt)).membershipUntil).toBe(FIRST_EXPIRY_MS);
    await expectRefusal(otherUser.verifyPurchase(firstReceipt), 'receipt_account_mismatch');
  });
});
