import { addDays } from '../../domain/dates';
import { normaliseText } from '../../domain/text';
import type { IsoDate } from '../../types/primitives';
import { buildClampedDate, expandShortYear } from '../fieldValues';

export type DateOrder = 'dayFirst' | 'monthFirst';

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:$|[T ,])/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)([-/.]) ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?:$|[ ,])/;
const DAY_MONTH_NAME_PATTERN = /^(\d\d?)[-. ]+([a-z]{3,9})[-., ]+(\d{4}|\d\d)(?:$|[ ,])/;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3,9})\.? (\d\d?),? /;
/** German and English month names, after `normaliseText`. */
const MONTH_PATTERNS = 'jan|jae feb mar|mae|mrz apr mai|may jun jul aug sep okt|oct nov dez|dec'
  .split(' ')
  .map(prefixes => new RegExp(`^(${prefixes})`));
/** A date cell that has lost its format shows its serial number. These are 1982 to 2064. */
const SERIAL_NUMBER_PATTERN = /^[345]\d{4}$/;
const SERIAL_NUMBER_EPOCH = '1899-12-30';

function buildDate(yearDigits: string, month: string | number, day: string): IsoDate | null {
  const year = yearDigits.length === 2 ? expandShortYear(Number(yearDigits)) : Number(yearDigits);
  return buildClampedDate(year, Number(month), Number(day));
}

function parseDateWithMonthName(cell: string): IsoDate | null {
  const match = DAY_MONTH_NAME_PATTERN.exec(
    normaliseText(cell).replace(MONTH_NAME_DAY_PATTERN, '$2 $1 '),
  );
  return (
    match &&
    buildDate(match[3], MONTH_PATTERNS.findIndex(pattern => pattern.test(match[2])) + 1, match[1])
  );
}

/** Returns `null` if `cell` is no date. A time after the date is ignored. */
export function parseDateCell(cell: string, order: DateOrder): IsoDate | null {
  const yearLastMatch = YEAR_LAST_PATTERN.exec(cell);
  if (yearLastMatch) {
    const [, first, separator, second, year] = yearLastMatch;
    const isDayFirst = separator === '.' || order === 'dayFirst';
    return isDayFirst ? buildDate(year, second, first) : buildDate(year, first, second);
  }
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(cell) ?? COMPACT_PATTERN.exec(cell);
  if (yearFirstMatch) {
    return buildDate(yearFirstMatch[1], yearFirstMatch[2], yearFirstMatch[3]);
  }
  return SERIAL_NUMBER_PATTERN.test(cell)
    ? addDays(SERIAL_NUMBER_EPOCH, Number(cell))
    : parseDateWithMonthName(cell);
}

/** Returns whether the meaning of `cell` depends on the date order, as that of `01/02/2027` does. */
export function dependsOnDateOrder(cell: string): boolean {
  return (
    /^\d\d?[-/]/.test(cell) && parseDateCell(cell, 'dayFirst') !== parseDateCell(cell, 'monthFirst')
  );
}

/** Returns the order that a date such as `13/01/2027` proves, or `null` if there is none. */
export function inferDateOrder(cells: string[]): DateOrder | null {
  for (const cell of cells) {
    if (dependsOnDateOrder(cell) && !parseDateCell(cell, 'monthFirst')) {
      return 'dayFirst';
    }
    if (dependsOnDateOrder(cell) && !parseDateCell(cell, 'dayFirst')) {
      return 'monthFirst';
    }
  }
  return null;
}
