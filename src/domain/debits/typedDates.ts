import type { IsoDate } from '../../types/primitives';
import { isValidIsoDate } from '../dates';
import { KontorError } from '../errors';

/** Turns the digits of a partly typed date into `DD.MM.YYYY`. */
export function groupDateDigits(text: string): string {
  const digits = text.replace(/\D/g, '');
  return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 8)].filter(Boolean).join('.');
}

export function formatTypedDate(date: IsoDate | null | undefined): string {
  return date?.split('-').reverse().join('.') ?? '';
}

/** Reads `DD.MM.YYYY`, which must not be after `today`. */
export function parsePastDate(text: string, today: IsoDate): IsoDate {
  const date = text.split('.').reverse().join('-');
  if (!isValidIsoDate(date) || date > today) {
    throw new KontorError('debits.pastDateInvalid', `text is not a DD.MM.YYYY date up to ${today}`);
  }
  return date;
}
