import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { countDaysBetween } from '../../domain/dates';
import { formatDecimal, sumAmounts } from '../../domain/money';
import type { CurrencyCode, IsoDate } from '../../types/primitives';
import type { StatementEntry } from '../../types/statement';
import { concatenateBytes } from '../../utils/concatenateBytes';
import type { StatementContent } from '../accountStatement';
import { mapInSlices, type ProgressOptions } from '../progress';
import { sanitiseText, writeDetails } from './writeDetails';

const LINE_END = '\r\n';
/** The entry date has no year, so a reader can only place it near the value date. */
const MAX_VALUE_DATE_DISTANCE_DAYS = 150;
const BANK_REFERENCE_PATTERN = /^[\w.-]{1,16}$/;

function formatDate(date: IsoDate): string {
  return date.slice(2).replace(/-/g, '');
}

function formatMagnitude(amountMinor: number, currency: CurrencyCode): string {
  const text = formatDecimal(Math.abs(amountMinor), currency, ',');
  return text.includes(',') ? text : `${text},`;
}

function getMark(amountMinor: number): string {
  return amountMinor < 0 ? 'D' : 'C';
}

function formatBalance(amountMinor: number, currency: CurrencyCode, date: IsoDate): string {
  return (
    getMark(amountMinor) + formatDate(date) + currency + formatMagnitude(amountMinor, currency)
  );
}

function encodeLines(lines: string[]): Uint8Array {
  return latin1fromString(lines.join(LINE_END) + LINE_END);
}

function writeEntry(entry: StatementEntry, defaultDate: IsoDate): Uint8Array {
  const bookingDate = entry.bookingDate ?? defaultDate;
  const valueDate = entry.valueDate ?? bookingDate;
  const isNear = Math.abs(countDaysBetween(bookingDate, valueDate)) <= MAX_VALUE_DATE_DISTANCE_DAYS;
  const dates = formatDate(isNear ? valueDate : bookingDate) + formatDate(bookingDate).slice(2);
  const amount = getMark(entry.amountMinor) + formatMagnitude(entry.amountMinor, entry.currency);
  // A shortened reference would no longer be unique, so one that does not fit is left out.
  const { bankReference = '' } = entry;
  const reference = BANK_REFERENCE_PATTERN.test(bankReference) ? `//${bankReference}` : '';
  return encodeLines([`:61:${dates}${amount}NMSCNONREF${reference}`, ...writeDetails(entry)]);
}

function encodeMessage(account: StatementContent['account'], body: Uint8Array[]): Uint8Array {
  const accountId =
    account.bankCode && account.number
      ? `${account.bankCode}/${account.number}`
      : (account.iban ?? account.number ?? 'NONREF');
  const headerLines = [':20:STARTUMS', `:25:${sanitiseText(accountId)}`, ':28C:0'];
  return concatenateBytes([encodeLines(headerLines), ...body, encodeLines(['-'])]);
}

/** Returns the booked entries of `content` as one MT940 statement in ISO-8859-1. */
export async function writeMt940(
  content: StatementContent,
  options: ProgressOptions = {},
): Promise<Uint8Array> {
  const { account, period, openingBalanceMinor } = content;
  const entries = content.entries.filter(entry => entry.status === 'booked');
  const closingBalanceMinor = openingBalanceMinor + sumAmounts(entries);
  return encodeMessage(account, [
    encodeLines([`:60F:${formatBalance(openingBalanceMinor, account.currency, period.startDate)}`]),
    ...(await mapInSlices(entries, entry => writeEntry(entry, period.endDate), options)),
    encodeLines([`:62F:${formatBalance(closingBalanceMinor, account.currency, period.endDate)}`]),
  ]);
}

/** Returns the pending entries of `content` as one MT942 interim report in ISO-8859-1. */
export function writeMt942({ account, period, entries }: StatementContent): Uint8Array {
  return encodeMessage(account, [
    encodeLines([`:34F:${account.currency}0,`, `:13D:${formatDate(period.endDate)}0000+0000`]),
    ...entries
      .filter(entry => entry.status === 'pending')
      .map(entry => writeEntry(entry, period.endDate)),
  ]);
}
