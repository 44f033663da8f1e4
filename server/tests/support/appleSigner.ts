import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

async function issueCertificate(name: string, { issuer, markerOid, isAuthority }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const markers = markerOid ? [new Extension(markerOid, false, ASN1_NULL)] : [];
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new BasicConstraintsExtension(isAuthority), ...markers],
  });
  return { keys, certificate };
}

/** Signs payloads as the App Store does, under a new root certificate. */
export async function createAppleSigner() {
  const root = await issueCertificate('Root', { isAuthority: true });
  const intermediate = await issueCertificate('Intermediate', {
    issuer: root,
    markerOid: INTERMEDIATE_MARKER_OID,
    isAuthority: true,
  });
  const leaf = await issueCertificate('Leaf', {
    issuer: intermediate,
    markerOid: LEAF_MARKER_OID,
    isAuthority: false,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload: object) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
