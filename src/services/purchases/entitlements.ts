import { fromBase64, fromBase64url } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { findPurchase } from '../../database/purchaseRepository';
import { isPaidStatus } from '../../domain/purchases';
import type { AddOn, ProductId } from '../../types/purchase';
import type { UnlockedContext } from '../context';

export type EntitlementContext = Pick<UnlockedContext, 'clock' | 'config' | 'crypto' | 'database'>;

/** Returns the claims of the JWT `entitlement`, or `null` unless the server has signed it. */
async function readClaims(
  { config, crypto }: EntitlementContext,
  entitlement: string,
): Promise<{ sub: string; exp: number } | null> {
  const [header, payload, signature] = entitlement.split('.');
  try {
    const isAuthentic = await crypto.verifySignature(
      fromBase64(config.entitlementPublicKey),
      utf8fromString(`${header}.${payload}`),
      fromBase64url(signature),
    );
    return isAuthentic ? JSON.parse(utf8toString(fromBase64url(payload))) : null;
  } catch {
    return null;
  }
}

/** Returns the stored entitlement to `productId` if it is valid now. Needs no network. */
export async function findEntitlement(
  context: EntitlementContext,
  productId: ProductId,
): Promise<string | null> {
  const entitlement = (await findPurchase(context.database, productId))?.entitlement;
  if (!entitlement) {
    return null;
  }
  const claims = await readClaims(context, entitlement);
  const isValid = claims?.sub === productId && claims.exp * 1000 > context.clock.getTimestamp();
  return isValid ? entitlement : null;
}

export async function loadAddOn(context: EntitlementContext, productId: ProductId): Promise<AddOn> {
  const { status = 'none', validUntil = null } =
    (await findPurchase(context.database, productId)) ?? {};
  const isUnlocked = (await findEntitlement(context, productId)) !== null;
  return {
    productId,
    status: isPaidStatus(status) && !isUnlocked ? 'unconfirmed' : status,
    isUnlocked,
    validUntil,
  };
}
