import { addDays } from '../../domain/dates';
import type { Account } from '../../types/account';
import type { IsoDate } from '../../types/primitives';

const OVERLAP_DAY_COUNT = 14;
/** Card entries can arrive weeks late, with an earlier booking date. */
const CARD_OVERLAP_DAY_COUNT = 35;
/** Keeps the fetch of a dormant account within the 90 days that need no TAN. */
const MAX_DORMANT_DAY_COUNT = 30;

/** Returns the first day to request, or `null` for the bank's whole retention period. */
export function getFetchStartDate(
  { fetchedThroughDate, type }: Pick<Account, 'fetchedThroughDate' | 'type'>,
  lastBookingDate: IsoDate | null,
): IsoDate | null {
  if (fetchedThroughDate === null) {
    return null;
  }
  const earliestDate = addDays(fetchedThroughDate, -MAX_DORMANT_DAY_COUNT);
  const bookingDate =
    lastBookingDate && lastBookingDate > earliestDate ? lastBookingDate : earliestDate;
  // An imported file can hold later bookings than the last fetch, with a gap before them.
  const cursorDate = bookingDate < fetchedThroughDate ? bookingDate : fetchedThroughDate;
  return addDays(cursorDate, type === 'creditCard' ? -CARD_OVERLAP_DAY_COUNT : -OVERLAP_DAY_COUNT);
}
