import { listPlannedPayments } from '../../database/plannedPaymentRepository';
import { listBookedTransfers, type PastTransfer } from '../../database/recipientRepository';
import { addDays, getLocalDate } from '../../domain/dates';
import { sumAmounts } from '../../domain/money';
import type { PaymentOrder } from '../../domain/payments/orders';
import { getNextExecutionDate } from '../../domain/payments/schedules';
import { normaliseText } from '../../domain/text';
import type { IsoDate } from '../../types/primitives';
import { groupBy } from '../../utils/collections';
import type { OrderContext } from './drafts';
import { getKindDefinition } from './kinds';
import { listOrderTransfers, listRecentOrders, RECENT_DAY_COUNT } from './recipients';

export interface OrderWarning {
  kind:
    | 'unresolved'
    | 'duplicate'
    | 'repeatedMandate'
    | 'planned'
    | 'newIban'
    | 'sentDirectly'
    | 'approvedForAdvisor';
  /** The other payment that the first affected item resembles. */
  other: PastTransfer;
  affectedCount: number;
}

/** The start of `sourceKey` that the parts of one submission of a file share. */
const IMPORT_PREFIX_PATTERN = /^sepa:\w+:\d+:/;

const getAmountKey = ({ iban, amountMinor }: PastTransfer): string => `${iban} ${amountMinor}`;
const getNameKey = ({ name }: PastTransfer): string => normaliseText(name);

/** Statements wrap a purpose at fixed columns, so spaces are ignored. */
function getContentKey(transfer: PastTransfer): string {
  return `${getAmountKey(transfer)} ${normaliseText(transfer.purpose).replace(/ /g, '')}`;
}

/** Returns, for each of `items` that has one, the first of `others` with the same key. */
function findMatches(
  items: PastTransfer[],
  others: PastTransfer[],
  getKey: (transfer: PastTransfer) => string,
): PastTransfer[] {
  const othersByKey = groupBy(others, getKey);
  return items.flatMap(item => othersByKey.get(getKey(item))?.[0] ?? []);
}

function findPreviousIbans(items: PastTransfer[], history: PastTransfer[]): PastTransfer[] {
  const knownIbans = new Set(history.map(transfer => transfer.iban));
  return findMatches(
    items.filter(item => !knownIbans.has(item.iban)),
    history,
    getNameKey,
  );
}

async function listPlannedTransfers(
  { database }: OrderContext,
  today: IsoDate,
): Promise<PastTransfer[]> {
  return (await listPlannedPayments(database)).flatMap(payment => {
    const { counterparty, amountMinor, purpose } = payment.transfer;
    const date = getNextExecutionDate(payment, today);
    return date
      ? { date, name: counterparty.name, iban: counterparty.iban ?? '', amountMinor, purpose }
      : [];
  });
}

/** Returns one order per imported SEPA file, with the totals of all its parts among `orders`. */
function sumImportParts(orders: PaymentOrder[]): PaymentOrder[] {
  const partsByFile = groupBy(orders, order => order.sourceKey?.match(IMPORT_PREFIX_PATTERN)?.[0]);
  partsByFile.delete(undefined);
  return [...partsByFile.values()].map(parts => ({
    ...parts[0],
    itemCount: parts.reduce((count, part) => count + part.itemCount, 0),
    amountMinor: sumAmounts(parts),
  }));
}

/** An advisor's file can also reach the user by mail. Only its count and total can be compared. */
function listAdvisorWarnings(order: PaymentOrder, recentOrders: PaymentOrder[]): OrderWarning[] {
  const match = recentOrders.find(
    other =>
      [order.kind, other.kind].includes('advisorApproval') &&
      other.itemCount === order.itemCount &&
      other.amountMinor === order.amountMinor,
  );
  if (!match) {
    return [];
  }
  const { kind, counterpartyName: name, amountMinor, submittedAt, createdAt } = match;
  const other = {
    date: getLocalDate(submittedAt ?? createdAt),
    name,
    amountMinor,
    iban: '',
    purpose: '',
  };
  return [
    {
      kind: kind === 'advisorApproval' ? 'approvedForAdvisor' : 'sentDirectly',
      other,
      affectedCount: 1,
    },
  ];
}

/** Returns what suggests that the draft `order` repeats a payment or goes to a wrong account. */
export async function listOrderWarnings(
  context: OrderContext,
  order: PaymentOrder,
): Promise<OrderWarning[]> {
  const { flow, findRepetitions } = getKindDefinition(order.kind);
  const recentOrders = await listRecentOrders(context);
  const advisorWarnings = listAdvisorWarnings(order, [
    ...recentOrders,
    ...sumImportParts(recentOrders),
  ]);
  if (flow === 'none') {
    return advisorWarnings;
  }
  const today = getLocalDate(context.clock.getTimestamp());
  const startDate = addDays(today, -RECENT_DAY_COUNT);
  const items = listOrderTransfers(order);
  const orders = recentOrders.filter(({ kind }) => getKindDefinition(kind).flow === flow);
  const isUnresolved = ({ status }: PaymentOrder): boolean =>
    status === 'unknown' || status === 'awaitingTan';
  const ordered = orders.filter(other => !isUnresolved(other)).flatMap(listOrderTransfers);
  const booked = flow === 'outgoing' ? await listBookedTransfers(context.database) : [];
  const planned = flow === 'outgoing' ? await listPlannedTransfers(context, today) : [];
  const recent = [...ordered, ...booked.filter(transfer => transfer.date >= startDate)];
  const hasThirdPartyPayee = flow === 'outgoing' && order.kind !== 'internal';

  const duplicates = findRepetitions ? [] : findMatches(items, recent, getContentKey);
  const matchesByKind: [OrderWarning['kind'], PastTransfer[]][] = [
    [
      'unresolved',
      findMatches(items, orders.filter(isUnresolved).flatMap(listOrderTransfers), getAmountKey),
    ],
    ['duplicate', duplicates],
    ['repeatedMandate', (await findRepetitions?.(context, order)) ?? []],
    ['planned', duplicates.length === 0 ? findMatches(items, planned, getContentKey) : []],
    ['newIban', hasThirdPartyPayee ? findPreviousIbans(items, [...ordered, ...booked]) : []],
  ];
  const itemWarnings = matchesByKind
    .filter(([, matches]) => matches.length > 0)
    .map(([kind, matches]) => ({ kind, other: matches[0], affectedCount: matches.length }));
  return [...advisorWarnings, ...itemWarnings];
}
