import moment from 'moment';
import 'moment/locale/de';
import type {
  CurrencyCode,
  DateRange,
  IsoDate,
  Language,
  Money,
  Timestamp,
} from '../types/primitives';
import { formatDecimal, getDecimalCount, roundAmount } from './money';

export interface MoneyFormat {
  /** Puts `+` before a positive amount. */
  isSigned?: boolean;
  /** Rounds to whole units, for chart labels. */
  isRounded?: boolean;
  /** Replaces the digits with dots. */
  isHidden?: boolean;
}

const CURRENCY_SYMBOLS: Record<CurrencyCode, string> = { EUR: '€', GBP: '£', JPY: '¥', USD: '$' };
const NARROW_SPACE = '\u202f';
const MINUS_SIGN = '−';

const SEPARATORS = {
  de: { decimal: ',', group: '.' },
  en: { decimal: '.', group: ',' },
} as const;

const DATE_PATTERNS = {
  day: { de: 'D.', en: 'D' },
  dayMonth: { de: 'D. MMM', en: 'D MMM' },
  dayMonthYear: { de: 'D. MMM YYYY', en: 'D MMM YYYY' },
  weekday: { de: 'dddd, D. MMMM', en: 'dddd, D MMMM' },
  weekdayYear: { de: 'dd, D. MMMM YYYY', en: 'ddd, D MMMM YYYY' },
  month: { de: 'MMM', en: 'MMM' },
  monthYear: { de: 'MMMM YYYY', en: 'MMMM YYYY' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export function getCurrencySymbol(currency: CurrencyCode): string {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

/** Rewrites a plain decimal such as `-1234.5` in the notation of `language`. */
function localiseDecimal(decimalText: string, language: Language): string {
  const { decimal, group } = SEPARATORS[language];
  const [integerPart, fractionPart] = decimalText.replace('-', MINUS_SIGN).split('.');
  const groupedPart = integerPart.replace(/\d(?=(\d{3})+$)/g, `$&${group}`);
  return fractionPart ? groupedPart + decimal + fractionPart : groupedPart;
}

export function formatNumber(value: number, language: Language, maxDecimalCount = 0): string {
  return localiseDecimal(String(Number(value.toFixed(maxDecimalCount))), language);
}

export function formatPercent(ratio: number, language: Language, maxDecimalCount = 0): string {
  return `${formatNumber(ratio * 100, language, maxDecimalCount)}${NARROW_SPACE}%`;
}

export function formatMoney(
  { amountMinor, currency }: Money,
  language: Language,
  format: MoneyFormat = {},
): string {
  const suffix = NARROW_SPACE + getCurrencySymbol(currency);
  if (format.isHidden) {
    return `••••${suffix}`;
  }
  const decimalText = format.isRounded
    ? String(roundAmount(amountMinor / 10 ** getDecimalCount(currency)))
    : formatDecimal(amountMinor, currency);
  const prefix = format.isSigned && amountMinor > 0 ? '+' : '';
  return prefix + localiseDecimal(decimalText, language) + suffix;
}

/** Returns the text of an amount field, which `parseAmountInput` reads back. */
export function formatAmountInput({ amountMinor, currency }: Money, language: Language): string {
  return formatDecimal(amountMinor, currency, SEPARATORS[language].decimal);
}

export function formatDate(
  date: IsoDate,
  language: Language,
  style: DateStyle = 'dayMonthYear',
): string {
  return moment.utc(date).locale(language).format(DATE_PATTERNS[style][language]);
}

/** Leaves out what both dates share, and the year of `today`: `1–18 Mar`. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  language: Language,
  today: IsoDate,
): string {
  const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const isThisYear = isOneYear && endDate.slice(0, 4) === today.slice(0, 4);
  const endText = formatDate(endDate, language, isThisYear ? 'dayMonth' : 'dayMonthYear');
  if (startDate === endDate) {
    return endText;
  }
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${formatDate(startDate, language, 'day')}–${endText}`;
  }
  return `${formatDate(startDate, language, isOneYear ? 'dayMonth' : 'dayMonthYear')} – ${endText}`;
}

export function formatTime(timestamp: Timestamp): string {
  return moment(timestamp).format('HH:mm');
}

/** Such as `2 minutes ago`. */
export function formatElapsedTime(
  timestamp: Timestamp,
  now: Timestamp,
  language: Language,
): string {
  return moment(Math.min(timestamp, now)).locale(language).from(now);
}
