import { z } from 'zod';
import { createJsonHandler, parseBody, type JsonHandler } from '../http/jsonHandler';
import { fetchAppStoreState, type AppStoreSettings } from './appStore';
import { signEntitlement } from './entitlement';
import { fetchPlayStoreState, type PlayStoreSettings } from './playStore';
import { PRODUCT_IDS, PRODUCTS } from './products';

export interface PurchaseSettings {
  appStore: AppStoreSettings;
  playStore: PlayStoreSettings;
  /** The P-256 key that signs entitlements, as PEM. */
  entitlementPrivateKey: string;
}

const receiptSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  store: z.enum(['appStore', 'playStore']),
  token: z.string().min(8).max(20_000),
});

/**
 * `POST /` with `{ productId, store, token }` returns `{ status, validUntil, entitlement }`.
 * `entitlement` is `null` unless the purchase grants access now.
 */
export function createPurchaseHandler(loadSettings: () => PurchaseSettings): JsonHandler {
  return createJsonHandler(async request => {
    const { productId, store, token } = parseBody(request, receiptSchema);
    const { appStore, playStore, entitlementPrivateKey } = loadSettings();
    const { status, validUntil } =
      store === 'appStore'
        ? await fetchAppStoreState(appStore, PRODUCTS[productId], token)
        : await fetchPlayStoreState(playStore, PRODUCTS[productId], token);

    if (status !== 'active' && status !== 'gracePeriod') {
      return { status, validUntil, entitlement: null };
    }
    if (validUntil !== null && validUntil <= Date.now()) {
      return { status: 'expired', validUntil, entitlement: null };
    }
    const entitlement = await signEntitlement(productId, validUntil, entitlementPrivateKey);
    return { status, validUntil, entitlement };
  });
}
