import type { Contract, Payment } from '../../types/contract';
import { groupBy } from '../../utils/collections';
import { createTimeSlicer } from '../../utils/scheduling';
import { normaliseText } from '../text';
import { CASH_WITHDRAWAL_PATTERN, getBookingTitle, getFullText } from '../transactions/booking';
import { findAdjacentPayment, findSeries, type Series } from './findSeries';
import { getScheduledDate, inferSchedule } from './schedule';

/** Among other payments to the same party, two equal amounts are too likely to be chance. */
const MIN_FIXED_PRICE_COUNT = 3;

/** Identifies who is paid. Card entries often have a date or a number in their name. */
export function getPartyKey(payment: Payment): string {
  const party =
    payment.creditorId ??
    payment.counterpartyIban ??
    normaliseText(getBookingTitle(payment)).replace(/[^a-z]/g, '');
  return [payment.accountId, Math.sign(payment.amountMinor), party, payment.mandateId].join(' ');
}

/** Follows a series beyond its newest payment, across a change of price. */
function extendSeries(
  { intervalMonths, payments }: Series,
  candidates: readonly Payment[],
): Series {
  const next = findAdjacentPayment(candidates, payments[0], intervalMonths);
  return next
    ? extendSeries({ intervalMonths, payments: [next, ...payments] }, candidates)
    : { intervalMonths, payments };
}

/** Finds subscriptions among the purchases of one party, such as a marketplace or PayPal. */
function findFixedPriceSeries(partyPayments: readonly Payment[]): Series[] {
  const unassigned = new Set(partyPayments);
  const seriesList: Series[] = [];
  const oldestFirst = [
    ...groupBy(partyPayments, payment => payment.amountMinor).values(),
  ].reverse();
  for (const equalPayments of oldestFirst) {
    const candidates = equalPayments.filter(payment => unassigned.has(payment));
    const series = candidates.length >= MIN_FIXED_PRICE_COUNT ? findSeries(candidates) : null;
    if (series) {
      const extended = extendSeries(series, [...unassigned]);
      extended.payments.forEach(payment => unassigned.delete(payment));
      seriesList.push(extended);
    }
  }
  return seriesList;
}

function buildContract({ intervalMonths, payments }: Series): Contract {
  const [latest] = payments;
  const schedule = inferSchedule(payments, intervalMonths);
  return {
    ...schedule,
    id: `payment-${latest.id}`,
    status: 'detected',
    accountId: latest.accountId,
    name: getBookingTitle(latest),
    amountMinor: latest.amountMinor,
    currency: latest.currency,
    isTransfer: latest.isTransfer,
    categoryId: latest.categoryId,
    nextDate: getScheduledDate(latest.bookingDate, schedule, 1),
    payments,
  };
}

/** Returns the recurring payments and income in `payments`, newest first, ended ones included. */
export async function detectContracts(payments: readonly Payment[]): Promise<Contract[]> {
  const slicer = createTimeSlicer();
  const contracts: Contract[] = [];
  for (const partyPayments of groupBy(payments, getPartyKey).values()) {
    if (partyPayments.length > 1) {
      const series = findSeries(partyPayments);
      contracts.push(
        ...(series ? [series] : findFixedPriceSeries(partyPayments)).map(buildContract),
      );
    }
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return contracts.filter(
    contract => !CASH_WITHDRAWAL_PATTERN.test(getFullText(contract.payments[0])),
  );
}
