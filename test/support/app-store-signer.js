import { generateKeyPairSync, sign } from 'node:crypto';

import jsrsasign from 'jsrsasign';

const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = '0500';

function createIdentity(name) {
  const keys = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return { name: { str: `/CN=${name}` }, ...keys };
}

/** Returns the certificate as base64 DER. */
function issueCertificate({ subject, issuer, isAuthority, markerOid }) {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: subject.name,
    issuer: issuer.name,
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: subject.publicKey,
    ext: [
      { extname: 'basicConstraints', cA: isAuthority },
      ...(markerOid ? [{ extname: markerOid, extn: ASN1_NULL }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex').toString('base64');
}

/** Creates a certificate chain shaped like Apple's. `signPayload` returns a JWS as the App Store's. */
export function createAppStoreSigner() {
  const [root, intermediate, leaf] = ['Root', 'Intermediate', 'Leaf'].map(createIdentity);
  const chain = [
    { subject: leaf, issuer: intermediate, isAuthority: false, markerOid: LEAF_MARKER_OID },
    { subject: intermediate, issuer: root, isAuthority: true, markerOid: INTERMEDIATE_MARKER_OID },
    { subject: root, issuer: root, isAuthority: true },
  ].map(issueCertificate);

  function signPayload(payload) {
    const signingInput = [{ alg: 'ES256', x5c: chain }, payload]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
    return `${signingInput}.${sign('sha256', Buffer.from(signingInput), key).toString('base64url')}`;
  }

  return { rootCertificate: chain.at(-1), signPayload };
}
