import 'reflect-metadata';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { decodeJwt, decodeProtectedHeader, importX509, jwtVerify } from 'jose';
import { createHash } from 'node:crypto';

/** The extensions with which Apple marks its receipt-signing certificate and that one's issuer. */
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';

const CHAIN_LENGTH = 3;

/** Returns the SHA-256 hash of `certificate` in lower-case hexadecimal. */
function computeFingerprint(certificate: X509Certificate): string {
  return createHash('sha256').update(new Uint8Array(certificate.rawData)).digest('hex');
}

async function isTrustedChain(
  chain: X509Certificate[],
  rootFingerprint: string,
  date: Date,
): Promise<boolean> {
  const [leaf, intermediate, root] = chain;
  return (
    chain.length === CHAIN_LENGTH &&
    computeFingerprint(root) === rootFingerprint &&
    chain.every(({ notBefore, notAfter }) => notBefore <= date && date <= notAfter) &&
    leaf.getExtension(LEAF_MARKER_OID) !== null &&
    intermediate.getExtension(INTERMEDIATE_MARKER_OID) !== null &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
    (await intermediate.verify({ publicKey: root, signatureOnly: true })) &&
    (await leaf.verify({ publicKey: intermediate, signatureOnly: true }))
  );
}

/** Returns the payload of `jws`, or `null` unless it is signed under the pinned root certificate. */
export async function readSignedPayload(
  jws: string,
  rootFingerprint: string,
): Promise<object | null> {
  try {
    const chain = (decodeProtectedHeader(jws).x5c ?? []).map(der => new X509Certificate(der));
    const signedDate = new Date(Number(decodeJwt(jws).signedDate));
    if (!(await isTrustedChain(chain, rootFingerprint, signedDate))) {
      return null;
    }
    const leafKey = await importX509(chain[0].toString('pem'), 'ES256');
    return (await jwtVerify(jws, leafKey, { algorithms: ['ES256'] })).payload;
  } catch {
    return null;
  }
}
