import type { Database } from '../../database/database';
import { listSplitLines, saveSplitLines } from '../../database/splitRepository';
import { updateTransaction } from '../../database/transactionRepository';
import type { RuleMatcher } from '../../domain/rules';
import type { Booking, Transaction } from '../../types/transaction';
import { buildNewTransaction } from './newTransaction';

/**
 * Writes `booking` over `transaction` and keeps the user's category, note and splits. If a split
 * transaction's amount changes, the difference becomes an uncategorised line.
 */
export async function replaceBooking(
  database: Database,
  transaction: Transaction,
  booking: Booking,
  findRule: RuleMatcher,
): Promise<void> {
  const { id, accountId, isManualCategory, hasSplits } = transaction;
  const differenceMinor = booking.amountMinor - transaction.amountMinor;
  if (hasSplits && differenceMinor !== 0) {
    const lines = await listSplitLines(database, [id]);
    await updateTransaction(database, id, { ...booking, hasSplits: false });
    await saveSplitLines(database, id, [
      ...lines,
      { categoryId: null, amountMinor: differenceMinor, note: '' },
    ]);
  } else if (isManualCategory) {
    await updateTransaction(database, id, booking);
  } else {
    const { categoryId, ruleId } = buildNewTransaction(accountId, booking, findRule);
    await updateTransaction(database, id, { ...booking, categoryId, ruleId });
  }
}
