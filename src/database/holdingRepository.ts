import type { Holding } from '../types/statement';
import type { Database } from './database';
import { defineTable } from './table';

const holdingTable = defineTable<Holding & { accountId: string }>('holdings', {
  accountId: 'value',
  name: 'value',
  isin: 'value',
  wkn: 'value',
  quantity: 'value',
  price: 'value',
  priceCurrency: 'value',
  isPercentagePrice: 'boolean',
  priceDate: 'value',
  purchasePrice: 'value',
  valueMinor: 'value',
  currency: 'value',
});

export function listHoldings(database: Database, accountId: string): Promise<Holding[]> {
  return holdingTable.selectRows(database, 'WHERE account_id = ? ORDER BY value_minor DESC', [
    accountId,
  ]);
}

export function replaceHoldings(
  database: Database,
  accountId: string,
  holdings: readonly Holding[],
): Promise<void> {
  return database.runAtomically(async scope => {
    await scope.execute('DELETE FROM holdings WHERE account_id = ?', [accountId]);
    await holdingTable.insertRows(
      scope,
      holdings.map(holding => ({ ...holding, accountId })),
    );
  });
}
