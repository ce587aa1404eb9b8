import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { KeyObject, type webcrypto } from 'node:crypto';
import { signJwt } from './jwt';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([0x05, 0x00]);
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';

type Certificate = { subject: string; privateKey: webcrypto.CryptoKey; base64: string };

export type AppleSigner = { rootCertificate: string; signPayload: (payload: object) => string };

/** Without an `issuer` the certificate is self-signed. */
async function generateCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: Certificate,
): Promise<Certificate> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { subject, privateKey, base64: certificate.toString('base64') };
}

/** Generates a certificate chain with the extensions that Apple's library requires. */
export async function createAppleSigner(): Promise<AppleSigner> {
  const authority = new BasicConstraintsExtension(true);
  const root = await generateCertificate('CN=Test root', [authority]);
  const intermediateExtensions = [authority, new Extension(APPLE_INTERMEDIATE_OID, false, ASN1_NULL)];
  const intermediate = await generateCertificate('CN=Test intermediate', intermediateExtensions, root);
  const leaf = await generateCertificate(
    'CN=Test leaf',
    [new Extension(APPLE_LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const header = { alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] };
  return {
    rootCertificate: root.base64,
    signPayload: payload => signJwt(header, payload, KeyObject.from(leaf.privateKey)),
  };
}
