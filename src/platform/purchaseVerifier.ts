import type { PurchaseVerdict, Receipt } from '../types/purchase';

export interface PurchaseVerifier {
  /** Rejects with `store.invalidReceipt` if the store disowns `receipt`; any other failure is an outage. */
  verifyPurchase(receipt: Receipt): Promise<PurchaseVerdict>;
}
