import type { Collection, DebitReturn } from '../../types/mandate';
import type { Transaction } from '../../types/transaction';
import { groupBy } from '../../utils/collections';
import { getReferenceKey } from './mandates';

export type ReturnCandidate = Pick<
  Transaction,
  'id' | 'bookingDate' | 'amountMinor' | 'endToEndId' | 'mandateId' | 'creditorId' | 'returnReason'
>;

/** A return can exceed its collection, because banks add their fees. */
function isPlausibleReturn(booking: ReturnCandidate, collection: Collection): boolean {
  const { mandateId, creditorId } = booking;
  return (
    booking.bookingDate >= collection.submittedOn &&
    -booking.amountMinor >= collection.amountMinor &&
    (mandateId === null ||
      getReferenceKey(mandateId) === getReferenceKey(collection.mandateReference)) &&
    (creditorId === null || creditorId === collection.creditorId)
  );
}

/**
 * Returns `collections`, which are sorted newest first, with their returns among `bookings`.
 * The end-to-end ID decides. Without one, a mandate reference counts only with a return reason,
 * because another creditor who debits the account can use the same reference.
 */
export function matchReturns(
  collections: readonly Collection[],
  bookings: readonly ReturnCandidate[],
): Collection[] {
  const byEndToEndId = groupBy(collections, ({ endToEndId }) => getReferenceKey(endToEndId));
  const byMandate = groupBy(collections, ({ mandateReference }) =>
    getReferenceKey(mandateReference),
  );
  const returns = new Map<Collection, DebitReturn>();

  function listCandidates({
    endToEndId,
    mandateId,
    returnReason,
  }: ReturnCandidate): Collection[] | undefined {
    if (endToEndId) {
      return byEndToEndId.get(getReferenceKey(endToEndId));
    }
    return mandateId && returnReason ? byMandate.get(getReferenceKey(mandateId)) : undefined;
  }

  for (const booking of bookings) {
    const collection = listCandidates(booking)?.find(
      candidate => !returns.has(candidate) && isPlausibleReturn(booking, candidate),
    );
    if (collection) {
      returns.set(collection, {
        transactionId: booking.id,
        date: booking.bookingDate,
        reason: booking.returnReason,
      });
    }
  }
  return collections.map(collection => ({
    ...collection,
    debitReturn: returns.get(collection) ?? null,
  }));
}
