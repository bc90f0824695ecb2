/** A calendar date as `YYYY-MM-DD`. It never passes through a time zone. */
export type IsoDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** An ISO 4217 code such as `EUR`. */
export type CurrencyCode = string;

export type Language = 'de' | 'en';

export interface Money {
  /** A signed integer in the minor unit of `currency`. */
  amountMinor: number;
  currency: CurrencyCode;
}

/** Both dates are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}
