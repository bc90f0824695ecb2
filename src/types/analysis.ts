import type { CurrencyCode } from './primitives';
import type { MoneyFlow } from './transaction';

/** The sum of the lines of one flow that share `key`, in the default currency. */
export interface LineTotal<Key> {
  key: Key;
  flow: MoneyFlow;
  amountMinor: number;
  transactionCount: number;
  /** Transactions that are left out of `amountMinor` because their rate is missing. */
  unconvertedCount: number;
}

/** The key is the category's ID, or `null` for uncategorised lines. */
export type CategoryTotal = LineTotal<string | null>;

/** Signed sums. Together they are the sum of all transactions. */
export type FlowTotals = Record<MoneyFlow, number>;

export interface Analysis {
  currency: CurrencyCode;
  /** The largest magnitude first. */
  categoryTotals: CategoryTotal[];
  flowTotals: FlowTotals;
}
