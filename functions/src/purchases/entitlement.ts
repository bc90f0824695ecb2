import { jwtVerify, SignJWT } from 'jose';
import { createPrivateKey, createPublicKey } from 'node:crypto';
import { RequestError } from '../http/requestError';
import type { ProductId } from './products';

/** Bounds how long a refunded purchase stays usable on a phone that never renews. */
const MAX_LIFETIME_MS = 30 * 86_400_000;

/** Returns an ES256 JWT with `productId` as its subject. `privateKey` is PEM. */
export function signEntitlement(
  productId: ProductId,
  validUntil: number | null,
  privateKey: string,
): Promise<string> {
  const expiresAt = Math.min(validUntil ?? Infinity, Date.now() + MAX_LIFETIME_MS);
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256' })
    .setSubject(productId)
    .setExpirationTime(Math.floor(expiresAt / 1000))
    .sign(createPrivateKey(privateKey));
}

/** Throws unless `entitlement` is valid for `productId`. `publicKey` is base64 SPKI. */
export async function requireEntitlement(
  entitlement: string,
  productId: ProductId,
  publicKey: string,
): Promise<void> {
  const key = createPublicKey({
    key: Buffer.from(publicKey, 'base64'),
    format: 'der',
    type: 'spki',
  });
  try {
    await jwtVerify(entitlement, key, {
      algorithms: ['ES256'],
      subject: productId,
      requiredClaims: ['exp'],
    });
  } catch {
    throw new RequestError('entitlementRefused', `entitlement is not valid for ${productId}`);
  }
}
