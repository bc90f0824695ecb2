import type { CurrencyCode, Language } from '../types/primitives';
import { KontorError } from './errors';

// ISO 4217 currencies whose minor unit is not a hundredth.
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

/** Leaves room to add thousands of amounts without exceeding `Number.MAX_SAFE_INTEGER`. */
const MAX_AMOUNT_MINOR = 999_999_999_999;

const DECIMAL_PATTERN = /^([+-]?)(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERNS: Record<Language, RegExp> = {
  de: /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
  en: /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
};
const GROUP_SEPARATORS: Record<Language, string> = { de: '.', en: ',' };
const GROUPING_SPACE_PATTERN = /\s(?=\d{3}(?!\d))/g;
/** Without its separator, `12 50` or `12€50` would be read as 1250. */
const SEPARATED_DIGITS_PATTERN = /\d[\s€]+\d/;

export function getDecimalCount(currency: CurrencyCode): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

function createDecimalCountError(decimalCount: number): KontorError {
  return new KontorError(
    'common.amountTooManyDecimals',
    `amount has more than ${decimalCount} decimals`,
    { decimalCount },
  );
}

/**
 * Converts a machine-written decimal without digit grouping (`-12.5`, `12,`) to minor units.
 * Surplus decimals must be zeros: an amount is never rounded.
 */
export function parseDecimal(text: string, currency: CurrencyCode): number {
  const [, sign, integerDigits = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (integerDigits === '' && fractionDigits === '') {
    throw new KontorError('common.amountInvalid', 'text is not a decimal number');
  }
  const decimalCount = getDecimalCount(currency);
  if (Number(fractionDigits.slice(decimalCount)) !== 0) {
    throw createDecimalCountError(decimalCount);
  }
  const magnitude = Number(
    integerDigits + fractionDigits.slice(0, decimalCount).padEnd(decimalCount, '0'),
  );
  if (magnitude > MAX_AMOUNT_MINOR) {
    throw new KontorError(
      'common.amountTooLarge',
      `amount exceeds ${MAX_AMOUNT_MINOR} minor units`,
    );
  }
  return sign === '-' ? negateAmount(magnitude) : magnitude;
}

/** Negates without producing `-0`. */
export function negateAmount(amountMinor: number): number {
  return 0 - amountMinor;
}

function removeDigitGrouping(text: string, language: Language): string {
  // With one separator, as in `1.234`, only `language` tells a group from a fraction.
  const notations: Language[] = DECIMAL_PATTERN.test(text) ? [language] : ['de', 'en'];
  const notation = notations.find(candidate => GROUPED_PATTERNS[candidate].test(text));
  return notation ? text.split(GROUP_SEPARATORS[notation]).join('') : text;
}

/**
 * Converts an amount as a user types it (`12,34`, `12.34`, `1.234,56 €`) to minor units.
 * `1.234` is a thousand in German and an error (three decimals) in English.
 */
export function parseAmountInput(text: string, currency: CurrencyCode, language: Language): number {
  if (SEPARATED_DIGITS_PATTERN.test(text.replace(GROUPING_SPACE_PATTERN, ''))) {
    throw new KontorError('common.amountInvalid', 'text has a space or € between its digits');
  }
  const compactText = text.replace(/[\s€]/g, '').replace(/^[−–]/, '-');
  const decimalText = removeDigitGrouping(compactText, language);
  const fractionDigits = DECIMAL_PATTERN.exec(decimalText)?.[3] ?? '';
  if (fractionDigits.length > getDecimalCount(currency)) {
    throw createDecimalCountError(getDecimalCount(currency));
  }
  return parseDecimal(decimalText, currency);
}

export function parsePositiveAmountInput(
  text: string,
  currency: CurrencyCode,
  language: Language,
): number {
  const amountMinor = parseAmountInput(text, currency, language);
  if (amountMinor <= 0) {
    throw new KontorError('common.amountNotPositive', 'amount must be above 0');
  }
  return amountMinor;
}

/** Formats `amountMinor` with all decimals and no digit grouping, such as `-1234.50`. */
export function formatDecimal(
  amountMinor: number,
  currency: CurrencyCode,
  decimalSeparator: '.' | ',' = '.',
): string {
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError('amountMinor must be a safe integer');
  }
  const decimalCount = getDecimalCount(currency);
  const sign = amountMinor < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinor)).padStart(decimalCount + 1, '0');
  if (decimalCount === 0) {
    return sign + digits;
  }
  return sign + digits.slice(0, -decimalCount) + decimalSeparator + digits.slice(-decimalCount);
}

/** Rounds half away from zero, so that a debit and its refund round to the same magnitude. */
export function roundAmount(fractionalMinor: number): number {
  const magnitude = Math.round(Math.abs(fractionalMinor));
  return fractionalMinor < 0 ? negateAmount(magnitude) : magnitude;
}

export function sumAmounts(items: readonly { amountMinor: number }[]): number {
  return items.reduce((total, item) => total + item.amountMinor, 0);
}
