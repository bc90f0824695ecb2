import type { CurrencyCode, IsoDate } from './primitives';

export interface ExchangeRate {
  currency: CurrencyCode;
  /** Units of `currency` for one US dollar. */
  perUsd: number;
  date: IsoDate;
  isOverridden: boolean;
}

export type ExchangeRates = Partial<Record<CurrencyCode, ExchangeRate>>;

export interface CurrencyConversion {
  /** The user's default currency, in which totals are shown. */
  targetCurrency: CurrencyCode;
  /** Minor units of `targetCurrency` per minor unit of each currency that has a rate. */
  factors: Partial<Record<CurrencyCode, number>>;
}
