import {
  FUNDED_ACCOUNT_TYPES,
  MAX_TRANSFER_DAYS,
  type TransferCandidate,
} from '../domain/transactions/transfers';
import type { DateRange } from '../types/primitives';
import type { TransactionId } from '../types/transaction';
import { indexById } from '../utils/collections';
import type { Database } from './database';
import { JSON_LIST } from './table';
import { listTransactionsById } from './transactionRepository';

export async function clearDetectedTransfers(database: Database): Promise<void> {
  await database.execute(
    `UPDATE transactions INDEXED BY transactions_by_date SET is_transfer = 0
     WHERE is_transfer AND NOT is_manual_transfer`,
  );
}

export async function markTransfersToOwnIbans(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<void> {
  // Banks put the account's own IBAN on fees and interest, so that one does not count.
  await database.execute(
    `UPDATE transactions INDEXED BY transactions_by_date SET is_transfer = 1
     WHERE booking_date BETWEEN ? AND ? AND NOT is_transfer AND NOT is_manual_transfer
       AND counterparty_iban IN (SELECT iban FROM accounts)
       AND counterparty_iban IS NOT (SELECT iban FROM accounts WHERE id = account_id)`,
    [startDate, endDate],
  );
}

/** Starts from the known transfers and the credits on accounts that have no IBAN. */
export async function listTransferCandidates(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<TransferCandidate[]> {
  const idPairs = await database.execute<{ sideId: TransactionId; otherId: TransactionId }>(
    `SELECT side.id AS sideId, other.id AS otherId
     FROM transactions AS side INDEXED BY transactions_by_date
     CROSS JOIN transactions AS other INDEXED BY transactions_by_date
     WHERE side.booking_date BETWEEN ? AND ?
       AND (side.is_transfer OR side.amount_minor > 0 AND side.account_id IN (
         SELECT id FROM accounts WHERE type IN ${JSON_LIST}
       ))
       AND other.booking_date BETWEEN date(side.booking_date, '-${MAX_TRANSFER_DAYS} days')
                                  AND date(side.booking_date, '+${MAX_TRANSFER_DAYS} days')
       AND other.amount_minor = -side.amount_minor
       AND other.currency = side.currency
       AND other.account_id <> side.account_id`,
    [startDate, endDate, JSON.stringify(FUNDED_ACCOUNT_TYPES)],
  );
  const transactionIds = idPairs.flatMap(({ sideId, otherId }) => [sideId, otherId]);
  const transactionsById = indexById(await listTransactionsById(database, transactionIds));
  return idPairs.flatMap(({ sideId, otherId }) => {
    const side = transactionsById.get(sideId);
    const other = transactionsById.get(otherId);
    if (!side || !other) {
      return [];
    }
    return side.amountMinor < 0 ? { debit: side, credit: other } : { debit: other, credit: side };
  });
}

export async function markDetectedTransfers(
  database: Database,
  transactionIds: readonly TransactionId[],
): Promise<void> {
  await database.execute(
    `UPDATE transactions SET is_transfer = 1
     WHERE id IN ${JSON_LIST} AND NOT is_transfer AND NOT is_manual_transfer`,
    [JSON.stringify(transactionIds)],
  );
}
