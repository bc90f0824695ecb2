import { getAccount } from '../../database/accountRepository';
import { getOrder, listEffectiveOrders } from '../../database/orderRepository';
import { sumAmounts } from '../../domain/money';
import { findImmediateKind, type PaymentOrder } from '../../domain/payments/orders';
import type { Account } from '../../types/account';
import type { OrderContext } from './drafts';
import { getKindDefinition } from './kinds';
import type { MoneyDirection } from './kinds/orderKind';
import { listOrderWarnings, type OrderWarning } from './orderWarnings';
import { listPaymentAccounts } from './paymentAccounts';

export interface OrderDetail {
  order: PaymentOrder;
  account: Account;
  flow: MoneyDirection;
  isExportable: boolean;
  /** Set if the bank takes the order as a file only. */
  requiresExport: boolean;
  warnings: OrderWarning[];
  /** The stored balance, less the payments that were sent after it was fetched. */
  expectedBalanceMinor: number;
}

async function computeExpectedBalance(
  { database }: OrderContext,
  account: Account,
): Promise<number> {
  const laterPayments = (await listEffectiveOrders(database, account.balanceUpdatedAt ?? 0)).filter(
    order =>
      order.status === 'sent' &&
      order.resolvedBy === null &&
      order.accountId === account.id &&
      order.currency === account.currency &&
      findImmediateKind(order) !== undefined,
  );
  return account.balanceMinor - sumAmounts(laterPayments);
}

export async function loadOrderDetail(
  context: OrderContext,
  orderId: string,
): Promise<OrderDetail> {
  const { database } = context;
  const order = await getOrder(database, orderId);
  const paymentAccount = (await listPaymentAccounts(database)).find(
    ({ id }) => id === order.accountId,
  );
  const account = await getAccount(database, order.accountId);
  const { flow, writeFile } = getKindDefinition(order.kind);
  const isExportable = writeFile !== undefined;
  return {
    order,
    account,
    expectedBalanceMinor: await computeExpectedBalance(context, account),
    flow,
    isExportable,
    requiresExport: isExportable && !paymentAccount?.offeredKinds.includes(order.kind),
    warnings: order.status === 'draft' ? await listOrderWarnings(context, order) : [],
  };
}
