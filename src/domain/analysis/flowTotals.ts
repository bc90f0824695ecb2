import type { CategoryTotal, FlowTotals } from '../../types/analysis';
import type { MoneyFlow } from '../../types/transaction';
import { sumAmounts } from '../money';

export function selectFlow(totals: readonly CategoryTotal[], flow: MoneyFlow): CategoryTotal[] {
  return totals.filter(total => total.flow === flow);
}

export function sumByFlow(totals: readonly CategoryTotal[]): FlowTotals {
  return {
    income: sumAmounts(selectFlow(totals, 'income')),
    expense: sumAmounts(selectFlow(totals, 'expense')),
    transfer: sumAmounts(selectFlow(totals, 'transfer')),
  };
}

/** Returns the total whose slice of a pie contains `turn`, a clockwise fraction from the top. */
export function findSliceAt(
  totals: readonly CategoryTotal[],
  turn: number,
): CategoryTotal | undefined {
  const sumMinor = sumAmounts(totals);
  return totals.find((_total, index) => sumAmounts(totals.slice(0, index + 1)) / sumMinor > turn);
}
