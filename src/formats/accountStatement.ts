import type { Account } from '../types/account';
import type { CurrencyCode, DateRange, Timestamp } from '../types/primitives';
import type { DatedBalance, StatementEntry } from '../types/statement';

/** The account that a statement belongs to, as far as the file names it. */
export interface StatementAccount {
  iban: string | null;
  bankCode: string | null;
  number: string | null;
  currency: CurrencyCode | null;
}

export interface AccountStatement {
  account: StatementAccount;
  openingBalance: DatedBalance | null;
  closingBalance: DatedBalance | null;
  entries: StatementEntry[];
}

/** What a writer needs. It derives the closing balance, so that a statement always adds up. */
export interface StatementContent {
  account: Pick<Account, 'iban' | 'bic' | 'bankCode' | 'number' | 'currency' | 'holderName'>;
  period: DateRange;
  /** The balance before the first of `entries`. */
  openingBalanceMinor: number;
  /** Oldest first. */
  entries: readonly StatementEntry[];
  createdAt: Timestamp;
}
