import type { PurchaseState } from '../../../functions/src/purchases/products';

/** One purchase, which both fake store APIs report in their own terms. */
export interface FakePurchase {
  /** The App Store's transaction ID and Google Play's purchase token. */
  id: string;
  applicationId: string;
  sku: string;
  status: PurchaseState['status'];
  environment: 'Production' | 'Sandbox';
  /** Set for a subscription. In the grace period it is that period's end. */
  expiresAt?: number;
  isAcknowledged: boolean;
}

export type FakePurchases = Map<string, FakePurchase>;
