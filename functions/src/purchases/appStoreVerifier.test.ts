import { CompactSign } from 'jose';

import { createCertificateChain } from '../../../test/functions/certificateChain';
import { createAppStoreVerifier } from './appStoreVerifier';

const TRANSACTION = {
  transactionId: '2002',
  originalTransactionId: '2001',
  bundleId: 'com.jiazi.app',
  environment: 'Production',
  productId: 'points_500',
  appAccountToken: '7E3FB20B-4CDB-47CC-936D-99D65F608138',
  signedDate: Date.parse('2024-06-01'),
};

let trustedChain;
let untrustedChain;

beforeAll(async () => {
  trustedChain = await createCertificateChain();
  untrustedChain = await createCertificateChain();
});

async function verifyTransaction({
  fields = {},
  chain = trustedChain,
  alg = 'ES256',
  productId = 'points_500',
}) {
  const payload = new TextEncoder().encode(
    JSON.stringify({ ...TRANSACTION, productId, ...fields }),
  );
  const token = await new CompactSign(payload)
    .setProtectedHeader({ alg, x5c: chain.x5c })
    .sign(chain.leafKey);
  const verifyReceipt = createAppStoreVerifier({
    bundleId: 'com.jiazi.app',
    environments: ['Production'],
    rootCertificate: chain.rootCertificate,
  });
  return verifyReceipt({ store: 'app_store', productId, token });
}

function expectInvalidReceipt(result, messagePart) {
  return expect(result).rejects.toMatchObject({
    details: { reason: 'invalid_receipt' },
    message: expect.stringContaining(messagePart),
  });
}

test('a pack is identified by its transactionId', async () => {
  await expect(verifyTransaction({})).resolves.toEqual({
    purchaseId: '2002',
    accountToken: TRANSACTION.appAccountToken.toLowerCase(),
    grant: { kind: 'pack', pointCount: 500 },
  });
});

test('a pack grants its points for each unit bought', async () => {
  expect((await verifyTransaction({ fields: { quantity: 2 } })).grant.pointCount).toBe(1000);
});

test('a membership is identified by its originalTransactionId and ends at expiresDate', async () => {
  const result = verifyTransaction({
    productId: 'membership_yearly',
    fields: { expiresDate: 5000 },
  });

  await expect(result).resolves.toMatchObject({
    purchaseId: '2001',
    grant: { kind: 'membership', expiresAtMs: 5000 },
  });
});

test.each([
  ['bundleId', 'com.example.other'],
  ['environment', 'Sandbox'],
  ['productId', 'points_100'],
  ['revocationDate', Date.parse('2024-06-02')],
  ['signedDate', Date.parse('2019-12-31')],
  ['signedDate', Date.parse('2025-01-02')],
])('a transaction with %s %p is refused', async (field, value) => {
  await expectInvalidReceipt(verifyTransaction({ fields: { [field]: value } }), field);
});

test('a chain that supplies its own root is refused', async () => {
  const chain = { ...untrustedChain, rootCertificate: trustedChain.rootCertificate };

  await expectInvalidReceipt(verifyTransaction({ chain }), 'configured root');
});

test('a leaf from another issuer is refused', async () => {
  const x5c = [untrustedChain.x5c[0], ...trustedChain.x5c.slice(1)];
  const chain = { ...trustedChain, x5c, leafKey: untrustedChain.leafKey };

  await expectInvalidReceipt(verifyTransaction({ chain }), 'did not issue x5c[0]');
});

test("a signature by a key other than the leaf's is refused", async () => {
  const chain = { ...trustedChain, leafKey: untrustedChain.leafKey };

  await expectInvalidReceipt(verifyTransaction({ chain }), 'signature verification failed');
});

test('an algorithm other than ES256 is refused', async () => {
  const chain = { ...trustedChain, leafKey: new Uint8Array(32) };

  await expectInvalidReceipt(verifyTransaction({ chain, alg: 'HS256' }), '"alg"');
});

test.each([
  [
    'an intermediate without its marker OID',
    { intermediate: { markerOid: null } },
    'x5c[1] lacks OID',
  ],
  ['a leaf without its marker OID', { leaf: { markerOid: null } }, 'x5c[0] lacks OID'],
  [
    'an intermediate that is not a CA',
    { intermediate: { isAuthority: false } },
    'did not issue x5c[0]',
  ],
])('%s is refused', async (_description, overrides, messagePart) => {
  const chain = await createCertificateChain(overrides);

  await expectInvalidReceipt(verifyTransaction({ chain }), messagePart);
});
