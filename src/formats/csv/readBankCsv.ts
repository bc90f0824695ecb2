import { KontorError } from '../../domain/errors';
import { getGermanBankCode } from '../../domain/iban';
import type { CurrencyCode } from '../../types/primitives';
import type { StatementEntry } from '../../types/statement';
import { groupBy } from '../../utils/collections';
import type { AccountStatement } from '../accountStatement';
import type { TextSource } from '../decodeText';
import { readIban } from '../fieldValues';
import { createTruncationError } from '../formatErrors';
import { mapInSlices, type ProgressOptions } from '../progress';
import { findCurrency } from './amountCells';
import { getCell, resolveMapping, type CsvMapping, type MappingRequest } from './csvMapping';
import { parseDateCell } from './dateCells';
import { HEADING_CURRENCY_PATTERN } from './findHeader';
import { readCsvEntry } from './readCsvEntry';
import { readTable, type TableRow } from './readTable';

export interface CsvOptions extends ProgressOptions {
  /** For a file that names no currency. Defaults to EUR. */
  defaultCurrency?: CurrencyCode;
  /** The answer to a `MappingRequest`. */
  mapping?: Partial<CsvMapping>;
}

export type CsvResult =
  | { kind: 'statements'; statements: AccountStatement[] }
  | { kind: 'needsMapping'; request: MappingRequest };

interface CsvLine {
  entry: StatementEntry;
  accountText: string;
  splitNumber: number;
}

const BALANCE_LABEL_PATTERN =
  /^((anfangs|end)saldo|(alter|neuer) kontostand|(opening|closing) balance):?$/i;
const TOTAL_LABEL_PATTERN = /^(summe|gesamt|saldo|kontostand|(grand |sub)?total)/i;
const EMBEDDED_IBAN_PATTERN = /\b[A-Z]{2}\d\d(?: ?[A-Z0-9]{4}){3,7}(?: ?\d{1,3})?\b/g;
const MAX_NOTE_CELL_COUNT = 2;

/** Recognises balance, total and note rows. Any other row must be a valid booking. */
function isFooterRow(row: TableRow, { columns, dateOrder }: CsvMapping): boolean {
  const dateCell = getCell(row, columns.bookingDate) || getCell(row, columns.valueDate);
  if (/^\d/.test(dateCell) || parseDateCell(dateCell, dateOrder)) {
    const hasText = [columns.purpose, columns.counterpartyName].some(index => getCell(row, index));
    return !hasText && row.cells.some(cell => BALANCE_LABEL_PATTERN.test(cell));
  }
  const filledCells = row.cells.filter(Boolean);
  if (TOTAL_LABEL_PATTERN.test(filledCells[0]) || BALANCE_LABEL_PATTERN.test(filledCells[0])) {
    return true;
  }
  const hasAmount = [columns.amount, columns.debit, columns.credit].some(index =>
    /^\W*\d/.test(getCell(row, index)),
  );
  return !hasAmount && filledCells.length <= MAX_NOTE_CELL_COUNT;
}

/** Surplus cells come from an unquoted delimiter, which has shifted the row's other cells. */
function checkColumnCount({ cells, lineNumber }: TableRow, expectedCount: number): void {
  if (cells.length > expectedCount && cells.slice(expectedCount).some(Boolean)) {
    throw new KontorError(
      'formats.csvColumnCount',
      `line ${lineNumber} has ${cells.length} columns, expected ${expectedCount}`,
      {
        lineNumber,
        actual: cells.length,
        expected: expectedCount,
      },
    );
  }
}

function continuesSplit(line: CsvLine, previousLine: CsvLine | undefined): boolean {
  return (
    line.splitNumber > 1 &&
    previousLine?.splitNumber === line.splitNumber - 1 &&
    previousLine.entry.bookingDate === line.entry.bookingDate &&
    previousLine.entry.counterpartyName === line.entry.counterpartyName
  );
}

/** Kontor's own export has one row per split line; together they are one booking. */
function mergeSplitLines(lines: CsvLine[]): StatementEntry[] {
  const entries: StatementEntry[] = [];
  lines.forEach((line, index) => {
    if (continuesSplit(line, lines[index - 1])) {
      entries[entries.length - 1].amountMinor += line.entry.amountMinor;
    } else {
      entries.push(line.entry);
    }
  });
  return entries;
}

function buildStatement(lines: CsvLine[]): AccountStatement {
  const [{ accountText, entry }] = lines;
  const iban = readIban(accountText) ?? null;
  return {
    account: {
      iban,
      bankCode: iban && getGermanBankCode(iban),
      number: iban ? null : accountText || null,
      currency: entry.currency,
    },
    openingBalance: null,
    closingBalance: null,
    entries: mergeSplitLines(lines),
  };
}

function findHeadingCurrency(
  headings: string[],
  { columns }: CsvMapping,
): CurrencyCode | undefined {
  const match = HEADING_CURRENCY_PATTERN.exec(headings[columns.amount ?? columns.debit ?? 0] ?? '');
  return match ? findCurrency((match[1] ?? match[2]).toUpperCase()) : undefined;
}

/** Many banks name the account above the header instead of in a column. */
function findTitleIban(titleRows: TableRow[]): string {
  const matches = titleRows.flatMap(row => row.cells.join(';').match(EMBEDDED_IBAN_PATTERN) ?? []);
  return matches.length === 1 ? matches[0] : '';
}

/** Reads the CSV export of a bank, of PayPal or of Kontor: one statement per account and currency. */
export async function readBankCsv(
  source: TextSource,
  options: CsvOptions = {},
): Promise<CsvResult> {
  const { rows, endsWithLineBreak } = await readTable(source);
  const mapping = resolveMapping(rows, options.mapping ?? {});
  if ('question' in mapping) {
    return { kind: 'needsMapping', request: mapping };
  }
  const headings = rows[mapping.headerRowIndex]?.cells ?? [];
  const columnCount = headings.length || rows[0].cells.length;
  const titleIban = findTitleIban(rows.slice(0, mapping.headerRowIndex + 1));
  const currency = findHeadingCurrency(headings, mapping) ?? options.defaultCurrency ?? 'EUR';

  const readLine = (row: TableRow): CsvLine | null => {
    const repeatsHeader = row.cells.every((cell, index) => cell === headings[index]);
    if (repeatsHeader || isFooterRow(row, mapping)) {
      return null;
    }
    if (
      row === rows[rows.length - 1] &&
      !endsWithLineBreak &&
      headings.slice(row.cells.length).some(Boolean)
    ) {
      throw createTruncationError(`the end of line ${row.lineNumber}`);
    }
    checkColumnCount(row, columnCount);
    const entry = readCsvEntry(row, mapping, currency);
    const { account, splitNumber } = mapping.columns;
    return (
      entry && {
        entry,
        accountText: getCell(row, account) || titleIban,
        splitNumber: Number(getCell(row, splitNumber)),
      }
    );
  };

  const lines = await mapInSlices(rows.slice(mapping.headerRowIndex + 1), readLine, options);
  const groups = groupBy(
    lines.filter(line => line !== null),
    line => line.entry.currency + line.accountText,
  );
  return { kind: 'statements', statements: [...groups.values()].map(buildStatement) };
}
