import type { Analysis, CategoryTotal } from '../../types/analysis';
import { sumAmounts } from '../money';
import { selectFlow } from './flowTotals';

const MAX_SOURCE_COUNT = 3;
const MAX_TARGET_COUNT = 6;

/** One band of the money-flow diagram. `amountMinor` is a magnitude. */
export type FlowBand = { amountMinor: number } & (
  { kind: 'category'; categoryId: string | null } | { kind: 'other' | 'surplus' | 'deficit' }
);

/** Keeps the largest categories and merges the rest into one band. */
function buildBands(totals: readonly CategoryTotal[], maxBandCount: number): FlowBand[] {
  const bands = totals
    .filter(total => total.amountMinor !== 0)
    .map((total): FlowBand => ({
      kind: 'category',
      categoryId: total.categoryId,
      amountMinor: Math.abs(total.amountMinor),
    }));
  if (bands.length <= maxBandCount) {
    return bands;
  }
  const keptCount = maxBandCount - 1;
  return [
    ...bands.slice(0, keptCount),
    { kind: 'other', amountMinor: sumAmounts(bands.slice(keptCount)) },
  ];
}

/** Both sides have the same sum: a surplus is a target and a deficit is a source. */
export function buildMoneyFlow({ categoryTotals, flowTotals }: Analysis): {
  sources: FlowBand[];
  targets: FlowBand[];
} {
  const sources = buildBands(selectFlow(categoryTotals, 'income'), MAX_SOURCE_COUNT);
  const targets = buildBands(selectFlow(categoryTotals, 'expense'), MAX_TARGET_COUNT);
  const balanceMinor = flowTotals.income + flowTotals.expense;
  if (balanceMinor > 0) {
    targets.push({ kind: 'surplus', amountMinor: balanceMinor });
  } else if (balanceMinor < 0) {
    sources.push({ kind: 'deficit', amountMinor: -balanceMinor });
  }
  return { sources, targets };
}
