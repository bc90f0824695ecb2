import type { Booking } from '../../types/transaction';
import { formatDecimal } from '../money';
import { normaliseText } from '../text';
import { getBookingTitle } from './booking';

/**
 * The search text of a transaction is its normalised counterparty, purpose, IBAN, amount and note.
 * The first three end in a terminator each, which `normaliseText` never leaves inside a field.
 */
export const FIELD_TERMINATORS = { counterparty: '\t', purpose: '\n', iban: '\r' } as const;

export type SearchField = keyof typeof FIELD_TERMINATORS;

export function buildSearchText(booking: Booking, note = ''): string {
  return (
    normaliseText(getBookingTitle(booking)) +
    FIELD_TERMINATORS.counterparty +
    normaliseText(booking.purpose) +
    FIELD_TERMINATORS.purpose +
    normaliseText(booking.counterpartyIban ?? '') +
    FIELD_TERMINATORS.iban +
    formatDecimal(booking.amountMinor, booking.currency, ',') +
    (note && ` ${normaliseText(note)}`)
  );
}

export function splitSearchText(searchText: string): Record<SearchField, string> {
  const [counterparty, purpose, iban] = searchText.split(/[\t\n\r]/);
  return { counterparty, purpose, iban };
}

/** A complete or partly typed amount also matches in the stored notation, `-1234,56`. */
function listSpellings(word: string): string[] {
  if (!/^[+−-]?\d[\d.,]*$/.test(word)) {
    return [word];
  }
  const storedNotation = word
    .replace('+', '')
    .replace('−', '-')
    .replace(/[.,](?=\d{3})/g, '')
    .replace('.', ',');
  return storedNotation === word ? [word] : [word, storedNotation];
}

/** Returns the spellings of each word of `query`. One spelling of every word must occur. */
export function parseSearchQuery(query: string): string[][] {
  return normaliseText(query.replaceAll('€', ' '))
    .split(' ')
    .filter(word => word !== '')
    .map(listSpellings);
}
