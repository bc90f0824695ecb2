import { buildIsoDate, getDaysInMonth } from '../domain/dates';
import { parseDecimal } from '../domain/money';
import type { CurrencyCode, IsoDate } from '../types/primitives';
import { createFieldError, type SourceLocation } from './formatErrors';

const PLACEHOLDER_REFERENCE_PATTERN = /^(NONREF|NOT ?PROVIDED|0*)$/i;
const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z0-9]{11,30}$/;
const BIC_PATTERN = /^[A-Z]{6}[A-Z0-9]{2}([A-Z0-9]{3})?$/;
const CURRENCY_PATTERN = /^[A-Z]{3}$/;
const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;
const MIN_DAYS_IN_MONTH = 28;
const FIRST_YEAR_OF_1900S = 80;

/** Reads an unsigned decimal without digit grouping, as SWIFT and ISO 20022 write it. */
export function readUnsignedAmount(
  text: string | undefined,
  currency: CurrencyCode,
  location: SourceLocation,
): number {
  if (!text || text.startsWith('-')) {
    throw createFieldError('amount', text, location);
  }
  try {
    return parseDecimal(text, currency);
  } catch {
    throw createFieldError('amount', text, location);
  }
}

export function readCurrency(text: string | undefined, location: SourceLocation): CurrencyCode {
  if (!text || !CURRENCY_PATTERN.test(text)) {
    throw createFieldError('currency', text, location);
  }
  return text;
}

/**
 * Banks that count interest in months of 30 days write dates such as 30 February, which stand for
 * the month's last day. Returns `null` if `month` or `day` is out of range.
 */
export function buildClampedDate(year: number, month: number, day: number): IsoDate | null {
  if (!(year >= 1000 && month >= 1 && month <= 12 && day >= 1 && day <= 31)) {
    return null;
  }
  const lastDay = day <= MIN_DAYS_IN_MONTH ? day : getDaysInMonth(year, month);
  return buildIsoDate(year, month, Math.min(day, lastDay));
}

export function expandShortYear(shortYear: number): number {
  return shortYear + (shortYear < FIRST_YEAR_OF_1900S ? 2000 : 1900);
}

/** Returns `undefined` for an empty reference and for a placeholder such as `NONREF`. */
export function readReference(text: string | undefined): string | undefined {
  const reference = text?.trim();
  return !reference || PLACEHOLDER_REFERENCE_PATTERN.test(reference) ? undefined : reference;
}

/** Returns `text` if it has the shape of an IBAN. The same fields also carry account numbers. */
export function readIban(text: string | undefined): string | undefined {
  const iban = text?.replace(/\s/g, '');
  return iban && IBAN_PATTERN.test(iban) ? iban : undefined;
}

/** Returns `text` if it has the shape of a BIC. The same fields also carry bank codes. */
export function readBic(text: string | undefined): string | undefined {
  const bic = text?.trim();
  return bic && BIC_PATTERN.test(bic) ? bic : undefined;
}

export function collapseWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE_PATTERN, ' ').trim();
}
