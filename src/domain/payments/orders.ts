import type { DocumentOrder } from '../../types/paymentDocument';
import type {
  ItemsPayload,
  OrderContent,
  OrderKind,
  OrderStatus,
  OrderSummary,
  OrderTotals,
  PayeeMismatch,
} from '../../types/paymentOrder';
import type { ErrorDescriptor } from '../errors';
import { sumAmounts } from '../money';

export interface OrderListItem extends OrderSummary {
  /** Why the dialog ended, unless the bank refused the order. */
  error: ErrorDescriptor | null;
}

export type PaymentOrder<Kind extends OrderKind = OrderKind> = OrderContent<Kind> &
  OrderListItem & {
    /** Set if the bank's order list did not show the order's effect just before it was sent. */
    isVerifiableByList: boolean;
  };

/** The statuses of orders that the bank has executed or may still execute. */
export const EFFECTIVE_STATUSES: readonly OrderStatus[] = [
  'awaitingTan',
  'sent',
  'unknown',
  'exported',
];

const IMMEDIATE_KINDS = ['transfer', 'instant', 'internal', 'batch', 'foreign'] as const;

/** Returns the kind of `order` if it debits its account at once. */
export function findImmediateKind(
  order: OrderSummary,
): (typeof IMMEDIATE_KINDS)[number] | undefined {
  return IMMEDIATE_KINDS.find(kind => kind === order.kind && order.executeOn === null);
}

/** An advisor file names its submitter, who is not the counterparty. */
export function hasSingleCounterparty({ kind, itemCount }: OrderSummary): boolean {
  return itemCount === 1 && kind !== 'advisorApproval';
}

export function summariseItems({ items }: ItemsPayload): OrderTotals {
  return {
    itemCount: items.length,
    counterpartyName: items[0].counterparty.name,
    amountMinor: sumAmounts(items),
    currency: items[0].currency,
  };
}

/**
 * Returns the items as they are sent. Generated end-to-end IDs are not part of the payload, so a
 * copy of an order never shares one with its original.
 */
export function listIdentifiedItems<Item extends DocumentOrder>(order: {
  reference: string;
  payload: { items: Item[] };
}): Item[] {
  return order.payload.items.map((item, index) => ({
    ...item,
    endToEndId: item.endToEndId ?? `${order.reference}-${index + 1}`,
  }));
}

/** Returns the index of the one item that `mismatch` refers to, or -1. */
export function findMismatchIndex(
  identifiedItems: readonly DocumentOrder[],
  { iban, endToEndId }: PayeeMismatch,
): number {
  const indexes = identifiedItems.flatMap((item, index) => {
    const hasIban = iban === null || iban === item.counterparty.iban;
    return hasIban && (endToEndId === null || endToEndId === item.endToEndId) ? index : [];
  });
  return indexes.length === 1 ? indexes[0] : -1;
}
