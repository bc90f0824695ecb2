import type { Account } from '../types/account';
import type { IsoDate, Timestamp } from '../types/primitives';
import { updateAccount } from './accountRepository';
import type { Database } from './database';

export interface BankBalance extends Partial<Pick<Account, 'availableMinor' | 'creditLineMinor'>> {
  /** The booked balance. */
  balanceMinor: number;
  /** The day on which the balance was valid. */
  date: IsoDate;
  fetchedAt: Timestamp;
}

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
    await scope.execute(
      `INSERT OR REPLACE INTO balance_snapshots (account_id, date, balance_minor, last_transaction_id)
       VALUES (?, ?, ?, (SELECT coalesce(max(id), 0) FROM transactions))`,
      [accountId, date, balance.balanceMinor],
    );
  });
}
