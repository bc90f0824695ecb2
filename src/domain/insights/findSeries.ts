import { CONTRACT_INTERVALS, type ContractInterval, type Payment } from '../../types/contract';
import type { Money } from '../../types/primitives';
import { addDays } from '../dates';
import { getDayInMonth } from './schedule';

/** Payments at a regular interval, newest first. */
export interface Series {
  intervalMonths: ContractInterval;
  payments: Payment[];
}

/** Covers a shift over a long weekend, and the varying length of months. */
const TOLERANCE_DAYS = 5;
const MAX_PRICE_CHANGE = 0.35;
/** A series must explain most payments of its time span; regular shopping does not. */
const MIN_COVERAGE = 0.7;
const SHORT_SERIES_LENGTH = 3;
/** The newest payments may be a bonus or a settlement, so a series can start at an older one. */
const START_CANDIDATE_COUNT = 3;

export function hasSimilarAmount(left: Money, right: Money): boolean {
  return Math.abs(left.amountMinor / right.amountMinor - 1) <= MAX_PRICE_CHANGE;
}

/** Returns the payment about `monthCount` months from `origin` with the closest similar amount. */
export function findAdjacentPayment(
  payments: readonly Payment[],
  origin: Payment,
  monthCount: number,
): Payment | undefined {
  const expectedDate = getDayInMonth(origin.bookingDate, monthCount);
  const [startDate, endDate] = [
    addDays(expectedDate, -TOLERANCE_DAYS),
    addDays(expectedDate, TOLERANCE_DAYS),
  ];
  const getDifference = (payment: Payment): number =>
    Math.abs(payment.amountMinor - origin.amountMinor);
  return payments
    .filter(({ bookingDate }) => bookingDate >= startDate && bookingDate <= endDate)
    .filter(payment => hasSimilarAmount(payment, origin))
    .sort((left, right) => getDifference(left) - getDifference(right))[0];
}

/** Walks back from `newest`. One interval may be skipped between two payments. */
function followInterval(
  payments: readonly Payment[],
  newest: Payment,
  intervalMonths: number,
): { chain: Payment[]; skipCount: number } {
  const chain: Payment[] = [];
  let skipCount = 0;
  let current: Payment | undefined = newest;
  while (current) {
    chain.push(current);
    const adjacent = findAdjacentPayment(payments, current, -intervalMonths);
    current = adjacent ?? findAdjacentPayment(payments, current, -2 * intervalMonths);
    skipCount += Number(current !== adjacent);
  }
  return { chain, skipCount };
}

/** A mandate and an unchanged amount are each evidence that saves one repetition. */
function getMinRepetitionCount(chain: readonly Payment[]): number {
  const [{ mandateId, counterpartyIban }] = chain;
  const isFixedPrice =
    new Set(chain.map(payment => payment.amountMinor)).size <= (chain.length + 1) / 2;
  if (mandateId !== null || (isFixedPrice && counterpartyIban !== null)) {
    return 1;
  }
  return isFixedPrice || counterpartyIban !== null ? 2 : 4;
}

/** A short series must explain all payments; a longer one only those since shortly before it. */
function getCoverage(series: Series, payments: readonly Payment[]): number {
  const { length } = series.payments;
  const startDate = getDayInMonth(series.payments[length - 1].bookingDate, -series.intervalMonths);
  const compared =
    length > SHORT_SERIES_LENGTH
      ? payments.filter(({ bookingDate }) => bookingDate >= startDate)
      : payments;
  return length / compared.length;
}

/** Returns the regular series in `payments`, which are sorted newest first, if there is one. */
export function findSeries(payments: readonly Payment[]): Series | null {
  for (const intervalMonths of CONTRACT_INTERVALS) {
    for (const newest of payments.slice(0, START_CANDIDATE_COUNT)) {
      const { chain, skipCount } = followInterval(payments, newest, intervalMonths);
      const repetitionCount = chain.length - 1 - skipCount;
      if (
        repetitionCount >= getMinRepetitionCount(chain) &&
        repetitionCount >= 2 * skipCount &&
        getCoverage({ intervalMonths, payments: chain }, payments) >= MIN_COVERAGE
      ) {
        return { intervalMonths, payments: chain };
      }
    }
  }
  return null;
}
