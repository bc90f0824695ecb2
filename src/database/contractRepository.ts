import type { ContractRecord, Payment } from '../types/contract';
import type { DateRange } from '../types/primitives';
import type { Database } from './database';
import { defineTable } from './table';

const contractTable = defineTable<ContractRecord>('contracts', {
  id: 'value',
  accountId: 'value',
  status: 'value',
  name: 'value',
  amountMinor: 'value',
  intervalMonths: 'value',
  nextDate: 'value',
  categoryId: 'value',
  lastPayment: 'json',
});

const paymentTable = defineTable<Payment>('transactions', {
  id: 'value',
  accountId: 'value',
  bookingDate: 'value',
  amountMinor: 'value',
  currency: 'value',
  counterpartyName: 'value',
  counterpartyIban: 'value',
  purpose: 'value',
  bookingText: 'value',
  creditorId: 'value',
  mandateId: 'value',
  categoryId: 'value',
  isTransfer: 'boolean',
});

/** Newest first. */
export function listPayments(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<Payment[]> {
  return paymentTable.selectRows(
    database,
    `INDEXED BY transactions_by_date
     WHERE booking_date BETWEEN ? AND ? AND status = 'booked' AND amount_minor <> 0
     ORDER BY booking_date DESC, id DESC`,
    [startDate, endDate],
  );
}

export function listContractRecords(database: Database): Promise<ContractRecord[]> {
  return contractTable.selectRows(database, 'ORDER BY rowid');
}

export function saveContractRecord(database: Database, record: ContractRecord): Promise<void> {
  return database.runAtomically(async scope => {
    await contractTable.deleteRow(scope, record.id);
    await contractTable.insertRows(scope, [record]);
  });
}

export function deleteContractRecord(database: Database, contractId: string): Promise<void> {
  return contractTable.deleteRow(database, contractId);
}
