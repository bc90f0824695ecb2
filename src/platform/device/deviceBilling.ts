import { Platform } from 'react-native';
import { KontorError } from '../../domain/errors';
import { PRODUCT_IDS, type ProductId, type Receipt, type StoreProduct } from '../../types/purchase';
import type { Billing } from '../billing';
import NativeBilling from './specs/NativeBilling';

/** The same IDs as in functions/src/purchases/products.ts, which is deployed on its own. */
const PRODUCTS: Record<ProductId, { sku: string; isSubscription: boolean }> = {
  directDebit: { sku: 'app.kontor.direct_debit', isSubscription: false },
  onlineService: { sku: 'app.kontor.online_service', isSubscription: true },
};

function convertError(error: Error & { code?: string }): never {
  throw new KontorError(
    error.code === 'cancelled' ? 'common.cancelled' : 'store.unavailable',
    `NativeBilling failed: ${error.message}`,
  );
}

function buildReceipt(productId: ProductId, token: string): Receipt {
  return { productId, token, store: Platform.OS === 'ios' ? 'appStore' : 'playStore' };
}

async function findProduct(productId: ProductId): Promise<StoreProduct | null> {
  const { sku, isSubscription } = PRODUCTS[productId];
  const product = await NativeBilling.findProduct(sku, isSubscription).catch(convertError);
  return product ? { productId, price: product.price, period: product.period ?? null } : null;
}

async function listReceipts(): Promise<Receipt[]> {
  const purchases = await NativeBilling.listPurchases().catch(convertError);
  return PRODUCT_IDS.flatMap(productId => {
    const purchase = purchases.find(({ sku }) => sku === PRODUCTS[productId].sku);
    return purchase ? buildReceipt(productId, purchase.token) : [];
  });
}

export const deviceBilling: Billing = {
  listReceipts,
  manageSubscription: () => NativeBilling.openSubscriptionSettings().catch(convertError),

  async products() {
    return (await Promise.all(PRODUCT_IDS.map(findProduct))).filter(product => product !== null);
  },

  async purchase(productId) {
    const { sku, isSubscription } = PRODUCTS[productId];
    const purchase = await NativeBilling.purchaseProduct(sku, isSubscription).catch(convertError);
    if (purchase) {
      return buildReceipt(productId, purchase.token);
    }
    // Google Play issues no new token for a product that the user already owns.
    return (await listReceipts()).find(receipt => receipt.productId === productId) ?? null;
  },

  async restore() {
    await NativeBilling.syncPurchases().catch(convertError);
    return listReceipts();
  },
};
