import type { PlannedKind, PlannedPayment } from '../types/plannedPayment';
import type { Database } from './database';
import { defineTable } from './table';

interface PlannedPaymentRow {
  accountId: string;
  kind: PlannedKind;
  payment: PlannedPayment;
}

const plannedPaymentTable = defineTable<PlannedPaymentRow>('planned_payments', {
  accountId: 'value',
  kind: 'value',
  payment: 'json',
});

/** Returns the standing orders and scheduled transfers of all accounts, as last fetched. */
export async function listPlannedPayments(database: Database): Promise<PlannedPayment[]> {
  const rows = await plannedPaymentTable.selectRows(database, 'ORDER BY rowid');
  return rows.map(row => row.payment);
}

export function replacePlannedPayments(
  database: Database,
  accountId: string,
  kind: PlannedKind,
  payments: readonly PlannedPayment[],
): Promise<void> {
  return database.runAtomically(async scope => {
    await scope.execute('DELETE FROM planned_payments WHERE account_id = ? AND kind = ?', [
      accountId,
      kind,
    ]);
    await plannedPaymentTable.insertRows(
      scope,
      payments.map(payment => ({ accountId, kind, payment })),
    );
  });
}
