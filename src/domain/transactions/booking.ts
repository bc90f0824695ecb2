import type { IsoDate } from '../../types/primitives';
import type { EntrySource, StatementEntry } from '../../types/statement';
import type { Booking } from '../../types/transaction';
import { normaliseText } from '../text';

type BookingTexts = Pick<Booking, 'counterpartyName' | 'purpose' | 'bookingText'>;

/** Matches the result of `getFullText`. */
export const CASH_WITHDRAWAL_PATTERN = /bargeld|barauszahlung|geldautomat|\bga nr/;

/** An entry that the bank has not dated gets the date `today`. */
export function buildBooking(entry: StatementEntry, source: EntrySource, today: IsoDate): Booking {
  const bookingDate = entry.bookingDate ?? entry.valueDate ?? today;
  return {
    bookingDate,
    valueDate: entry.valueDate ?? bookingDate,
    amountMinor: entry.amountMinor,
    currency: entry.currency,
    status: entry.status,
    source,
    counterpartyName: entry.counterpartyName,
    counterpartyIban: entry.counterpartyIban ?? null,
    counterpartyBic: entry.counterpartyBic ?? null,
    purpose: entry.purpose,
    bookingText: entry.bookingText ?? null,
    bankReference: entry.bankReference ?? null,
    endToEndId: entry.endToEndId ?? null,
    batchReference: entry.batchReference ?? null,
    mandateId: entry.mandateId ?? null,
    creditorId: entry.creditorId ?? null,
    returnReason: entry.returnReason ?? null,
    originalAmount: entry.originalAmount ?? null,
  };
}

/** Fees, interest and card entries often have no counterparty; their text names them instead. */
export function getBookingTitle(booking: BookingTexts): string {
  return booking.counterpartyName || booking.purpose || booking.bookingText || '';
}

/** Banks often extend a name on booking, for example by the branch or the town. */
export function isSameCounterpartyName(left: string, right: string): boolean {
  const [shorterName, longerName] = [left, right]
    .map(normaliseText)
    .sort((first, second) => first.length - second.length);
  return shorterName === '' ? longerName === '' : longerName.startsWith(shorterName);
}

/** Returns all texts of a booking, normalised. */
export function getFullText({ counterpartyName, purpose, bookingText }: BookingTexts): string {
  return normaliseText(`${counterpartyName} ${purpose} ${bookingText ?? ''}`);
}
