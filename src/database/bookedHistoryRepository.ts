import { addDays } from '../domain/dates';
import type { Account } from '../types/account';
import type { DateRange, IsoDate } from '../types/primitives';
import type { Transaction, TransactionCursor } from '../types/transaction';
import type { Database } from './database';
import { JSON_LIST } from './table';
import { selectTransactions } from './transactionRepository';

export interface BookedTotals {
  transactionCount: number;
  /** The sum of the transactions in the account's currency. */
  amountMinor: number;
  foreignCurrencyCount: number;
}

const BOOKED_CONDITION = "account_id = ? AND status = 'booked'";
const PAGE_SIZE = 500;

export async function findFirstBookingDate(
  database: Database,
  accountId: string,
): Promise<IsoDate | null> {
  const [{ date }] = await database.execute<{ date: IsoDate | null }>(
    `SELECT min(booking_date) AS date FROM transactions WHERE ${BOOKED_CONDITION}`,
    [accountId],
  );
  return date;
}

/** Returns the next booked transactions after `cursor`, oldest first. */
export function listBookedPage(
  database: Database,
  accountId: string,
  { startDate, endDate }: DateRange,
  cursor: TransactionCursor = { bookingDate: startDate, id: 0 },
): Promise<Transaction[]> {
  return selectTransactions(
    database,
    `WHERE ${BOOKED_CONDITION} AND booking_date BETWEEN ? AND ? AND (booking_date, id) > (?, ?)
      ORDER BY booking_date, id LIMIT ${PAGE_SIZE}`,
    [accountId, cursor.bookingDate, endDate, cursor.bookingDate, cursor.id],
  );
}

export async function getBookedTotals(
  database: Database,
  { id, currency }: Account,
  { startDate, endDate }: DateRange,
): Promise<BookedTotals> {
  const [totals] = await database.execute<BookedTotals>(
    `SELECT count(*) AS transactionCount,
        coalesce(sum(amount_minor) FILTER (WHERE currency = ?), 0) AS amountMinor,
        count(*) FILTER (WHERE currency <> ?) AS foreignCurrencyCount
      FROM transactions WHERE ${BOOKED_CONDITION} AND booking_date BETWEEN ? AND ?`,
    [currency, currency, id, startDate, endDate],
  );
  return totals;
}

/** Stores the balance at the end of `date`, as a snapshot before the next day's first booking. */
export async function saveClosingBalance(
  database: Database,
  accountId: string,
  date: IsoDate,
  balanceMinor: number,
): Promise<void> {
  await database.execute(
    `INSERT OR IGNORE INTO balance_snapshots (account_id, date, balance_minor, last_transaction_id)
      VALUES (?, ?, ?, 0)`,
    [accountId, addDays(date, 1), balanceMinor],
  );
}

/** A balance that includes the bookings before `date`, and those up to `lastTransactionId`. */
interface KnownBalance {
  balanceMinor: number;
  date: IsoDate;
  lastTransactionId: number;
  /** The IDs up to `lastTransactionId` that were not yet booked, as a JSON array. */
  pendingIdList: string;
}

/** Prefers the next closing balance of an imported file to the bank's latest balance. */
async function findKnownBalance(
  database: Database,
  account: Account,
  date: IsoDate,
): Promise<KnownBalance | undefined> {
  if (account.isManual) {
    return {
      balanceMinor: account.openingBalanceMinor,
      date: '',
      lastTransactionId: 0,
      pendingIdList: '[]',
    };
  }
  const snapshots = await database.execute<KnownBalance>(
    `SELECT balance_minor AS balanceMinor, date, last_transaction_id AS lastTransactionId,
        pending_transaction_ids AS pendingIdList
      FROM balance_snapshots WHERE account_id = ? ORDER BY date`,
    [account.id],
  );
  return (
    snapshots.find(snapshot => snapshot.lastTransactionId === 0 && snapshot.date > date) ??
    snapshots.pop()
  );
}

/** Returns the balance at the start of `date`, or `null` if no balance was ever reported. */
export async function findOpeningBalance(
  database: Database,
  account: Account,
  date: IsoDate,
): Promise<number | null> {
  const known = await findKnownBalance(database, account, date);
  if (!known) {
    return null;
  }
  const [sums] = await database.execute<{ earlierMinor: number; includedMinor: number }>(
    `SELECT coalesce(sum(amount_minor) FILTER (WHERE booking_date < ?), 0) AS earlierMinor,
        coalesce(sum(amount_minor) FILTER (
          WHERE booking_date < ? OR (id <= ? AND id NOT IN ${JSON_LIST})
        ), 0) AS includedMinor
      FROM transactions WHERE ${BOOKED_CONDITION} AND currency = ?`,
    [date, known.date, known.lastTransactionId, known.pendingIdList, account.id, account.currency],
  );
  return known.balanceMinor - sums.includedMinor + sums.earlierMinor;
}
