import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { readLedgerSummary } from '../../dev/emulatorAdmin';
import { createSeededAccount } from '../../dev/seedAccount';
import { createGooglePlayVerifier } from '../../functions/src/purchases/googlePlayVerifier';
import { defineVerifyPurchase } from '../../functions/src/purchases/verifyPurchase';
import { expectRefusal } from './createTestUser';

const BASE_PATH = '/androidpublisher/v3/applications/com.jiazi.app/purchases/';
const AUTHORIZATION = 'Bearer access-token';
const EXPIRY_TIME = '2099-01-01T00:00:00.000Z';

let account;
let token;
let publisherApi;

const server = createServer((request, response) => {
  publisherApi.requests.push(`${request.method} ${request.url.replace(BASE_PATH, '')}`);
  const isAuthorized = request.headers.authorization === AUTHORIZATION;
  response.writeHead(isAuthorized ? publisherApi.statusCodes[request.method] : 401);
  response.end(request.method === 'GET' ? JSON.stringify(publisherApi.purchase) : '');
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));
beforeEach(async () => {
  account = await createSeededAccount();
  token = `token.${randomUUID()}`;
  publisherApi = { requests: [], statusCodes: { GET: 200, POST: 204 }, purchase: null };
});

function submitReceipt(productId) {
  const verifier = createGooglePlayVerifier({
    packageName: 'com.jiazi.app',
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getAuthHeaders: async () => new Headers({ Authorization: AUTHORIZATION }),
  });
  const data = { receipt: { store: 'google_play', productId, token } };
  return defineVerifyPurchase({ google_play: verifier }).run({ auth: { uid: account.uid }, data });
}

function submitPack(fields = {}) {
  publisherApi.purchase = {
    purchaseState: 0,
    consumptionState: 0,
    obfuscatedExternalAccountId: account.accountToken,
    ...fields,
  };
  return submitReceipt('points_100');
}

function submitMembership(state, fields = {}) {
  publisherApi.purchase = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [{ productId: 'membership_monthly', expiryTime: EXPIRY_TIME }],
    externalAccountIdentifiers: { obfuscatedExternalAccountId: account.accountToken },
    ...fields,
  };
  return submitReceipt('membership_monthly');
}

describe('a point pack', () => {
  test('is granted and then consumed', async () => {
    expect((await submitPack()).pointBalance).toBe(100);
    expect(publisherApi.requests).toEqual([
      `GET products/points_100/tokens/${token}`,
      `POST products/points_100/tokens/${token}:consume`,
    ]);
  });

  test('a replay retries a failed consumption without a second grant', async () => {
    publisherApi.statusCodes.POST = 503;
    await expect(submitPack()).rejects.toMatchObject({ code: 'unavailable' });
    publisherApi.statusCodes.POST = 204;

    await submitPack();

    expect(publisherApi.requests.filter(request => request.endsWith(':consume'))).toHaveLength(2);
    expect(await readLedgerSummary(account.uid)).toMatchObject({
      pointBalance: 100,
      ledgerSum: 100,
    });
  });

  test('a consumed purchase is not consumed again', async () => {
    await submitPack({ consumptionState: 1 });

    expect(publisherApi.requests).toHaveLength(1);
  });

  test.each([
    [{ purchaseState: 1 }, 'invalid_receipt'],
    [{ purchaseState: 2 }, 'purchase_pending'],
    [{ productId: 'points_500' }, 'invalid_receipt'],
    [{ obfuscatedExternalAccountId: 'another-account' }, 'receipt_account_mismatch'],
  ])('%j is refused as %s and not consumed', async (fields, reason) => {
    await expectRefusal(submitPack(fields), reason);
    expect(publisherApi.requests).toHaveLength(1);
  });

  test('a token that the store does not know is refused', async () => {
    publisherApi.statusCodes.GET = 400;

    await expectRefusal(submitPack(), 'invalid_receipt');
  });

  test('a store outage is reported as retryable', async () => {
    publisherApi.statusCodes.GET = 503;

    await expect(submitPack()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test.each(['..', 'a/b', 'a?b'])(
    'the malformed token %p sends no request',
    async malformedToken => {
      token = malformedToken;

      await expectRefusal(submitPack(), 'invalid_receipt');
      expect(publisherApi.requests).toEqual([]);
    },
  );
});

describe('a membership', () => {
  test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'is entitled until expiryTime when %s',
    async state => {
      expect((await submitMembership(state)).membershipUntil).toBe(Date.parse(EXPIRY_TIME));
    },
  );

  test.each([
    ['EXPIRED', 'invalid_receipt'],
    ['ON_HOLD', 'invalid_receipt'],
    ['PAUSED', 'invalid_receipt'],
    ['PENDING', 'purchase_pending'],
  ])('is refused when %s', async (state, reason) => {
    await expectRefusal(submitMembership(state), reason);
  });

  test.each([
    { productId: 'membership_monthly', expiryTime: '2020-01-01T00:00:00Z' },
    { productId: 'another_product', expiryTime: EXPIRY_TIME },
  ])('is refused with the line item %j', async lineItem => {
    await expectRefusal(submitMembership('CANCELED', { lineItems: [lineItem] }), 'invalid_receipt');
  });

  test('is acknowledged after the grant', async () => {
    await submitMembership('ACTIVE', { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });

    expect(publisherApi.requests).toEqual([
      `GET subscriptionsv2/tokens/${token}`,
      `POST subscriptions/membership_monthly/tokens/${token}:acknowledge`,
    ]);
  });
});
