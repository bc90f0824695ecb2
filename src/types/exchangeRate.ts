import type { CurrencyCode, IsoDate } from './primitives';

export interface ExchangeRate {
  currency: CurrencyCode;
  /** Units of `currency` for one US dollar. */
  perUsd: number;
  date: IsoDate;
  isOverridden: boolean;
}

export type ExchangeRates = Partial<Record<CurrencyCode, ExchangeRate>>;
