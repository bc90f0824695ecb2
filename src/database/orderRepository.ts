import { KontorError } from '../domain/errors';
import {
  EFFECTIVE_STATUSES,
  type OrderListItem,
  type PaymentOrder,
} from '../domain/payments/orders';
import type { OrderKind, OrderStatus } from '../types/paymentOrder';
import type { IsoDate, Timestamp } from '../types/primitives';
import type { Database } from './database';
import { defineTable, JSON_LIST, type ColumnKinds } from './table';

/** The content of an order never changes. */
export type OrderChanges = Pick<PaymentOrder, 'status'> &
  Partial<
    Pick<
      PaymentOrder,
      'bankMessage' | 'error' | 'resolvedBy' | 'submittedAt' | 'isVerifiableByList'
    >
  >;

const LIST_COLUMNS: ColumnKinds<OrderListItem> = {
  id: 'value',
  accountId: 'value',
  kind: 'value',
  status: 'value',
  reference: 'value',
  sourceKey: 'value',
  executeOn: 'value',
  counterpartyName: 'value',
  itemCount: 'value',
  amountMinor: 'value',
  currency: 'value',
  bankMessage: 'value',
  error: 'json',
  resolvedBy: 'value',
  isRestored: 'boolean',
  createdAt: 'value',
  submittedAt: 'value',
};

const NEWEST_FIRST = 'ORDER BY coalesce(submitted_at, created_at) DESC, rowid DESC';

const listTable = defineTable<OrderListItem>('payment_orders', LIST_COLUMNS);
const orderTable = defineTable<PaymentOrder>('payment_orders', {
  ...LIST_COLUMNS,
  isVerifiableByList: 'boolean',
  payload: 'json',
});

/** Newest first. */
export function listOrders(database: Database): Promise<OrderListItem[]> {
  return listTable.selectRows(database, NEWEST_FIRST);
}

/** Returns the orders whose `sourceKey` starts with `prefix`, oldest first. */
export function listOrdersBySource(database: Database, prefix: string): Promise<OrderListItem[]> {
  return listTable.selectRows(database, 'WHERE instr(source_key, ?) = 1 ORDER BY rowid', [prefix]);
}

/** Returns the orders that may have moved money since `startTimestamp`, and all unresolved ones. */
export function listEffectiveOrders(
  database: Database,
  startTimestamp: Timestamp,
): Promise<PaymentOrder[]> {
  return orderTable.selectRows(
    database,
    `WHERE status = 'unknown' OR (status IN ${JSON_LIST} AND submitted_at >= ?) ${NEWEST_FIRST}`,
    [JSON.stringify(EFFECTIVE_STATUSES), startTimestamp],
  );
}

/** Returns the orders of an account that the bank may have executed without Kontor's knowledge. */
export function listUnresolvedOrders(
  database: Database,
  accountId: string,
): Promise<PaymentOrder[]> {
  return orderTable.selectRows(
    database,
    `WHERE account_id = ? AND (
      status = 'unknown'
      OR (status = 'draft' AND is_restored)
      OR (status = 'failed' AND resolved_by = 'user')
    )`,
    [accountId],
  );
}

export async function findLatestOrder(
  database: Database,
  kind: OrderKind,
): Promise<PaymentOrder | null> {
  const [order] = await orderTable.selectRows(database, `WHERE kind = ? ${NEWEST_FIRST} LIMIT 1`, [
    kind,
  ]);
  return order ?? null;
}

export async function getOrder(database: Database, orderId: string): Promise<PaymentOrder> {
  const order = await orderTable.findRow(database, orderId);
  if (!order) {
    throw new KontorError('payments.orderNotFound', `no order with orderId ${orderId}`);
  }
  return order;
}

/** Throws `payments.alreadySubmitted` unless the order has `expectedStatus`. */
export async function getOrderInStatus(
  database: Database,
  orderId: string,
  expectedStatus: OrderStatus,
): Promise<PaymentOrder> {
  const order = await getOrder(database, orderId);
  if (order.status !== expectedStatus) {
    throw new KontorError(
      'payments.alreadySubmitted',
      `order ${orderId} has status ${order.status}, expected ${expectedStatus}`,
    );
  }
  return order;
}

export function insertOrder(database: Database, order: PaymentOrder): Promise<void> {
  return orderTable.insertRows(database, [order]);
}

/** Compare-and-set: of several callers with the same `expectedStatus`, exactly one succeeds. */
export function transitionOrder(
  database: Database,
  orderId: string,
  expectedStatus: OrderStatus,
  changes: OrderChanges,
): Promise<void> {
  return database.runAtomically(async scope => {
    await getOrderInStatus(scope, orderId, expectedStatus);
    await orderTable.updateRow(scope, orderId, changes);
  });
}

/** Returns the deleted draft. A submitted order cannot be deleted. */
export function deleteDraft(database: Database, orderId: string): Promise<PaymentOrder> {
  return database.runAtomically(async scope => {
    const draft = await getOrderInStatus(scope, orderId, 'draft');
    await orderTable.deleteRow(scope, orderId);
    return draft;
  });
}

/** For a database that has just been opened: no dialog can still report on its orders. */
export async function markInterruptedOrders(database: Database): Promise<void> {
  await database.execute(
    "UPDATE payment_orders SET status = 'unknown' WHERE status = 'awaitingTan'",
  );
}

/** For a database from a backup, whose drafts may have been sent after the backup was made. */
export async function markRestoredOrders(database: Database): Promise<void> {
  await markInterruptedOrders(database);
  await database.execute("UPDATE payment_orders SET is_restored = 1 WHERE status = 'draft'");
}

/** Returns whether a transaction since `startDate` carries the reference of `order`. */
export async function hasOrderBooking(
  database: Database,
  { accountId, reference }: OrderListItem,
  startDate: IsoDate,
): Promise<boolean> {
  const rows = await database.execute(
    `SELECT 1 FROM transactions
    WHERE account_id = ? AND status IN ('booked', 'pending') AND booking_date >= ?
      AND (batch_reference = ? OR instr(end_to_end_id, ?) = 1)
    LIMIT 1`,
    [accountId, startDate, reference, `${reference}-`],
  );
  return rows.length > 0;
}
