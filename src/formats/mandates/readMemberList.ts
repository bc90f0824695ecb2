import { MAX_ORDERS_PER_FILE } from '../../constants/limits';
import { getReferenceKey, parseMandateReference } from '../../domain/debits/mandates';
import { KontorError } from '../../domain/errors';
import { parseBic, parsePayeeName, parseSepaIban } from '../../domain/payments/fields';
import type { ListedMember, Mandate } from '../../types/mandate';
import type { IsoDate } from '../../types/primitives';
import {
  dependsOnDecimalSeparator,
  findCurrency,
  inferDecimalSeparator,
  parseAmountCell,
  type DecimalSeparator,
} from '../csv/amountCells';
import {
  dependsOnDateOrder,
  inferDateOrder,
  parseDateCell,
  type DateOrder,
} from '../csv/dateCells';
import type { ColumnIndexes } from '../csv/findHeader';
import { readTable, type TableRow } from '../csv/readTable';
import type { TextSource } from '../decodeText';
import { collapseWhitespace } from '../fieldValues';
import { findMemberHeader, type MemberColumn } from './memberColumns';

export interface MemberList {
  members: ListedMember[];
  /** Rows with neither an IBAN nor a mandate reference, such as members who pay by transfer. */
  skippedLineNumbers: number[];
}

type Columns = ColumnIndexes<MemberColumn>;

/** What the whole list proves about its notation; `null` if nothing does. */
interface Notation {
  dateOrder: DateOrder | null;
  decimalSeparator: DecimalSeparator | null;
}

function getCell({ cells }: TableRow, columns: Columns, column: MemberColumn): string {
  const index = columns[column];
  const cell = index === undefined ? '' : collapseWhitespace(cells[index] ?? '');
  return /^[-–]$/.test(cell) ? '' : cell;
}

function createCellError(
  code: 'cellMissing' | 'cellInvalid' | 'cellAmbiguous' | 'cellRepeated',
  { lineNumber }: TableRow,
  column: MemberColumn,
  value: string,
): KontorError {
  return new KontorError(`debits.${code}`, `${code} for column ${column} in line ${lineNumber}`, {
    lineNumber,
    column,
    value,
  });
}

function parseScheme(cell: string): Mandate['scheme'] | null {
  if (/b2b|firmen/i.test(cell)) {
    return 'B2B';
  }
  return /cor[e1]|basis/i.test(cell) ? 'CORE' : null;
}

function parseFee(cell: string, separator: DecimalSeparator): number | null {
  const amountMinor = parseAmountCell(cell, 'EUR', separator);
  const isEuro = (findCurrency(cell) ?? 'EUR') === 'EUR';
  return isEuro && amountMinor !== null && amountMinor >= 0 ? amountMinor : null;
}

function tryParse<Value>(parse: (cell: string) => Value | null, cell: string): Value | null {
  try {
    return parse(cell);
  } catch {
    return null;
  }
}

function isAmbiguous(column: MemberColumn, cell: string, notation: Notation): boolean {
  if (column === 'fee') {
    return notation.decimalSeparator === null && dependsOnDecimalSeparator(cell);
  }
  const isDate = column === 'signedOn' || column === 'lastCollectedOn';
  return isDate && notation.dateOrder === null && dependsOnDateOrder(cell);
}

function readMember(row: TableRow, columns: Columns, notation: Notation): ListedMember {
  /** `parse` returns `null` or throws for an invalid cell. */
  function readRequired<Value>(column: MemberColumn, parse: (cell: string) => Value | null): Value {
    const cell = getCell(row, columns, column);
    if (cell === '') {
      throw createCellError('cellMissing', row, column, cell);
    }
    if (isAmbiguous(column, cell, notation)) {
      throw createCellError('cellAmbiguous', row, column, cell);
    }
    const value = tryParse(parse, cell);
    if (value === null) {
      throw createCellError('cellInvalid', row, column, cell);
    }
    return value;
  }

  function readOptional<Value>(
    column: MemberColumn,
    parse: (cell: string) => Value | null,
  ): Value | undefined {
    return getCell(row, columns, column) === '' ? undefined : readRequired(column, parse);
  }

  const parseDate = (cell: string): IsoDate | null =>
    parseDateCell(cell, notation.dateOrder ?? 'dayFirst');
  const firstName = readOptional('firstName', parsePayeeName) ?? '';
  const name = readRequired('name', cell => parsePayeeName(`${firstName} ${cell}`));
  const holderName = readOptional('holderName', parsePayeeName);
  const feeMinor = readOptional('fee', cell => parseFee(cell, notation.decimalSeparator ?? ','));
  return {
    reference: readRequired('reference', parseMandateReference),
    name,
    holderName: holderName === name ? null : holderName,
    iban: readRequired('iban', parseSepaIban),
    bic: readOptional('bic', parseBic),
    signedOn: readRequired('signedOn', parseDate),
    scheme: readOptional('scheme', parseScheme),
    // An empty or zero fee exempts the member.
    feeMinor: columns.fee === undefined ? undefined : feeMinor || null,
    lastCollectedOn: readOptional('lastCollectedOn', parseDate),
  };
}

function inferNotation(rows: TableRow[], columns: Columns): Notation {
  const listCells = (column: MemberColumn): string[] =>
    rows.map(row => getCell(row, columns, column));
  return {
    dateOrder: inferDateOrder([...listCells('signedOn'), ...listCells('lastCollectedOn')]),
    decimalSeparator: inferDecimalSeparator(listCells('fee')),
  };
}

/** Leaves room for members without a mandate, which do not count towards the limit. */
const MAX_TABLE_ROW_COUNT = 5 * MAX_ORDERS_PER_FILE;

function checkRowCount(rows: TableRow[], maxRowCount: number): void {
  if (rows.length > maxRowCount) {
    throw new KontorError('debits.tooManyMembers', `table exceeds ${maxRowCount} rows`, {
      maxRowCount: MAX_ORDERS_PER_FILE,
    });
  }
}

function checkRows(rows: TableRow[], columns: Columns, columnCount: number): void {
  if (rows.length === 0) {
    throw new KontorError('debits.noMembers', 'table has no row with a mandate');
  }
  checkRowCount(rows, MAX_ORDERS_PER_FILE);
  const referenceKeys = new Set<string>();
  for (const row of rows) {
    const { cells, lineNumber } = row;
    if (cells.slice(columnCount).some(Boolean)) {
      throw new KontorError('formats.csvColumnCount', `line ${lineNumber} has too many cells`, {
        lineNumber,
        actual: cells.length,
        expected: columnCount,
      });
    }
    const reference = getCell(row, columns, 'reference');
    if (reference !== '' && referenceKeys.has(getReferenceKey(reference))) {
      throw createCellError('cellRepeated', row, 'reference', reference);
    }
    referenceKeys.add(getReferenceKey(reference));
  }
}

/** Reads a CSV member list with German or English headings. One faulty row rejects the list. */
export async function readMemberList(source: TextSource): Promise<MemberList> {
  const { rows } = await readTable(source, MAX_TABLE_ROW_COUNT);
  checkRowCount(rows, MAX_TABLE_ROW_COUNT);
  const { rowIndex, columns } = findMemberHeader(rows);
  const dataRows = rows.slice(rowIndex + 1);
  const hasMandate = (row: TableRow): boolean =>
    getCell(row, columns, 'iban') !== '' || getCell(row, columns, 'reference') !== '';
  const memberRows = dataRows.filter(hasMandate);
  checkRows(memberRows, columns, rows[rowIndex].cells.length);
  const notation = inferNotation(memberRows, columns);
  return {
    members: memberRows.map(row => readMember(row, columns, notation)),
    skippedLineNumbers: dataRows.filter(row => !hasMandate(row)).map(row => row.lineNumber),
  };
}
