import { negateAmount } from '../../domain/money';
import type { CurrencyCode, IsoDate } from '../../types/primitives';
import type { StatementEntry } from '../../types/statement';
import { collapseWhitespace, readBic, readCurrency, readIban, readReference } from '../fieldValues';
import { createFieldError, type SourceLocation } from '../formatErrors';
import { splitSepaPurpose, type SepaPurpose } from '../sepaPurpose';
import { findCurrency, parseAmountCell, resolveCurrencySymbol } from './amountCells';
import type { CsvField } from './csvFields';
import { getCell, type CsvMapping } from './csvMapping';
import { parseDateCell } from './dateCells';
import type { TableRow } from './readTable';

interface MappedRow {
  getValue(field: CsvField): string;
  mapping: CsvMapping;
  location: SourceLocation;
}

const PENDING_PATTERN = /vorgemerkt|^offen$|^pending$/i;
const NOT_EXECUTED_PATTERN = /^(abgelehnt|fehlgeschlagen|declined|denied|failed|reverted)$/i;
const DEBIT_MARK_PATTERN = /^(s|soll|d|dr|dbit|debit|-)$/i;
const CREDIT_MARK_PATTERN = /^(h|haben|c|cr|crdt|credit|\+)$/i;
const EMPTY_CELL_PATTERN = /^-*$/;
/** Some banks pack these labelled values into one cell. */
const LABEL_PATTERN = /(Auftraggeber|Empfänger|Kto\/IBAN|BLZ\/BIC|Buchungstext): /;

function splitLabelledText(text: string): Partial<Record<string, string>> {
  const parts = text.includes('Buchungstext: ') ? text.split(LABEL_PATTERN) : [];
  const values: Record<string, string> = {};
  for (let index = 1; parts[0] === '' && index < parts.length; index += 2) {
    values[parts[index]] = parts[index + 1].trim();
  }
  return values;
}

function readDate({ getValue, mapping, location }: MappedRow, field: CsvField): IsoDate | null {
  const cell = getValue(field);
  const date = cell ? parseDateCell(cell, mapping.dateOrder) : null;
  if (!date && !EMPTY_CELL_PATTERN.test(cell) && !PENDING_PATTERN.test(cell)) {
    throw createFieldError('date', cell, location);
  }
  return date;
}

function readAmountColumn(
  { getValue, mapping, location }: MappedRow,
  field: CsvField,
  currency: CurrencyCode,
): number {
  const amountMinor = parseAmountCell(getValue(field), currency, mapping.decimalSeparator);
  if (amountMinor === null) {
    throw createFieldError('amount', getValue(field), location);
  }
  return amountMinor;
}

function readSignedAmount(row: MappedRow, currency: CurrencyCode): number {
  const { getValue } = row;
  if (!getValue('amount') && (getValue('debit') || getValue('credit'))) {
    const readMagnitude = (field: CsvField): number =>
      EMPTY_CELL_PATTERN.test(getValue(field))
        ? 0
        : Math.abs(readAmountColumn(row, field, currency));
    return readMagnitude('credit') - readMagnitude('debit');
  }
  const amountMinor = readAmountColumn(row, 'amount', currency);
  const mark = getValue('direction');
  if (DEBIT_MARK_PATTERN.test(mark)) {
    return negateAmount(Math.abs(amountMinor));
  }
  if (row.mapping.columns.direction !== undefined && !CREDIT_MARK_PATTERN.test(mark)) {
    throw createFieldError('direction', mark, row.location);
  }
  return amountMinor;
}

function getCounterpartyName({ getValue, mapping }: MappedRow, amountMinor: number): string {
  const { payerName, payeeName } = mapping.columns;
  if (payerName !== undefined && payeeName !== undefined) {
    return getValue(amountMinor < 0 ? 'payeeName' : 'payerName');
  }
  return getValue('counterpartyName') || getValue('payeeName') || getValue('payerName');
}

/** Returns `null` for a payment that moved no money. */
function readStatus({ getValue }: MappedRow): StatementEntry['status'] | null {
  // At PayPal even a pending hold changes the balance, and only this column tells.
  if (getValue('balanceImpact')) {
    return /^memo$/i.test(getValue('balanceImpact')) ? null : 'booked';
  }
  if (NOT_EXECUTED_PATTERN.test(getValue('status'))) {
    return null;
  }
  const isPending =
    PENDING_PATTERN.test(getValue('status')) || PENDING_PATTERN.test(getValue('bookingDate'));
  return isPending ? 'pending' : 'booked';
}

/** Returns `null` for a row that moved no money, such as a declined card payment. */
export function readCsvEntry(
  tableRow: TableRow,
  mapping: CsvMapping,
  defaultCurrency: CurrencyCode,
): StatementEntry | null {
  const getValue = (field: CsvField): string => getCell(tableRow, mapping.columns[field]);
  const location: SourceLocation = { unit: 'line', position: tableRow.lineNumber };
  const row = { getValue, mapping, location };
  const status = readStatus(row);
  if (!status) {
    return null;
  }
  const valueDate = readDate(row, 'valueDate');
  const bookingDate = readDate(row, 'bookingDate') ?? valueDate;
  if (!bookingDate && status === 'booked') {
    throw createFieldError('date', undefined, location);
  }
  const currencyCell = getValue('currency').toUpperCase();
  const currency = currencyCell
    ? readCurrency(resolveCurrencySymbol(currencyCell), location)
    : (findCurrency(getValue('amount') + getValue('debit') + getValue('credit')) ??
      defaultCurrency);
  const amountMinor = readSignedAmount(row, currency);
  const purposeText = (getValue('purpose') || getValue('itemTitle')).replace(
    EMPTY_CELL_PATTERN,
    '',
  );
  // Only Kontor's export has this column. Its purposes are plain text, whatever they contain.
  const isOwnExport = mapping.columns.splitNumber !== undefined;
  const labelled = isOwnExport ? {} : splitLabelledText(purposeText);
  const remittance: SepaPurpose = isOwnExport
    ? { purpose: collapseWhitespace(purposeText) }
    : splitSepaPurpose(labelled.Buchungstext ?? purposeText);
  return {
    bookingDate,
    valueDate,
    amountMinor,
    currency,
    status,
    counterpartyName: collapseWhitespace(
      getCounterpartyName(row, amountMinor) || (labelled.Empfänger ?? labelled.Auftraggeber ?? ''),
    ),
    counterpartyIban: readIban(getValue('counterpartyIban').toUpperCase() || labelled['Kto/IBAN']),
    counterpartyBic: readBic(getValue('counterpartyBic') || labelled['BLZ/BIC']),
    purpose: remittance.purpose,
    bookingText: getValue('bookingText') || undefined,
    bankReference: readReference(getValue('bankReference')),
    endToEndId: readReference(getValue('endToEndId')) ?? remittance.endToEndId,
    batchReference: readReference(getValue('batchReference')) ?? remittance.batchReference,
    mandateId: readReference(getValue('mandateId')) ?? remittance.mandateId,
    creditorId: readReference(getValue('creditorId')) ?? remittance.creditorId,
  };
}
