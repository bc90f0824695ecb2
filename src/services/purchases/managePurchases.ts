import { findPurchase, savePurchase } from '../../database/purchaseRepository';
import { hasErrorCode } from '../../domain/errors';
import {
  PRODUCT_IDS,
  type AddOn,
  type ProductId,
  type PurchaseVerdict,
  type Receipt,
} from '../../types/purchase';
import type { UnlockedContext } from '../context';
import { loadAddOn, type EntitlementContext } from './entitlements';

export type PurchaseContext = EntitlementContext &
  Pick<UnlockedContext, 'billing' | 'log' | 'purchaseVerifier' | 'session'>;

const DISOWNED: PurchaseVerdict = { status: 'none', validUntil: null, entitlement: null };
const UNCONFIRMED: PurchaseVerdict = { status: 'active', validUntil: null, entitlement: null };

function saveVerdict(
  { database }: PurchaseContext,
  receipt: Receipt,
  verdict: PurchaseVerdict,
): Promise<void> {
  return savePurchase(database, { ...verdict, id: receipt.productId, receipt });
}

/** An outage rejects and leaves the stored entitlement as it is. */
async function verifyReceipt(context: PurchaseContext, receipt: Receipt): Promise<void> {
  try {
    await saveVerdict(context, receipt, await context.purchaseVerifier.verifyPurchase(receipt));
  } catch (error) {
    if (!hasErrorCode(error, 'store.invalidReceipt')) {
      throw error;
    }
    await saveVerdict(context, receipt, DISOWNED);
  }
}

/** A store stops listing an expired or refunded purchase, so the stored receipt is the fallback. */
async function verifyProduct(
  context: PurchaseContext,
  productId: ProductId,
  storeReceipts: Receipt[],
): Promise<AddOn> {
  const receipt =
    storeReceipts.find(candidate => candidate.productId === productId) ??
    (await findPurchase(context.database, productId))?.receipt;
  if (receipt) {
    await verifyReceipt(context, receipt);
  }
  return loadAddOn(context, productId);
}

async function verifyProducts(
  context: PurchaseContext,
  storeReceipts: Receipt[],
): Promise<AddOn[]> {
  const verifications = PRODUCT_IDS.map(productId =>
    verifyProduct(context, productId, storeReceipts),
  );
  // One product's failure is reported only after the other's verdict is stored.
  await Promise.allSettled(verifications);
  return Promise.all(verifications);
}

/** Replaces the entitlements with fresh ones. Without any receipt it contacts no server. */
export async function renewEntitlements(context: PurchaseContext): Promise<AddOn[]> {
  const storeReceipts = await context.billing.listReceipts().catch(error => {
    context.log.recordError('listReceipts', error);
    return [];
  });
  return verifyProducts(context, storeReceipts);
}

export function purchaseAddOn(context: PurchaseContext, productId: ProductId): Promise<AddOn> {
  return context.session.suspendAutoLock(async () => {
    const receipt = await context.billing.purchase(productId);
    if (!receipt) {
      return { productId, status: 'pending', isUnlocked: false, validUntil: null };
    }
    // The user has paid, so the Store must not offer the add-on again if the check fails.
    await saveVerdict(context, receipt, UNCONFIRMED);
    return verifyProduct(context, productId, [receipt]);
  });
}

export function restorePurchases(context: PurchaseContext): Promise<AddOn[]> {
  return context.session.suspendAutoLock(async () =>
    verifyProducts(context, await context.billing.restore()),
  );
}

export async function manageSubscription(context: PurchaseContext): Promise<void> {
  await context.session.suspendAutoLock(() => context.billing.manageSubscription());
  await renewEntitlements(context);
}
