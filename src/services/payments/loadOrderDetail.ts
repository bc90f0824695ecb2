import { getAccount } from '../../database/accountRepository';
import { getOrder } from '../../database/orderRepository';
import type { PaymentOrder } from '../../domain/payments/orders';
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
  /** Set for a foreign transfer at a bank that takes it as a file only. */
  requiresExport: boolean;
  warnings: OrderWarning[];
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
  return {
    order,
    account: await getAccount(database, order.accountId),
    flow: getKindDefinition(order.kind).flow,
    requiresExport: order.kind === 'foreign' && !paymentAccount?.offeredKinds.includes('foreign'),
    warnings: order.status === 'draft' ? await listOrderWarnings(context, order) : [],
  };
}
