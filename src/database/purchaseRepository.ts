import type { ProductId, PurchaseVerdict, Receipt } from '../types/purchase';
import type { Database } from './database';
import { defineTable } from './table';

/** The last verdict on a receipt. */
export interface Purchase extends PurchaseVerdict {
  id: ProductId;
  receipt: Receipt;
}

const purchaseTable = defineTable<Purchase>('purchases', {
  id: 'value',
  status: 'value',
  validUntil: 'value',
  entitlement: 'value',
  receipt: 'json',
});

export function findPurchase(database: Database, productId: ProductId): Promise<Purchase | null> {
  return purchaseTable.findRow(database, productId);
}

export function savePurchase(database: Database, purchase: Purchase): Promise<void> {
  return database.runAtomically(async scope => {
    await purchaseTable.deleteRow(scope, purchase.id);
    await purchaseTable.insertRows(scope, [purchase]);
  });
}
