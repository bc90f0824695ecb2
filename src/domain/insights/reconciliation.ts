import type { DateRange, IsoDate } from '../../types/primitives';
import type { Transaction, TransactionId } from '../../types/transaction';
import { isBankDay } from '../bankCalendar';
import { sumAmounts } from '../money';

export interface BalanceSnapshot {
  date: IsoDate;
  balanceMinor: number;
  /** The highest ID that was stored when the bank reported the balance. */
  lastTransactionId: TransactionId;
  /** The entries that were not yet booked then. */
  pendingTransactionIds: TransactionId[];
}

export type BookedAmount = Pick<Transaction, 'id' | 'bookingDate' | 'amountMinor'>;

export type Reconciliation =
  | { status: 'unchecked' | 'matched' }
  /** `missingMinor` is the sum of the bookings that Kontor lacks. */
  | ({ status: 'gap'; missingMinor: number } & DateRange);

/**
 * Returns the balance minus the bookings that it includes. It is the same for all snapshots unless
 * a booking is missing. A balance includes what was booked by then. Of the bookings stored later it
 * normally includes those of earlier days; the other two results cover an import that completes
 * the snapshot's own day, and a card entry that the bank booked late under an earlier date.
 */
function listOffsets(snapshot: BalanceSnapshot, bookings: readonly BookedAmount[]): number[] {
  const wasBooked = (id: TransactionId): boolean =>
    id <= snapshot.lastTransactionId && !snapshot.pendingTransactionIds.includes(id);
  const inclusionRules = [
    (date: IsoDate) => date < snapshot.date,
    (date: IsoDate) => date <= snapshot.date,
    () => false,
  ];
  return inclusionRules.map(
    includesDate =>
      snapshot.balanceMinor -
      sumAmounts(
        bookings.filter(({ id, bookingDate }) => wasBooked(id) || includesDate(bookingDate)),
      ),
  );
}

/** Checks that `bookings` lead from the first to the last of `snapshots`, which are in date order. */
export function reconcileBalances(
  snapshots: readonly BalanceSnapshot[],
  bookings: readonly BookedAmount[],
): Reconciliation {
  if (snapshots.length < 2) {
    return { status: 'unchecked' };
  }
  const firstOffsets = listOffsets(snapshots[0], bookings);
  const lastOffsets = listOffsets(snapshots[snapshots.length - 1], bookings);
  if (lastOffsets.some(offset => firstOffsets.includes(offset))) {
    return { status: 'matched' };
  }
  if (!isBankDay(snapshots[snapshots.length - 1].date)) {
    // The balance of a closing day can include bookings that are listed only on the next bank day.
    const earlierResult = reconcileBalances(snapshots.slice(0, -1), bookings);
    return earlierResult.status === 'gap' ? earlierResult : { status: 'unchecked' };
  }
  const offsets = snapshots.map(snapshot => listOffsets(snapshot, bookings)[0]);
  const startIndex = offsets.lastIndexOf(firstOffsets[0]);
  return {
    status: 'gap',
    missingMinor: lastOffsets[0] - firstOffsets[0],
    startDate: snapshots[startIndex].date,
    endDate: snapshots[offsets.indexOf(lastOffsets[0], startIndex)].date,
  };
}
