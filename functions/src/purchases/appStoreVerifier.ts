import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader, importSPKI } from 'jose';
import { z } from 'zod';

import { PRODUCTS } from '../../../src/features/points';
import { RefusalError } from '../RefusalError';
import { assertReceipt } from './receiptVerifier';
import type { ReceiptVerifier } from './receiptVerifier';

const SIGNATURE_ALGORITHM = 'ES256';
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';

type AppStoreConfig = {
  bundleId: string;
  environments: string[];
  /** PEM or base64 DER. */
  rootCertificate: string;
};

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  quantity: z.int().positive().default(1),
  appAccountToken: z.string().toLowerCase().optional(),
  signedDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

type SignedTransaction = z.infer<typeof transactionSchema>;

async function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true })
  );
}

/** Verifies jws against root. The root in the JWS header is ignored, because the sender chooses it. */
async function verifySignedTransaction(
  jws: string,
  root: X509Certificate,
): Promise<SignedTransaction> {
  const { x5c = [] } = decodeProtectedHeader(jws);
  assertReceipt(x5c.length === 3, `x5c must hold 3 certificates, received ${x5c.length}.`);
  const [leaf, intermediate] = x5c.map(encoded => new X509Certificate(encoded));
  assertReceipt(await isIssuedBy(intermediate, root), 'The configured root did not issue x5c[1].');
  assertReceipt(await isIssuedBy(leaf, intermediate), 'x5c[1] did not issue x5c[0].');
  assertReceipt(
    intermediate.getExtension(INTERMEDIATE_MARKER_OID),
    `x5c[1] lacks OID ${INTERMEDIATE_MARKER_OID}.`,
  );
  assertReceipt(leaf.getExtension(LEAF_MARKER_OID), `x5c[0] lacks OID ${LEAF_MARKER_OID}.`);

  const leafKey = await importSPKI(leaf.publicKey.toString('pem'), SIGNATURE_ALGORITHM);
  const { payload } = await compactVerify(jws, leafKey, { algorithms: [SIGNATURE_ALGORITHM] });
  const transaction = transactionSchema.parse(JSON.parse(Buffer.from(payload).toString()));
  const signedAt = new Date(transaction.signedDate);
  assertReceipt(
    [leaf, intermediate, root].every(
      ({ notBefore, notAfter }) => notBefore <= signedAt && signedAt <= notAfter,
    ),
    `A certificate is not valid at signedDate ${transaction.signedDate}.`,
  );
  return transaction;
}

/** Returns a verifier of StoreKit 2 signed transactions. It makes no network request. */
export function createAppStoreVerifier(config: AppStoreConfig): ReceiptVerifier {
  return async receipt => {
    const root = new X509Certificate(config.rootCertificate);
    const transaction = await verifySignedTransaction(receipt.token, root).catch((error: Error) => {
      throw new RefusalError('invalid_receipt', error.message);
    });
    const { bundleId, environment, productId, expiresDate, appAccountToken } = transaction;
    assertReceipt(bundleId === config.bundleId, `Unexpected bundleId ${bundleId}.`);
    assertReceipt(
      config.environments.includes(environment),
      `Unexpected environment ${environment}.`,
    );
    assertReceipt(productId === receipt.productId, `Unexpected productId ${productId}.`);
    assertReceipt(
      transaction.revocationDate === undefined,
      'The transaction has a revocationDate.',
    );

    const product = PRODUCTS[receipt.productId];
    if (product.kind === 'pack') {
      return {
        purchaseId: transaction.transactionId,
        accountToken: appAccountToken,
        grant: { kind: 'pack', pointCount: product.pointCount * transaction.quantity },
      };
    }
    assertReceipt(expiresDate !== undefined, 'The subscription transaction has no expiresDate.');
    return {
      purchaseId: transaction.originalTransactionId,
      accountToken: appAccountToken,
      grant: { kind: 'membership', expiresAtMs: expiresDate },
    };
  };
}
