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
