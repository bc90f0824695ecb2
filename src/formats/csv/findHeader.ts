import { normaliseText } from '../../domain/text';
import type { TableRow } from './readTable';

/** The headings under which each field can appear, the most specific one first. */
export type ColumnHeadings<Field extends string> = Record<Field, readonly string[]>;

export type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;

export interface TableHeader<Field extends string> {
  rowIndex: number;
  columns: ColumnIndexes<Field>;
  /** Fields whose heading occurs more than once. `columns` has the first occurrence. */
  repeatedFields: Field[];
}

/** As in `Betrag (€)` and `Umsatz in EUR`. */
export const HEADING_CURRENCY_PATTERN = /(?:\(|\bin )([A-Z]{3}|€)\)?$|[ _](EUR|€)$/i;

const MAX_TITLE_ROW_COUNT = 50;

/** Ignores case, punctuation, a currency, and umlauts, which some exports have lost. */
function normaliseHeading(heading: string): string {
  return normaliseText(heading.replace(HEADING_CURRENCY_PATTERN, '')).replace(
    /[aou]e|[^a-z\d]/g,
    '',
  );
}

function matchColumns<Field extends string>(
  cells: string[],
  normalisedHeadings: [Field, string[]][],
): Omit<TableHeader<Field>, 'rowIndex'> {
  const unusedCells: (string | null)[] = cells.map(normaliseHeading);
  const columns: ColumnIndexes<Field> = {};
  const repeatedFields: Field[] = [];
  for (const [field, headings] of normalisedHeadings) {
    const heading = headings.find(candidate => unusedCells.includes(candidate));
    if (heading) {
      const columnIndex = unusedCells.indexOf(heading);
      columns[field] = columnIndex;
      unusedCells[columnIndex] = null;
      if (unusedCells.includes(heading)) {
        repeatedFields.push(field);
      }
    }
  }
  return { columns, repeatedFields };
}

/**
 * Returns the row that names the most fields, or `null` if none names two. A column serves one
 * field only: the first in `headings` that lists it.
 */
export function findHeader<Field extends string>(
  rows: TableRow[],
  headings: ColumnHeadings<Field>,
): TableHeader<Field> | null {
  const normalisedHeadings = (Object.keys(headings) as Field[]).map((field): [Field, string[]] => [
    field,
    headings[field].map(normaliseHeading),
  ]);
  let header: TableHeader<Field> | null = null;
  let bestFieldCount = 1;
  for (const [rowIndex, { cells }] of rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    const match = matchColumns(cells, normalisedHeadings);
    const fieldCount = Object.keys(match.columns).length;
    if (fieldCount > bestFieldCount) {
      header = { rowIndex, ...match };
      bestFieldCount = fieldCount;
    }
  }
  return header;
}
