import type { Booking, Transaction } from '../../types/transaction';
import { countDaysBetween } from '../dates';
import { getBookingTitle, isSameCounterpartyName } from './booking';

const MAX_SETTLEMENT_DAYS = 10;

export interface PendingPair {
  pending: Transaction;
  successor: Booking;
  /** Set if the amount changed or another pairing was possible. */
  isUncertain: boolean;
}

type PairCriterion = (pending: Booking, candidate: Booking) => boolean;

function getDayDistance(left: Booking, right: Booking): number {
  return Math.abs(countDaysBetween(left.bookingDate, right.bookingDate));
}

const isUnchanged: PairCriterion = (pending, candidate) =>
  candidate.status === 'pending' &&
  pending.amountMinor === candidate.amountMinor &&
  pending.counterpartyName === candidate.counterpartyName &&
  pending.purpose === candidate.purpose &&
  pending.bookingDate === candidate.bookingDate;

const isPossibleSuccessor: PairCriterion = (pending, candidate) =>
  Math.sign(pending.amountMinor) === Math.sign(candidate.amountMinor) &&
  getDayDistance(pending, candidate) <= MAX_SETTLEMENT_DAYS &&
  isSameCounterpartyName(getBookingTitle(pending), getBookingTitle(candidate));

const isEqualSuccessor: PairCriterion = (pending, candidate) =>
  pending.amountMinor === candidate.amountMinor && isPossibleSuccessor(pending, candidate);

/**
 * Pairs stored pending entries with the `newBookings` that replace them: the same pending entry
 * again, otherwise an entry of the same counterparty and sign, an equal amount first.
 */
export function pairPendingEntries(
  storedPending: readonly Transaction[],
  newBookings: readonly Booking[],
  allowsAmountChange: boolean,
): PendingPair[] {
  const criteria = [
    isUnchanged,
    isEqualSuccessor,
    ...(allowsAmountChange ? [isPossibleSuccessor] : []),
  ];
  const unpairedPending = new Set(storedPending);
  const unpairedBookings = new Set(newBookings);
  const pairs: PendingPair[] = [];
  for (const isPair of criteria) {
    const competitors = [...unpairedPending];
    for (const pending of competitors) {
      const [successor, alternative] = [...unpairedBookings]
        .filter(candidate => isPair(pending, candidate))
        .sort((left, right) => getDayDistance(pending, left) - getDayDistance(pending, right));
      if (successor) {
        const isAmbiguous =
          alternative !== undefined ||
          competitors.some(other => other !== pending && isPair(other, successor));
        const isUncertain =
          isPair !== isUnchanged && (isAmbiguous || pending.amountMinor !== successor.amountMinor);
        pairs.push({ pending, successor, isUncertain });
        unpairedPending.delete(pending);
        unpairedBookings.delete(successor);
      }
    }
  }
  return pairs;
}
