import { SignJWT, type JWTPayload } from 'jose';
import { createHash } from 'node:crypto';
import { createIdentity, type IdentityOptions } from '../certificates';
import type { FakePurchase } from './fakePurchase';

export interface AppleSigner {
  rootFingerprint: string;
  /** `defects` make the certificates of this one signature differ from Apple's. */
  signPayload(
    payload: JWTPayload,
    defects?: { intermediate?: IdentityOptions; leaf?: IdentityOptions },
  ): Promise<string>;
}

export function buildTransactionPayload(purchase: FakePurchase): JWTPayload {
  return {
    transactionId: purchase.id,
    originalTransactionId: purchase.id,
    bundleId: purchase.applicationId,
    productId: purchase.sku,
    environment: purchase.environment,
    expiresDate: purchase.status === 'gracePeriod' ? Date.now() - 1000 : purchase.expiresAt,
    revocationDate: purchase.status === 'refunded' ? Date.now() : undefined,
  };
}

/** Signs with a chain shaped like Apple's, under a generated root. */
export async function createAppleSigner(): Promise<AppleSigner> {
  const root = await createIdentity('Fake Root', { isAuthority: true });
  return {
    rootFingerprint: createHash('sha256')
      .update(new Uint8Array(root.certificate.rawData))
      .digest('hex'),
    async signPayload(payload, defects = {}) {
      const intermediate = await createIdentity('Fake Intermediate', {
        issuer: root,
        isAuthority: true,
        markerOid: '1.2.840.113635.100.6.2.1',
        ...defects.intermediate,
      });
      const leaf = await createIdentity('Fake Receipt Signing', {
        issuer: intermediate,
        markerOid: '1.2.840.113635.100.6.11.1',
        ...defects.leaf,
      });
      const x5c = [leaf, intermediate, root].map(({ certificate }) =>
        certificate.toString('base64'),
      );
      return new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey);
    },
  };
}
