import type { Account } from './account';
import type { CurrencyCode, IsoDate, Money } from './primitives';

/** A payment or income that is not yet part of the booked balance. */
export interface ExpectedItem extends Money {
  origin: 'pending' | 'scheduled' | 'standing' | 'contract';
  accountId: string;
  date: IsoDate;
  name: string;
  iban: string | null;
  categoryId: string | null;
  isTransfer: boolean;
  /** The contract that this item pays, whatever its origin. */
  contractId?: string;
}

export interface BalancePoint {
  date: IsoDate;
  amountMinor: number;
}

/** The first day on which an account is expected to be below zero. */
export interface OverdraftWarning extends BalancePoint {
  account: Account;
}

export interface PaydayOutlook {
  /** The currency of all amounts but those of `accounts` and `items`. */
  currency: CurrencyCode;
  payday: IsoDate;
  /** The accounts whose money is there to spend. */
  accounts: Account[];
  balanceMinor: number;
  /** What enters or leaves `accounts` before payday. */
  items: ExpectedItem[];
  freeMinor: number;
  /** The balance after each day, from today until shortly after payday. */
  futurePoints: BalancePoint[];
}

export type OutlookGap = 'tooLittleHistory' | 'noPayday';

export interface Forecast {
  outlook: PaydayOutlook | OutlookGap;
  warnings: OverdraftWarning[];
}
