import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  SubjectAlternativeNameExtension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(5, 0);
const YEAR_MS = 365 * 86_400_000;

export interface Identity {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

export interface IdentityOptions {
  /** Without an issuer, the certificate is self-signed. */
  issuer?: Identity;
  isAuthority?: boolean;
  markerOid?: string;
  ipAddress?: string;
}

export async function createIdentity(name: string, options: IdentityOptions): Promise<Identity> {
  const { issuer, isAuthority = false, markerOid, ipAddress } = options;
  const { privateKey, publicKey } = await crypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(Date.now() - YEAR_MS),
    notAfter: new Date(Date.now() + YEAR_MS),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(markerOid ? [new Extension(markerOid, false, DER_NULL)] : []),
      ...(ipAddress
        ? [new SubjectAlternativeNameExtension([{ type: 'ip', value: ipAddress }])]
        : []),
    ],
  });
  return { certificate, privateKey };
}
