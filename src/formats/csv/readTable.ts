import Papa, { type Parser, type ParseResult } from 'papaparse';
import { KontorError } from '../../domain/errors';
import { createTimeSlicer } from '../../utils/scheduling';
import { decodeText, type TextSource } from '../decodeText';
import { normaliseLineEnds } from '../lineEnds';
import { unescapeFormula } from './formulaEscaping';

export interface TableRow {
  /** The line of the file in which the row starts, counting from 1. */
  lineNumber: number;
  cells: string[];
}

export interface Table {
  /** All rows that are not empty, title and footer rows included. */
  rows: TableRow[];
  endsWithLineBreak: boolean;
}

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LENGTH = 32_768;
/** Papa Parse takes a substring of the remaining text for each chunk, which Hermes copies. */
const CHUNK_LENGTH = 262_144;

/** Counts the cells in the rows of the most productive width. Title rows have other widths. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const cellCounts = new Map<number, number>();
  for (const { length } of Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data) {
    cellCounts.set(length, (cellCounts.get(length) ?? 0) + length - 1);
  }
  return Math.max(0, ...cellCounts.values());
}

/** Papa Parse's own detection looks at the first ten rows, which are often titles. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map(delimiter =>
    scoreDelimiter(text.slice(0, SAMPLE_LENGTH), delimiter),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function countLines(cells: string[]): number {
  return cells.reduce(
    (count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count),
    1,
  );
}

function createQuoteError(lineNumber: number): KontorError {
  return new KontorError('formats.csvQuoteInvalid', `unbalanced quote in line ${lineNumber}`, {
    lineNumber,
  });
}

function parseRows(text: string, maxRowCount: number): Promise<TableRow[]> {
  const slicer = createTimeSlicer();
  const rows: TableRow[] = [];
  let lineNumber = 1;
  return new Promise((resolve, reject) => {
    function appendChunk({ data, errors }: ParseResult<string[]>, parser: Parser): void {
      for (const cells of data.slice(0, errors[0]?.row)) {
        const trimmedCells = cells.map(cell => unescapeFormula(cell.trim()));
        if (trimmedCells.some(Boolean)) {
          rows.push({ lineNumber, cells: trimmedCells });
        }
        lineNumber += countLines(cells);
      }
      if (errors.length > 0) {
        reject(createQuoteError(lineNumber));
        parser.abort();
      } else if (rows.length > maxRowCount) {
        parser.abort();
      } else if (slicer.isSliceExpired()) {
        parser.pause();
        slicer
          .yieldToEventLoop()
          .then(() => parser.resume())
          .catch(reject);
      }
    }

    Papa.parse<string[]>(text, {
      delimiter: detectDelimiter(text),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: appendChunk,
      complete: () => resolve(rows),
    });
  });
}

/**
 * Reads delimited text with any common delimiter and line ending. Cells are trimmed. A result with
 * more than `maxRowCount` rows may be incomplete.
 */
export async function readTable(source: TextSource, maxRowCount = Infinity): Promise<Table> {
  const text = normaliseLineEnds(await decodeText(source));
  const rows = await parseRows(text, maxRowCount);
  if (rows.length === 0) {
    throw new KontorError('formats.emptyFile', 'table has no rows');
  }
  if (rows.every(row => row.cells.length === 1)) {
    throw new KontorError('formats.unknownFormat', 'text has no delimited columns');
  }
  return { rows, endsWithLineBreak: text.endsWith('\n') };
}
