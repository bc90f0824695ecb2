import type { Timestamp } from './primitives';

export const PRODUCT_IDS = ['directDebit', 'onlineService'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface StoreProduct {
  productId: ProductId;
  /** In the store's own currency and format. */
  price: string;
  /** A subscription's ISO 8601 billing period, such as `P1Y`. */
  period: string | null;
}

export interface Receipt {
  productId: ProductId;
  store: 'appStore' | 'playStore';
  token: string;
}

export const PURCHASE_STATUSES = [
  'none',
  'pending',
  'active',
  'gracePeriod',
  'expired',
  'refunded',
] as const;

export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

/** The server's verdict on a receipt. */
export interface PurchaseVerdict {
  status: PurchaseStatus;
  /** The end of a subscription's paid or grace period. */
  validUntil: Timestamp | null;
  /** A JWT that only the server can sign. It alone unlocks the add-on. */
  entitlement: string | null;
}

/** An add-on as the screens see it. */
export interface AddOn {
  productId: ProductId;
  /** `unconfirmed`: bought, but without a valid entitlement until the server is reached again. */
  status: PurchaseStatus | 'unconfirmed';
  isUnlocked: boolean;
  validUntil: Timestamp | null;
}
