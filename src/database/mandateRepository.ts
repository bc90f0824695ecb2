import type { ReturnCandidate } from '../domain/debits/matchReturns';
import { EFFECTIVE_STATUSES, type PaymentOrder } from '../domain/payments/orders';
import type { DebitKind, Mandate } from '../types/mandate';
import type { IsoDate } from '../types/primitives';
import type { Database } from './database';
import { defineTable, JSON_LIST } from './table';
import { selectTransactions } from './transactionRepository';

export type SubmittedDebitOrder = Pick<PaymentOrder<DebitKind>, 'id' | 'reference' | 'payload'> & {
  executeOn: IsoDate;
  submittedAt: number;
};

const mandateTable = defineTable<Mandate>('mandates', {
  id: 'value',
  accountId: 'value',
  reference: 'value',
  name: 'value',
  holderName: 'value',
  iban: 'value',
  bic: 'value',
  signedOn: 'value',
  scheme: 'value',
  isOneOff: 'boolean',
  feeMinor: 'value',
  lastCollectedOn: 'value',
  isRevoked: 'boolean',
});

const debitOrderTable = defineTable<SubmittedDebitOrder>('payment_orders', {
  id: 'value',
  reference: 'value',
  executeOn: 'value',
  submittedAt: 'value',
  payload: 'json',
});

export function listMandates(database: Database, accountId: string): Promise<Mandate[]> {
  return mandateTable.selectRows(database, 'WHERE account_id = ? ORDER BY name COLLATE NOCASE', [
    accountId,
  ]);
}

export async function listMandateAccountIds(database: Database): Promise<string[]> {
  const rows = await database.execute<{ id: string }>(
    'SELECT DISTINCT account_id AS id FROM mandates',
  );
  return rows.map(row => row.id);
}

export function insertMandates(database: Database, mandates: readonly Mandate[]): Promise<void> {
  return mandateTable.insertRows(database, mandates);
}

export function updateMandate(
  database: Database,
  mandateId: string,
  changes: Partial<Omit<Mandate, 'id'>>,
): Promise<void> {
  return mandateTable.updateRow(database, mandateId, changes);
}

export function deleteMandate(database: Database, mandateId: string): Promise<void> {
  return mandateTable.deleteRow(database, mandateId);
}

/** Returns the direct debit orders that the bank has received or may have, newest first. */
export function listSubmittedDebitOrders(
  database: Database,
  accountId: string,
): Promise<SubmittedDebitOrder[]> {
  return debitOrderTable.selectRows(
    database,
    `WHERE account_id = ? AND kind IN ('debit', 'batchDebit') AND status IN ${JSON_LIST}
    ORDER BY submitted_at DESC, rowid DESC`,
    [accountId, JSON.stringify(EFFECTIVE_STATUSES)],
  );
}

/** Returns the debits of the account since `startDate` that may be returned collections. */
export function listReturnCandidates(
  database: Database,
  accountId: string,
  startDate: IsoDate,
): Promise<ReturnCandidate[]> {
  return selectTransactions(
    database,
    `WHERE account_id = ? AND status = 'booked' AND booking_date >= ? AND amount_minor < 0
      AND (return_reason IS NOT NULL OR mandate_id IS NOT NULL)`,
    [accountId, startDate],
  );
}
