import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import { formatDecimal } from '../../domain/money';
import type { IsoDate, Language } from '../../types/primitives';
import type { StatementEntry } from '../../types/statement';
import { splitIntoChunks } from '../../utils/collections';
import { concatenateBytes } from '../../utils/concatenateBytes';
import { mapInSlices, type ProgressOptions } from '../progress';
import { escapeFormula } from './formulaEscaping';

export interface CsvExportLine {
  amountMinor: number;
  categoryName?: string;
  categoryGroupName?: string;
  note?: string;
}

export interface CsvExportEntry extends StatementEntry, CsvExportLine {
  /** The IBAN, number or name of the user's account. */
  accountLabel: string;
  /** If there are any, each becomes a row in place of the entry, so the amounts still add up. */
  splits?: CsvExportLine[];
}

interface ExportRow {
  entry: CsvExportEntry;
  line: CsvExportLine;
  splitNumber?: number;
}

interface ExportColumn extends Record<Language, string> {
  getText(row: ExportRow): string | undefined;
  /** A negative amount starts with `-` but must stay a number. */
  isNumeric?: boolean;
}

/** Without the byte order mark, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const CHUNK_SIZE = 100;

function formatDate(date: IsoDate | null): string | undefined {
  return date?.split('-').reverse().join('.');
}

const COLUMNS: ExportColumn[] = [
  { de: 'Buchungstag', en: 'Booking date', getText: ({ entry }) => formatDate(entry.bookingDate) },
  { de: 'Wertstellung', en: 'Value date', getText: ({ entry }) => formatDate(entry.valueDate) },
  { de: 'Name', en: 'Name', getText: ({ entry }) => entry.counterpartyName },
  { de: 'Verwendungszweck', en: 'Purpose', getText: ({ entry }) => entry.purpose },
  {
    de: 'Betrag',
    en: 'Amount',
    getText: ({ entry, line }) => formatDecimal(line.amountMinor, entry.currency, ','),
    isNumeric: true,
  },
  { de: 'Währung', en: 'Currency', getText: ({ entry }) => entry.currency },
  { de: 'Kategoriegruppe', en: 'Category group', getText: ({ line }) => line.categoryGroupName },
  { de: 'Kategorie', en: 'Category', getText: ({ line }) => line.categoryName },
  { de: 'Teilbuchung', en: 'Split line', getText: ({ splitNumber }) => splitNumber?.toString() },
  { de: 'Notiz', en: 'Note', getText: ({ entry, line }) => line.note || entry.note },
  { de: 'Auftragskonto', en: 'Own account', getText: ({ entry }) => entry.accountLabel },
  { de: 'IBAN', en: 'IBAN', getText: ({ entry }) => entry.counterpartyIban },
  { de: 'BIC', en: 'BIC', getText: ({ entry }) => entry.counterpartyBic },
  { de: 'Buchungstext', en: 'Transaction type', getText: ({ entry }) => entry.bookingText },
  { de: 'Kundenreferenz', en: 'End-to-end ID', getText: ({ entry }) => entry.endToEndId },
  { de: 'Mandatsreferenz', en: 'Mandate reference', getText: ({ entry }) => entry.mandateId },
  { de: 'Gläubiger-ID', en: 'Creditor ID', getText: ({ entry }) => entry.creditorId },
];

function encodeRows(rows: string[][]): Uint8Array {
  const text = Papa.unparse(rows, { delimiter: ';', newline: LINE_END, quotes: true });
  return utf8fromStringLoose(text + LINE_END);
}

function getCells(row: ExportRow): string[] {
  return COLUMNS.map(column => {
    const text = column.getText(row) ?? '';
    return column.isNumeric ? text : escapeFormula(text);
  });
}

function listRows(entry: CsvExportEntry): ExportRow[] {
  return entry.splits?.length
    ? entry.splits.map((line, index) => ({ entry, line, splitNumber: index + 1 }))
    : [{ entry, line: entry }];
}

/** Returns the booked `entries` in German Excel's notation. `language` selects the headings only. */
export async function writeCsv(
  entries: readonly CsvExportEntry[],
  language: Language,
  options: ProgressOptions = {},
): Promise<Uint8Array> {
  const header = encodeRows([COLUMNS.map(column => column[language])]);
  const bookedEntries = entries.filter(entry => entry.status === 'booked');
  const body = await mapInSlices(
    splitIntoChunks(bookedEntries, CHUNK_SIZE),
    chunk => encodeRows(chunk.flatMap(listRows).map(getCells)),
    options,
  );
  return concatenateBytes([utf8fromStringLoose(BYTE_ORDER_MARK), header, ...body]);
}
