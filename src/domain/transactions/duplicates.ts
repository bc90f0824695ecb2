import type { Booking } from '../../types/transaction';
import { groupBy } from '../../utils/collections';
import { transliterateName } from '../sepaText';
import { normaliseText } from '../text';

export type ComparableBooking = Pick<
  Booking,
  | 'bookingDate'
  | 'amountMinor'
  | 'currency'
  | 'source'
  | 'bankReference'
  | 'counterpartyName'
  | 'purpose'
>;

/** A booking with its texts reduced to what line wrapping and transliteration leave intact. */
interface Candidate {
  booking: ComparableBooking;
  name: string;
  purpose: string;
}

type MatchCriterion = (stored: Candidate, incoming: Candidate) => boolean;

function getOccurrenceKey(booking: ComparableBooking): string {
  return `${booking.bookingDate} ${booking.amountMinor} ${booking.currency}`;
}

function reduceText(text: string): string {
  // An MT940 export spells `ł` as `l` and `€` as `EUR`. ASCII text skips this slow step.
  const latinText = /[^ -~]/.test(text) ? transliterateName(text).replace(/€/g, 'EUR') : text;
  return normaliseText(latinText).replace(/[^a-z0-9]/g, '');
}

function buildCandidate(booking: ComparableBooking): Candidate {
  return {
    booking,
    name: reduceText(booking.counterpartyName),
    purpose: reduceText(booking.purpose),
  };
}

function containsEither(left: string, right: string): boolean {
  return left.includes(right) || right.includes(left);
}

const hasSameReference: MatchCriterion = (stored, incoming) =>
  stored.booking.bankReference !== null &&
  stored.booking.bankReference === incoming.booking.bankReference;

const hasSameText: MatchCriterion = (stored, incoming) =>
  stored.name === incoming.name && stored.purpose === incoming.purpose;

const hasSimilarName: MatchCriterion = (stored, incoming) =>
  containsEither(stored.name, incoming.name);

const hasSimilarText: MatchCriterion = (stored, incoming) =>
  hasSimilarName(stored, incoming) && containsEither(stored.purpose, incoming.purpose);

/** From the strongest evidence to none: date and amount alone match by occurrence. */
const MATCH_CRITERIA: MatchCriterion[] = [
  (stored, incoming) => hasSameReference(stored, incoming) && hasSameText(stored, incoming),
  hasSameReference,
  hasSameText,
  hasSimilarText,
  hasSimilarName,
  () => true,
];

/** Within one format, another reference or another text proves that two bookings are distinct. */
const isProvablyDistinct: MatchCriterion = (stored, incoming) => {
  if (stored.booking.source !== incoming.booking.source) {
    return false;
  }
  const hasBothReferences = stored.booking.bankReference && incoming.booking.bankReference;
  return hasBothReferences
    ? !hasSameReference(stored, incoming)
    : !hasSimilarText(stored, incoming);
};

function findKnownOccurrences(
  storedBookings: readonly ComparableBooking[],
  incomingBookings: readonly ComparableBooking[],
  coversWholeDays: boolean,
): ComparableBooking[] {
  const unmatchedStored = storedBookings.map(buildCandidate);
  const unmatchedIncoming = new Set(incomingBookings.map(buildCandidate));
  const knownBookings: ComparableBooking[] = [];
  for (const isMatch of MATCH_CRITERIA) {
    for (const incoming of unmatchedIncoming) {
      const index = unmatchedStored.findIndex(
        stored =>
          isMatch(stored, incoming) && (coversWholeDays || !isProvablyDistinct(stored, incoming)),
      );
      if (index >= 0) {
        unmatchedStored.splice(index, 1);
        unmatchedIncoming.delete(incoming);
        knownBookings.push(incoming.booking);
      }
    }
  }
  return knownBookings;
}

/**
 * Returns the `incomingBookings` of one account that `storedBookings` lacks. Each stored booking
 * accounts for one incoming booking at most, so two identical purchases stay two rows.
 *
 * If `coversWholeDays` is set, as for a fetch from the bank, every stored booking of a day is among
 * the incoming ones, even if the bank has changed its reference or text.
 */
export function findNewBookings(
  storedBookings: readonly ComparableBooking[],
  incomingBookings: readonly Booking[],
  coversWholeDays: boolean,
): Booking[] {
  const storedByKey = groupBy(storedBookings, getOccurrenceKey);
  const knownBookings = new Set(
    [...groupBy(incomingBookings, getOccurrenceKey)].flatMap(([key, incoming]) => {
      const stored = storedByKey.get(key);
      return stored ? findKnownOccurrences(stored, incoming, coversWholeDays) : [];
    }),
  );
  return incomingBookings.filter(booking => !knownBookings.has(booking));
}
