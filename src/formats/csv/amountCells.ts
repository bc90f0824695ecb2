import { negateAmount, parseDecimal } from '../../domain/money';
import type { CurrencyCode } from '../../types/primitives';

export type DecimalSeparator = ',' | '.';

const CURRENCY_SYMBOLS: Partial<Record<string, CurrencyCode>> = {
  '€': 'EUR',
  '£': 'GBP',
  $: 'USD',
};
const CURRENCY_PATTERN = /[A-Z]{3}|[€£$]/;
/** A sign or a parenthesis, the digits, and a sign, a parenthesis or a debit or credit mark. */
const AMOUNT_PATTERN = /^([-+(]?)([\d.,]+)([-+)SH]?)$/;
const NOTATION_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ',': /^([1-9]\d{0,2}(\.\d{3})+|\d*)(,\d*)?$/,
  '.': /^([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d*)?$/,
};
const DECIMAL_SEPARATORS: DecimalSeparator[] = [',', '.'];

function splitAmount(cell: string): { digits: string; isNegative: boolean } | null {
  const compactText = cell
    .replace(CURRENCY_PATTERN, '')
    .replace(/[\s'’]/g, '')
    .replace(/[−–]/, '-');
  // `12,-` is a German way to write a whole amount, not a negative one.
  const match = AMOUNT_PATTERN.exec(compactText.replace(/,-+$/, ','));
  return match && { digits: match[2], isNegative: /[-(S]/.test(match[1] + match[3]) };
}

function listPossibleSeparators(digits: string): DecimalSeparator[] {
  return DECIMAL_SEPARATORS.filter(separator => NOTATION_PATTERNS[separator].test(digits));
}

/** Returns the code of a currency symbol, and any other `text` unchanged. */
export function resolveCurrencySymbol(text: string): string {
  return CURRENCY_SYMBOLS[text] ?? text;
}

/** Returns the currency that `text` names by code or symbol. */
export function findCurrency(text: string): CurrencyCode | undefined {
  const mark = CURRENCY_PATTERN.exec(text)?.[0];
  return mark && resolveCurrencySymbol(mark);
}

/** Returns whether the value of `cell` depends on the decimal separator, as that of `1.000` does. */
export function dependsOnDecimalSeparator(cell: string): boolean {
  return /^\D*[1-9]\d{0,2}[.,]\d{3}[^\d.,]*$/.test(cell);
}

function findProvenSeparator(cells: string[]): DecimalSeparator | null {
  for (const cell of cells) {
    const separators = listPossibleSeparators(splitAmount(cell)?.digits ?? '');
    if (separators.length === 1) {
      return separators[0];
    }
  }
  return null;
}

/**
 * Returns the separator that an amount such as `12,50` proves, or `null` if there is none. It is
 * also `null` for `12.5` beside `1.000`, where mixed notations are likelier than three decimals.
 */
export function inferDecimalSeparator(cells: string[]): DecimalSeparator | null {
  const separator = findProvenSeparator(cells);
  const impliesThreeDecimals =
    separator && cells.some(cell => dependsOnDecimalSeparator(cell) && cell.includes(separator));
  return impliesThreeDecimals ? null : separator;
}

/** Returns `null` if `cell` is no amount. `defaultSeparator` decides only what `cell` leaves open. */
export function parseAmountCell(
  cell: string,
  currency: CurrencyCode,
  defaultSeparator: DecimalSeparator,
): number | null {
  const amount = splitAmount(cell);
  const separators = amount ? listPossibleSeparators(amount.digits) : [];
  if (!amount || separators.length === 0) {
    return null;
  }
  const separator = separators.length === 1 ? separators[0] : defaultSeparator;
  try {
    const magnitude = parseDecimal(
      amount.digits.replace(separator === ',' ? /\./g : /,/g, ''),
      currency,
    );
    return amount.isNegative ? negateAmount(magnitude) : magnitude;
  } catch {
    return null;
  }
}
