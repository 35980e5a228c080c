import { FakeStore } from '../../test/fakes/FakeStore';
import { BackendError } from './firebase/errors';
import { StoreBilling } from './StoreBilling';

let store;
let verifyPurchase;
let billing;

beforeEach(() => {
  store = new FakeStore();
  verifyPurchase = jest.fn().mockResolvedValue(undefined);
  billing = new StoreBilling(store, verifyPurchase, 'account-token');
});

test("products join the store's prices with the catalogue, in catalogue order", async () => {
  store.listProducts = async () => [
    { productId: 'membership_yearly', localizedPrice: '¥4,800' },
    { productId: 'points_100', localizedPrice: '¥160' },
  ];

  expect(await billing.listProducts()).toEqual([
    { productId: 'points_100', localizedPrice: '¥160', kind: 'pack', pointCount: 100 },
    {
      productId: 'membership_yearly',
      localizedPrice: '¥4,800',
      kind: 'membership',
      period: 'year',
    },
  ]);
});

test('a verified purchase is finished at the store', async () => {
  expect(await billing.purchase('points_100')).toBe('purchased');
  expect(await store.listUnfinishedReceipts()).toEqual([]);
});

test.each(['cancelled', 'pending', 'failed'])('a %s purchase submits nothing', async status => {
  store.purchaseStatus = status;

  expect(await billing.purchase('points_100')).toBe(status);
  expect(verifyPurchase).not.toHaveBeenCalled();
});

test.each([
  ['timeout', 'unconfirmed'],
  ['purchase_pending', 'pending'],
])(
  'after the failure %s a purchase is %s and can be resubmitted',
  async (reason, expectedStatus) => {
    verifyPurchase.mockRejectedValueOnce(new BackendError(reason));

    expect(await billing.purchase('points_100')).toBe(expectedStatus);
    expect(await billing.resubmitUnfinished()).toBe(1);
  },
);

test("another account's receipt stays unfinished and does not block the next one", async () => {
  const { receipt } = await store.purchase('points_100', 'another-account-token');
  await store.purchase('points_500', 'account-token');
  verifyPurchase.mockRejectedValueOnce(new BackendError('receipt_account_mismatch'));

  expect(await billing.restore()).toBe(1);
  expect(await store.listUnfinishedReceipts()).toEqual([receipt]);
});

test('restore reports the refusal when no receipt is accepted', async () => {
  await billing.purchase('membership_monthly');
  verifyPurchase.mockRejectedValue(new BackendError('receipt_account_mismatch'));

  await expect(billing.restore()).rejects.toMatchObject({ reason: 'receipt_account_mismatch' });
});
