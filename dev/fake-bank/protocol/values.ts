import { isValidIsoDate } from '../../../src/domain/dates';
import { formatDecimal } from '../../../src/domain/money';
import type { Segment } from '../../../src/fints/syntax/segment';
import type { CurrencyCode, IsoDate } from '../../../src/types/primitives';
import { OrderRejection } from './reply';

export const COUNTRY_CODE = '280';

/** `elementNumber` and `memberNumber` count from 1, as the FinTS specification does. */
export function getText(
  segment: Segment | undefined,
  elementNumber: number,
  memberNumber = 1,
): string {
  const member = segment?.elements[elementNumber - 1]?.[memberNumber - 1];
  return typeof member === 'string' ? member : '';
}

export function getBinary(segment: Segment, elementNumber: number, memberNumber = 1): Uint8Array {
  const member = segment.elements[elementNumber - 1]?.[memberNumber - 1] ?? '';
  if (typeof member === 'string') {
    throw new OrderRejection('9160', 'Ein Pflichtfeld fehlt.');
  }
  return member;
}

export function getDate(segment: Segment, elementNumber: number, memberNumber = 1): IsoDate | null {
  const text = getText(segment, elementNumber, memberNumber);
  const date = `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`;
  if (text && !isValidIsoDate(date)) {
    throw new OrderRejection('9210', 'Datum ungültig.');
  }
  return text ? date : null;
}

export function formatDate(date: IsoDate): string {
  return date.replace(/-/g, '');
}

/** FinTS amounts have a decimal comma, no sign and no trailing zeros. */
export function formatAmount(amountMinor: number, currency: CurrencyCode): string {
  return formatDecimal(Math.abs(amountMinor), currency, ',').replace(/(,\d*?)0+$/, '$1');
}

export function getMark(amountMinor: number): string {
  return amountMinor < 0 ? 'D' : 'C';
}

export function formatBalance(
  amountMinor: number,
  currency: CurrencyCode,
  date: IsoDate,
): string[] {
  return [getMark(amountMinor), formatAmount(amountMinor, currency), currency, formatDate(date)];
}
