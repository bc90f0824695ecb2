import type { IsoDate } from '../../types/primitives';
import type { TransactionListItem } from '../../types/transaction';
import { groupBy } from '../../utils/collections';

export type TransactionListEntry =
  | { kind: 'day'; key: string; date: IsoDate; totalMinor: number | null }
  | { kind: 'row'; key: string; item: TransactionListItem; isFirst: boolean; isLast: boolean };

/**
 * Puts a header before each day. A day has no total if a rate is missing, or if it is the last one
 * and `hasNextPage` is set, because more of its rows may follow.
 */
export function buildListEntries(
  items: readonly TransactionListItem[],
  hasNextPage: boolean,
): TransactionListEntry[] {
  const days = [...groupBy(items, item => item.bookingDate)];
  return days.flatMap(([date, dayItems], dayIndex): TransactionListEntry[] => {
    const isComplete = !hasNextPage || dayIndex < days.length - 1;
    const hasTotal = isComplete && dayItems.every(item => item.convertedMinor !== null);
    const totalMinor = dayItems.reduce((total, item) => total + (item.convertedMinor ?? 0), 0);
    return [
      { kind: 'day', key: date, date, totalMinor: hasTotal ? totalMinor : null },
      ...dayItems.map((item, index) => ({
        kind: 'row' as const,
        key: String(item.id),
        item,
        isFirst: index === 0,
        isLast: index === dayItems.length - 1,
      })),
    ];
  });
}
