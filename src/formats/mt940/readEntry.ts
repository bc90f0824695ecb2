import { negateAmount } from '../../domain/money';
import type { CurrencyCode, IsoDate, Money } from '../../types/primitives';
import type { DatedBalance, EntryStatus, StatementEntry } from '../../types/statement';
import {
  buildClampedDate,
  expandShortYear,
  readReference,
  readUnsignedAmount,
} from '../fieldValues';
import { createFieldError } from '../formatErrors';
import { readDetails } from './readDetails';
import type { Mt940Field } from './splitStatements';

/** Value date, entry date?, mark, funds code?, amount, transaction type, references. */
const ENTRY_PATTERN = /^(\d{6})(\d{4}| {4})?(R?[CD])[A-Z]?(\d+(?:[,.]\d*)?) ?[NFS].{3}(.*)$/;
const BALANCE_PATTERN = /^([CD])(\d{6})([A-Z]{3})(\d+(?:[,.]\d*)?)-?$/;

export interface EntryFields {
  statementLine: Mt940Field;
  detailLines: string[];
}

function parseShortDate(digits: string): IsoDate | null {
  const year = expandShortYear(Number(digits.slice(0, 2)));
  return buildClampedDate(year, Number(digits.slice(2, 4)), Number(digits.slice(4)));
}

/** The entry date has no year: it lies in the year that is nearest to `valueDate`. */
function parseEntryDate(digits: string, valueDate: IsoDate): IsoDate | null {
  const month = Number(digits.slice(0, 2));
  const yearOffset = Math.trunc((Number(valueDate.slice(5, 7)) - month) / 7);
  const year = Number(valueDate.slice(0, 4)) + yearOffset;
  return buildClampedDate(year, month, Number(digits.slice(2)));
}

function readOriginalAmount(
  { lines, location }: Mt940Field,
  accountCurrency: CurrencyCode,
  isDebit: boolean,
): Money | undefined {
  const match = /\/OCMT\/([A-Z]{3})(\d+,\d*)/.exec(lines[1] ?? '');
  if (!match || match[1] === accountCurrency) {
    return undefined;
  }
  const magnitude = readUnsignedAmount(match[2], match[1], location);
  return { amountMinor: isDebit ? negateAmount(magnitude) : magnitude, currency: match[1] };
}

export function readBalance({ lines, location }: Mt940Field): DatedBalance {
  const match = BALANCE_PATTERN.exec(lines[0].trim());
  if (!match) {
    throw createFieldError('balance', lines[0], location);
  }
  const [, mark, dateDigits, currency, amountText] = match;
  const magnitude = readUnsignedAmount(amountText, currency, location);
  const amountMinor = mark === 'D' ? negateAmount(magnitude) : magnitude;
  return { amountMinor, currency, date: parseShortDate(dateDigits) };
}

export function readEntry(
  { statementLine, detailLines }: EntryFields,
  currency: CurrencyCode,
  status: EntryStatus,
): StatementEntry {
  const { lines, location } = statementLine;
  const match = ENTRY_PATTERN.exec(lines[0]);
  if (!match) {
    throw createFieldError('booking', lines[0], location);
  }
  const [, valueDigits, entryDigits = '', mark, amountText, references] = match;
  const valueDate = parseShortDate(valueDigits);
  const hasOwnEntryDate = entryDigits.trim() !== '' && !valueDigits.endsWith(entryDigits);
  const bookingDate =
    valueDate && hasOwnEntryDate ? parseEntryDate(entryDigits, valueDate) : valueDate;
  if (!bookingDate) {
    throw createFieldError('date', valueDigits + entryDigits, location);
  }
  // `RC` is the reversal of a credit.
  const isDebit = mark === 'D' || mark === 'RC';
  const magnitude = readUnsignedAmount(amountText, currency, location);
  const details = readDetails(detailLines);
  const { remittance } = details;
  return {
    bookingDate,
    valueDate,
    amountMinor: isDebit ? negateAmount(magnitude) : magnitude,
    currency,
    status,
    counterpartyName: details.counterpartyName,
    counterpartyIban: details.counterpartyIban,
    counterpartyBic: details.counterpartyBic,
    bookingText: details.bookingText,
    returnReason: details.returnReason,
    bankReference: readReference(references.split('//')[1]),
    originalAmount: readOriginalAmount(statementLine, currency, isDebit),
    purpose: remittance.purpose,
    endToEndId: remittance.endToEndId,
    batchReference: remittance.batchReference,
    mandateId: remittance.mandateId,
    creditorId: remittance.creditorId,
  };
}
