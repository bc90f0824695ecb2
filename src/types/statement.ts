import type { CurrencyCode, IsoDate, Money } from './primitives';

export type EntryStatus = 'booked' | 'pending';

/** The format that an entry was read from. Texts and references are comparable within one only. */
export type EntrySource = 'mt940' | 'camt' | 'csv' | 'card' | 'onlineService' | 'manual';

/** One booking as a bank reports it, in any format. An absent value is omitted, never empty. */
export interface StatementEntry {
  /** `null` only for a pending entry that the bank has not dated. */
  bookingDate: IsoDate | null;
  valueDate: IsoDate | null;
  /** Negative for a debit. */
  amountMinor: number;
  currency: CurrencyCode;
  status: EntryStatus;
  counterpartyName: string;
  counterpartyIban?: string;
  counterpartyBic?: string;
  /** The readable remittance text, without the SEPA references. */
  purpose: string;
  /** The bank's name for the kind of booking, such as `FOLGELASTSCHRIFT`. */
  bookingText?: string;
  /** Never a placeholder such as `NONREF` or `NOTPROVIDED`. */
  bankReference?: string;
  endToEndId?: string;
  /** `KREF+` in MT940, `PmtInfId` in CAMT. */
  batchReference?: string;
  mandateId?: string;
  creditorId?: string;
  /** The ISO 20022 reason of a returned payment, such as `AM04`. */
  returnReason?: string;
  /** The amount before the bank converted it to `currency`. */
  originalAmount?: Money;
}

export interface DatedBalance extends Money {
  date: IsoDate | null;
}

/** A position of a securities depot. */
export interface Holding {
  name: string;
  isin: string | null;
  wkn: string | null;
  /** Units, or the face amount if `isPercentagePrice` is set. */
  quantity: number;
  /** Per unit in `priceCurrency`, or a percentage of the face amount. */
  price: number | null;
  priceCurrency: CurrencyCode | null;
  isPercentagePrice: boolean;
  priceDate: IsoDate | null;
  purchasePrice: number | null;
  valueMinor: number;
  currency: CurrencyCode;
}
