import type { Database } from '../../database/database';
import {
  hasOrderBooking,
  listEffectiveOrders,
  listUnresolvedOrders,
  transitionOrder,
} from '../../database/orderRepository';
import { addDays, getLocalDate } from '../../domain/dates';
import type { PaymentOrder } from '../../domain/payments/orders';
import { isSameTransfer } from '../../domain/payments/schedules';
import type { PlannedKind, PlannedPayment } from '../../types/plannedPayment';
import type { OrderContext } from './drafts';
import { getKindDefinition } from './kinds';

/** Allows for a bank that backdates a booking, and for a phone whose clock is ahead. */
const BOOKING_MARGIN_DAY_COUNT = 30;

function markAsSent(
  database: Database,
  order: PaymentOrder,
  resolvedBy: PaymentOrder['resolvedBy'],
): Promise<void> {
  return transitionOrder(database, order.id, order.status, {
    status: 'sent',
    resolvedBy,
    bankMessage: null,
    error: null,
    submittedAt: order.submittedAt ?? order.createdAt,
  });
}

/**
 * Marks the orders as sent whose own random reference a transaction carries. Amount, payee and
 * date never count, because another payment can share them; nor does a missing booking.
 */
export async function resolveOrdersByBookings(
  context: OrderContext,
  accountId: string,
): Promise<void> {
  await context.database.runAtomically(async database => {
    for (const order of await listUnresolvedOrders(database, accountId)) {
      const startDate = addDays(getLocalDate(order.createdAt), -BOOKING_MARGIN_DAY_COUNT);
      if (await hasOrderBooking(database, order, startDate)) {
        await markAsSent(database, order, 'booking');
      }
    }
  });
}

/** A list entry cannot tell which of two orders with equal content caused it. */
async function hasEqualOrder(database: Database, order: PaymentOrder): Promise<boolean> {
  return (await listEffectiveOrders(database, 0)).some(
    other =>
      other.id !== order.id &&
      other.kind === order.kind &&
      other.accountId === order.accountId &&
      other.executeOn === order.executeOn &&
      isSameTransfer(other.payload.items[0], order.payload.items[0]),
  );
}

/** Marks the orders as sent whose effect the freshly fetched list `payments` shows. */
export async function resolveOrdersByList(
  context: OrderContext,
  accountId: string,
  kind: PlannedKind,
  payments: PlannedPayment[],
): Promise<void> {
  const today = getLocalDate(context.clock.getTimestamp());
  await context.database.runAtomically(async database => {
    for (const order of await listUnresolvedOrders(database, accountId)) {
      const { bankList } = getKindDefinition(order.kind);
      const isShown = bankList?.kind === kind && bankList.showsEffect(order, payments, today);
      if (isShown && order.isVerifiableByList && !(await hasEqualOrder(database, order))) {
        await markAsSent(database, order, 'bankList');
      }
    }
  });
}

/** Stores what the user found out about an order with the status `unknown`. */
export function recordOutcome(
  { database }: OrderContext,
  orderId: string,
  wasExecuted: boolean,
): Promise<void> {
  const status = wasExecuted ? 'sent' : 'failed';
  return transitionOrder(database, orderId, 'unknown', { status, resolvedBy: 'user', error: null });
}
