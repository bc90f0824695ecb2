/** The iOS bundle ID and the Android package name. */
export const APPLICATION_ID = 'app.kontor';

export const PRODUCT_IDS = ['directDebit', 'onlineService'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  /** The product ID in App Store Connect and in the Play Console. */
  sku: string;
  isSubscription: boolean;
}

export const PRODUCTS: Record<ProductId, Product> = {
  directDebit: { sku: 'app.kontor.direct_debit', isSubscription: false },
  onlineService: { sku: 'app.kontor.online_service', isSubscription: true },
};

/** A purchase as its store reports it now. */
export interface PurchaseState {
  status: 'active' | 'gracePeriod' | 'pending' | 'expired' | 'refunded';
  /** The end of a subscription's paid or grace period, in epoch milliseconds. */
  validUntil: number | null;
}
