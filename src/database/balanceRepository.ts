import type { BalanceSnapshot, BookedAmount } from '../domain/insights/reconciliation';
import type { Account } from '../types/account';
import type { IsoDate, Money, Timestamp } from '../types/primitives';
import { updateAccount } from './accountRepository';
import type { Database } from './database';
import { defineTable, JSON_LIST } from './table';

export interface BankBalance extends Partial<Pick<Account, 'availableMinor' | 'creditLineMinor'>> {
  /** The booked balance. */
  balanceMinor: number;
  /** The day on which the balance was valid. */
  date: IsoDate;
  fetchedAt: Timestamp;
}

const snapshotTable = defineTable<BalanceSnapshot>('balance_snapshots', {
  date: 'value',
  balanceMinor: 'value',
  lastTransactionId: 'value',
  pendingTransactionIds: 'json',
});

/**
 * Stores the balance on the account and as the snapshot of its day. Call it after importing the
 * transactions of the same fetch: `last_transaction_id` tells the bookings that the balance
 * includes from those that arrive later on the same day.
 */
export function saveBankBalance(
  database: Database,
  accountId: string,
  balance: BankBalance,
): Promise<void> {
  const { date, fetchedAt, ...amounts } = balance;
  return database.runAtomically(async scope => {
    await updateAccount(scope, accountId, { ...amounts, balanceUpdatedAt: fetchedAt });
    // A day keeps its latest snapshot; the account's very first one is the start of all checks.
    await scope.execute(
      `DELETE FROM balance_snapshots WHERE account_id = ?1 AND date = ?2
         AND id > (SELECT min(id) FROM balance_snapshots WHERE account_id = ?1)`,
      [accountId, date],
    );
    await scope.execute(
      `INSERT INTO balance_snapshots
         (account_id, date, balance_minor, last_transaction_id, pending_transaction_ids)
       SELECT ?1, ?2, ?3, (SELECT coalesce(max(id), 0) FROM transactions), json_group_array(id)
       FROM transactions WHERE account_id = ?1 AND status = 'pending'`,
      [accountId, date, balance.balanceMinor],
    );
  });
}

export function listSnapshots(database: Database, accountId: string): Promise<BalanceSnapshot[]> {
  return snapshotTable.selectRows(database, 'WHERE account_id = ? ORDER BY id', [accountId]);
}

/** Makes the latest balance the start of all further checks. */
export async function deleteEarlierSnapshots(database: Database, accountId: string): Promise<void> {
  await database.execute(
    `DELETE FROM balance_snapshots WHERE account_id = ?1
       AND id < (SELECT max(id) FROM balance_snapshots WHERE account_id = ?1)`,
    [accountId],
  );
}

export function listBookedAmounts(
  database: Database,
  accountId: string,
  startDate: IsoDate,
): Promise<BookedAmount[]> {
  return database.execute(
    `SELECT id, booking_date AS bookingDate, amount_minor AS amountMinor FROM transactions
     WHERE account_id = ? AND status = 'booked' AND booking_date >= ?`,
    [accountId, startDate],
  );
}

/** Returns the booked sum of the accounts for each day after `date`, per currency. */
export function sumDaysAfter(
  database: Database,
  accountIds: readonly string[],
  date: IsoDate,
): Promise<(Money & { date: IsoDate })[]> {
  return database.execute(
    `SELECT booking_date AS date, currency, sum(amount_minor) AS amountMinor
     FROM transactions INDEXED BY transactions_by_date
     WHERE booking_date > ? AND status = 'booked' AND account_id IN ${JSON_LIST}
     GROUP BY booking_date, currency`,
    [date, JSON.stringify(accountIds)],
  );
}
