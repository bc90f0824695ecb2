import type { Contract, Payment } from '../../types/contract';
import type { ExpectedItem } from '../../types/forecast';
import type { PlannedPayment } from '../../types/plannedPayment';
import type { IsoDate } from '../../types/primitives';
import type { Transaction } from '../../types/transaction';
import { rollForwardToBankDay } from '../bankCalendar';
import { addDays, countDaysBetween } from '../dates';
import { listExecutionDates } from '../payments/schedules';
import { getBookingTitle, isSameCounterpartyName } from '../transactions/booking';
import { isOverdue, listDueDates } from './contracts';
import { hasSimilarAmount } from './findSeries';
import { getDayDistance } from './schedule';

const SAME_PAYMENT_DAYS = 10;
/** From Good Friday to Easter Monday. */
const MAX_CLOSING_DAYS = 4;

export function buildPendingItem(transaction: Transaction, today: IsoDate): ExpectedItem {
  const { accountId, amountMinor, currency, categoryId, isTransfer, bookingDate } = transaction;
  return {
    origin: 'pending',
    accountId,
    date: bookingDate > today ? bookingDate : today,
    name: getBookingTitle(transaction),
    iban: transaction.counterpartyIban,
    amountMinor,
    currency,
    categoryId,
    isTransfer,
  };
}

/** Leaves out an execution that is already among `todaysPayments`. */
export function listPlannedItems(
  payment: PlannedPayment,
  todaysPayments: readonly Payment[],
  today: IsoDate,
  endDate: IsoDate,
): ExpectedItem[] {
  const { kind: origin, accountId, transfer } = payment;
  const { name, iban = null } = transfer.counterparty;
  const amountMinor = -transfer.amountMinor;
  const isBookedToday = todaysPayments.some(
    booked =>
      booked.accountId === accountId &&
      booked.amountMinor === amountMinor &&
      (booked.counterpartyIban ?? iban) === iban,
  );
  return listExecutionDates(payment, { startDate: addDays(today, -MAX_CLOSING_DAYS), endDate })
    .map(rollForwardToBankDay)
    .filter(date => date > today || (date === today && !isBookedToday))
    .map(date => ({
      origin,
      accountId,
      date,
      name,
      iban,
      amountMinor,
      currency: transfer.currency,
      categoryId: null,
      isTransfer: false,
    }));
}

/** An overdue expense may still be collected, but overdue income cannot be relied on. */
export function listContractItems(
  contract: Contract,
  today: IsoDate,
  endDate: IsoDate,
): ExpectedItem[] {
  const {
    id: contractId,
    accountId,
    name,
    amountMinor,
    currency,
    categoryId,
    isTransfer,
  } = contract;
  return listDueDates(contract, today, endDate)
    .slice(amountMinor > 0 && isOverdue(contract, today) ? 1 : 0)
    .map(date => ({
      origin: 'contract',
      contractId,
      accountId,
      date,
      name,
      iban: contract.payments.at(0)?.counterpartyIban ?? null,
      amountMinor,
      currency,
      categoryId,
      isTransfer,
    }));
}

function isSamePayment(left: ExpectedItem, right: ExpectedItem): boolean {
  // The user may have changed a standing order by any amount since its last payment.
  const isChangedOrder = left.origin === 'standing' && right.amountMinor < 0;
  return (
    left.accountId === right.accountId &&
    (isChangedOrder || hasSimilarAmount(left, right)) &&
    getDayDistance(left.date, right.date) <= SAME_PAYMENT_DAYS &&
    (left.iban && right.iban
      ? left.iban === right.iban
      : isSameCounterpartyName(left.name, right.name))
  );
}

/**
 * Counts each payment once, in date order. `sources` go from the most to the least certain; an item
 * absorbs at most one item of each later source, and takes over its contract and category.
 */
export function mergeExpectedItems(sources: readonly (readonly ExpectedItem[])[]): ExpectedItem[] {
  const merged: ExpectedItem[] = [];
  for (const source of sources) {
    const unmatched = new Set(merged);
    for (const item of source) {
      const candidates = [...unmatched].filter(candidate => isSamePayment(candidate, item));
      const known =
        candidates.find(candidate => candidate.amountMinor === item.amountMinor) ??
        candidates.at(0);
      if (known) {
        unmatched.delete(known);
        known.contractId = item.contractId;
        known.categoryId ??= item.categoryId;
      } else {
        merged.push({ ...item });
      }
    }
  }
  return merged.sort((left, right) => countDaysBetween(right.date, left.date));
}
