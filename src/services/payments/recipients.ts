import { listEffectiveOrders } from '../../database/orderRepository';
import { listBookedTransfers, type PastTransfer } from '../../database/recipientRepository';
import { addDays, getLocalDate } from '../../domain/dates';
import type { PaymentOrder } from '../../domain/payments/orders';
import { groupBy } from '../../utils/collections';
import type { OrderContext } from './drafts';
import { getKindDefinition } from './kinds';

export const RECENT_DAY_COUNT = 30;

export type Recipient = Pick<PastTransfer, 'name' | 'iban'>;

export function listOrderTransfers({
  payload,
  submittedAt,
  createdAt,
}: PaymentOrder): PastTransfer[] {
  const date = getLocalDate(submittedAt ?? createdAt);
  return payload.items.map(({ counterparty, amountMinor, purpose, creditorReference }) => ({
    date,
    name: counterparty.name,
    iban: counterparty.iban ?? counterparty.accountNumber ?? '',
    amountMinor,
    purpose: creditorReference ?? purpose,
  }));
}

/** Returns the orders that the transactions may not show yet, newest first. */
export function listRecentOrders({ database, clock }: OrderContext): Promise<PaymentOrder[]> {
  const startDate = addDays(getLocalDate(clock.getTimestamp()), -RECENT_DAY_COUNT);
  return listEffectiveOrders(database, Date.parse(startDate));
}

/** Returns each IBAN that the user has paid, under its latest name, most recent first. */
export async function listRecipients(context: OrderContext): Promise<Recipient[]> {
  const orderedTransfers = (await listRecentOrders(context))
    .filter(({ kind }) => kind !== 'foreign' && getKindDefinition(kind).flow === 'outgoing')
    .flatMap(listOrderTransfers);
  const transfers = [...orderedTransfers, ...(await listBookedTransfers(context.database))];
  const namedTransfers = transfers.filter(transfer => transfer.name !== '');
  return [...groupBy(namedTransfers, transfer => transfer.iban).values()].map(
    ([{ name, iban }]) => ({ name, iban }),
  );
}
