import type { FlowTotals, LineTotal } from '../../types/analysis';
import type { MoneyFlow } from '../../types/transaction';
import { sumAmounts } from '../money';

export function selectFlow<Key>(
  totals: readonly LineTotal<Key>[],
  flow: MoneyFlow,
): LineTotal<Key>[] {
  return totals.filter(total => total.flow === flow);
}

export function sumByFlow<Key>(totals: readonly LineTotal<Key>[]): FlowTotals {
  return {
    income: sumAmounts(selectFlow(totals, 'income')),
    expense: sumAmounts(selectFlow(totals, 'expense')),
    transfer: sumAmounts(selectFlow(totals, 'transfer')),
  };
}

/** Returns the total whose slice of a pie contains `turn`, a clockwise fraction from the top. */
export function findSliceAt<Key>(
  totals: readonly LineTotal<Key>[],
  turn: number,
): LineTotal<Key> | undefined {
  const sumMinor = sumAmounts(totals);
  return totals.find((_total, index) => sumAmounts(totals.slice(0, index + 1)) / sumMinor > turn);
}
