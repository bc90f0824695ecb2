import type { CurrencyCode } from './primitives';
import type { MoneyFlow } from './transaction';

/** The sum of the lines of one category and flow, in the default currency. */
export interface CategoryTotal {
  /** `null` for uncategorised lines. */
  categoryId: string | null;
  flow: MoneyFlow;
  amountMinor: number;
  transactionCount: number;
  /** Transactions that are left out of `amountMinor` because their rate is missing. */
  unconvertedCount: number;
}

/** Signed sums. Together they are the sum of all transactions. */
export type FlowTotals = Record<MoneyFlow, number>;

export interface Analysis {
  currency: CurrencyCode;
  /** The largest magnitude first. */
  categoryTotals: CategoryTotal[];
  flowTotals: FlowTotals;
}
