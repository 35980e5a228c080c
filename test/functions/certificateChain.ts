import { KeyObject } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

const DER_NULL = new Uint8Array([5, 0]);

async function issueCertificate({ subject, namedCurve, issuer, isAuthority, markerOid }) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2025-01-01'),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(markerOid ? [new Extension(markerOid, false, DER_NULL)] : []),
    ],
  });
  return { subject, privateKey: keys.privateKey, encoded: certificate.toString('base64') };
}

/** Generates a chain with the curves and marker OIDs of Apple's, valid from 2020 to 2024. */
export async function createCertificateChain(overrides = {}) {
  const root = await issueCertificate({
    subject: 'CN=Root',
    namedCurve: 'P-384',
    isAuthority: true,
  });
  const intermediate = await issueCertificate({
    subject: 'CN=Intermediate',
    namedCurve: 'P-384',
    issuer: root,
    isAuthority: true,
    markerOid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    subject: 'CN=Leaf',
    namedCurve: 'P-256',
    issuer: intermediate,
    isAuthority: false,
    markerOid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  return {
    rootCertificate: root.encoded,
    x5c: [leaf.encoded, intermediate.encoded, root.encoded],
    leafKey: KeyObject.from(leaf.privateKey),
  };
}
