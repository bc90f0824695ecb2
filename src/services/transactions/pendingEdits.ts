import type { Database } from '../../database/database';
import { listSplitLines, saveManualCategory, saveSplitLines } from '../../database/splitRepository';
import { listBookingsStoredAfter, updateTransaction } from '../../database/transactionRepository';
import { pairPendingEntries } from '../../domain/transactions/pendingEntries';
import type { Transaction } from '../../types/transaction';

export function hasUserEdits({ isManualCategory, isManualTransfer, note }: Transaction): boolean {
  return isManualCategory || isManualTransfer || note !== '';
}

/**
 * A bank can list a booking before it drops the pending entry. The booking is then already stored
 * when `pending` vanishes, and receives its edits if the amounts are equal.
 */
export async function copyEditsToStoredBooking(
  database: Database,
  pending: Transaction,
): Promise<void> {
  const candidates = (await listBookingsStoredAfter(database, pending)).filter(
    candidate => !hasUserEdits(candidate),
  );
  const pair = pairPendingEntries([pending], candidates, false).at(0);
  const booking = candidates.find(candidate => candidate === pair?.successor);
  if (!pair || !booking) {
    return;
  }
  if (pending.hasSplits) {
    await saveSplitLines(database, booking.id, await listSplitLines(database, [pending.id]));
  } else if (pending.isManualCategory) {
    await saveManualCategory(database, [booking.id], pending.categoryId);
  }
  await updateTransaction(database, booking.id, {
    note: pending.note,
    isManualTransfer: pending.isManualTransfer,
    isTransfer: pending.isManualTransfer ? pending.isTransfer : booking.isTransfer,
    needsReview: pair.isUncertain,
  });
}
