import type { ProductId, Receipt, StoreProduct } from '../types/purchase';

/** The app store's billing. A dialog that the user dismisses rejects with `common.cancelled`. */
export interface Billing {
  /** Returns the add-ons that the store offers. */
  products(): Promise<StoreProduct[]>;
  /** Returns `null` if the purchase awaits an approval and has no receipt yet. */
  purchase(productId: ProductId): Promise<Receipt | null>;
  /** Reloads the receipts of the user's store account, which may ask for its password. */
  restore(): Promise<Receipt[]>;
  /** Returns the receipts that the phone knows, without any dialog. */
  listReceipts(): Promise<Receipt[]>;
  /** Opens the store's page for cancelling a subscription or changing its payment. */
  manageSubscription(): Promise<void>;
}
