import { KontorError } from '../domain/errors';
import type { ComparableBooking } from '../domain/transactions/duplicates';
import { buildSearchText } from '../domain/transactions/searchText';
import type { DateRange, IsoDate } from '../types/primitives';
import type { Transaction, TransactionId } from '../types/transaction';
import type { Database } from './database';
import { defineTable, JSON_LIST, type ColumnKinds } from './table';

export type TransactionFields = Omit<Transaction, 'id'>;

/** `searchText` is the result of `buildSearchText`. */
export type NewTransaction = TransactionFields & { searchText: string };

const FIELD_COLUMNS: ColumnKinds<TransactionFields> = {
  accountId: 'value',
  bookingDate: 'value',
  valueDate: 'value',
  amountMinor: 'value',
  currency: 'value',
  status: 'value',
  source: 'value',
  counterpartyName: 'value',
  counterpartyIban: 'value',
  counterpartyBic: 'value',
  purpose: 'value',
  bookingText: 'value',
  bankReference: 'value',
  endToEndId: 'value',
  batchReference: 'value',
  mandateId: 'value',
  creditorId: 'value',
  returnReason: 'value',
  originalAmount: 'json',
  categoryId: 'value',
  ruleId: 'value',
  isManualCategory: 'boolean',
  hasSplits: 'boolean',
  isTransfer: 'boolean',
  isManualTransfer: 'boolean',
  needsReview: 'boolean',
  note: 'value',
};

const comparableTable = defineTable<ComparableBooking>('transactions', {
  bookingDate: 'value',
  amountMinor: 'value',
  currency: 'value',
  source: 'value',
  bankReference: 'value',
  counterpartyName: 'value',
  purpose: 'value',
});

// SQLite assigns `id`, and `search_text` is only ever read by SQL.
const readableTable = defineTable<Transaction>('transactions', { id: 'value', ...FIELD_COLUMNS });
const writableTable = defineTable<NewTransaction>('transactions', {
  ...FIELD_COLUMNS,
  searchText: 'value',
});

/** For other repositories; see `Table.selectRows`. */
export const selectTransactions = readableTable.selectRows;

export async function getTransaction(
  database: Database,
  transactionId: TransactionId,
): Promise<Transaction> {
  const transaction = await readableTable.findRow(database, transactionId);
  if (!transaction) {
    throw new KontorError('transactions.notFound', `no transaction with ID ${transactionId}`);
  }
  return transaction;
}

export function listTransactionsById(
  database: Database,
  transactionIds: readonly TransactionId[],
): Promise<Transaction[]> {
  return selectTransactions(database, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(transactionIds)]);
}

export function listPendingTransactions(
  database: Database,
  accountId: string,
): Promise<Transaction[]> {
  return selectTransactions(
    database,
    "WHERE account_id = ? AND status = 'pending' ORDER BY booking_date, id",
    [accountId],
  );
}

export function listBookingsStoredAfter(
  database: Database,
  { id, accountId }: Transaction,
): Promise<Transaction[]> {
  return selectTransactions(database, "WHERE account_id = ? AND status = 'booked' AND id > ?", [
    accountId,
    id,
  ]);
}

export function listComparableBookings(
  database: Database,
  accountId: string,
  { startDate, endDate }: DateRange,
): Promise<ComparableBooking[]> {
  return comparableTable.selectRows(
    database,
    "WHERE account_id = ? AND status = 'booked' AND booking_date BETWEEN ? AND ?",
    [accountId, startDate, endDate],
  );
}

export async function findLastBookingDate(
  database: Database,
  accountId: string,
): Promise<IsoDate | null> {
  const [{ date }] = await database.execute<{ date: IsoDate | null }>(
    "SELECT max(booking_date) AS date FROM transactions WHERE account_id = ? AND status = 'booked'",
    [accountId],
  );
  return date;
}

export function insertTransactions(
  database: Database,
  transactions: readonly NewTransaction[],
): Promise<void> {
  return writableTable.insertRows(database, transactions);
}

export function updateTransaction(
  database: Database,
  transactionId: TransactionId,
  changes: Partial<TransactionFields>,
): Promise<void> {
  return database.runAtomically(async scope => {
    const updated = {
      ...(await getTransaction(scope, transactionId)),
      ...changes,
    };
    const searchText = buildSearchText(updated, updated.note);
    await writableTable.updateRow(scope, transactionId, { ...changes, searchText });
  });
}

export async function deleteTransactions(
  database: Database,
  transactionIds: readonly TransactionId[],
): Promise<void> {
  await database.execute(`DELETE FROM transactions WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(transactionIds),
  ]);
}

export async function findFirstBookingDate(database: Database): Promise<IsoDate | null> {
  const [{ date }] = await database.execute<{ date: IsoDate | null }>(
    'SELECT min(booking_date) AS date FROM transactions',
  );
  return date;
}
