import {
  dependsOnDecimalSeparator,
  inferDecimalSeparator,
  type DecimalSeparator,
} from './amountCells';
import { CSV_HEADINGS, type CsvField } from './csvFields';
import { dependsOnDateOrder, inferDateOrder, parseDateCell, type DateOrder } from './dateCells';
import { findHeader, type ColumnIndexes } from './findHeader';
import type { TableRow } from './readTable';

export interface CsvMapping {
  /** Index into the table's rows; -1 if the file has no header. */
  headerRowIndex: number;
  /** Needs `bookingDate` or `valueDate`, and `amount` or both `debit` and `credit`. */
  columns: ColumnIndexes<CsvField>;
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
}

/** What a mapping screen shows. Its answer is `proposal` with `question` filled in. */
export interface MappingRequest {
  question: 'columns' | 'dateOrder' | 'decimalSeparator';
  /** For a question about a notation, the first cell that has two meanings. */
  example: { lineNumber: number; value: string } | null;
  headings: string[];
  sampleRows: TableRow[];
  proposal: Partial<CsvMapping> & Pick<CsvMapping, 'headerRowIndex' | 'columns'>;
}

const SAMPLE_ROW_COUNT = 5;
const MAX_PROBED_ROW_COUNT = 50;
const DATE_FIELDS: CsvField[] = ['bookingDate', 'valueDate'];
const AMOUNT_FIELDS: CsvField[] = ['amount', 'debit', 'credit'];

export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

function hasRequiredColumns(columns: CsvMapping['columns']): boolean {
  const hasColumn = (field: CsvField): boolean => columns[field] !== undefined;
  return (
    DATE_FIELDS.some(hasColumn) &&
    (hasColumn('amount') || (hasColumn('debit') && hasColumn('credit')))
  );
}

/** With unknown headings, the header is the row before the first full-width row with a date. */
function guessHeaderRowIndex(rows: TableRow[]): number {
  const probedRows = rows.slice(0, MAX_PROBED_ROW_COUNT);
  const columnCount = Math.max(...probedRows.map(row => row.cells.length));
  const firstDataIndex = probedRows.findIndex(
    ({ cells }) =>
      cells.length === columnCount &&
      cells.some(cell => parseDateCell(cell, 'dayFirst') ?? parseDateCell(cell, 'monthFirst')),
  );
  return firstDataIndex < 0 ? 0 : firstDataIndex - 1;
}

/** Some banks put `S` or `H` after the amount, in a column without a heading. */
function addDirectionColumn(
  columns: CsvMapping['columns'],
  dataRows: TableRow[],
): CsvMapping['columns'] {
  if (columns.amount === undefined) {
    return columns;
  }
  const direction = columns.amount + 1;
  const marks = dataRows.map(row => getCell(row, direction)).filter(Boolean);
  return marks.length > 0 && marks.every(mark => /^[SH]$/i.test(mark))
    ? { direction, ...columns }
    : columns;
}

/** Completes `answers`, the user's earlier choices, from the table, or returns the next question. */
export function resolveMapping(
  rows: TableRow[],
  answers: Partial<CsvMapping>,
): CsvMapping | MappingRequest {
  const header = findHeader(rows, CSV_HEADINGS);
  const headerRowIndex = answers.headerRowIndex ?? header?.rowIndex ?? guessHeaderRowIndex(rows);
  const dataRows = rows.slice(headerRowIndex + 1);
  const columns = answers.columns ?? addDirectionColumn(header?.columns ?? {}, dataRows);

  function buildRequest(question: MappingRequest['question'], value?: string): MappingRequest {
    const exampleRow = value ? dataRows.find(row => row.cells.includes(value)) : undefined;
    return {
      question,
      example: value && exampleRow ? { lineNumber: exampleRow.lineNumber, value } : null,
      headings: rows[headerRowIndex]?.cells ?? [],
      sampleRows: dataRows.slice(0, SAMPLE_ROW_COUNT),
      proposal: { ...answers, headerRowIndex, columns },
    };
  }

  function listDistinctCells(fields: CsvField[]): string[] {
    return fields
      .filter(field => columns[field] !== undefined)
      .flatMap(field => [...new Set(dataRows.map(row => getCell(row, columns[field])))]);
  }

  const isRepeated = header?.repeatedFields.some(
    field => field === 'bookingDate' || AMOUNT_FIELDS.includes(field),
  );
  if (!hasRequiredColumns(columns) || (isRepeated && !answers.columns)) {
    return buildRequest('columns');
  }

  const openDates = listDistinctCells(DATE_FIELDS).filter(dependsOnDateOrder);
  const dateOrder =
    answers.dateOrder ?? (openDates.length > 0 ? inferDateOrder(openDates) : 'dayFirst');
  if (!dateOrder) {
    return buildRequest('dateOrder', openDates[0]);
  }

  const amountCells = listDistinctCells(AMOUNT_FIELDS);
  const openAmount = amountCells.find(dependsOnDecimalSeparator);
  // A balance in a title row, such as `3.600,00 €`, also shows the notation.
  const titleAmounts = rows
    .slice(0, headerRowIndex + 1)
    .flatMap(row => row.cells)
    .filter(cell => /\d[.,]\d\d\D*$/.test(cell));
  const decimalSeparator =
    answers.decimalSeparator ??
    (openAmount ? inferDecimalSeparator([...amountCells, ...titleAmounts]) : ',');
  if (!decimalSeparator) {
    return buildRequest('decimalSeparator', openAmount);
  }
  return { headerRowIndex, columns, dateOrder, decimalSeparator };
}
