import type { CurrencyCode } from '../types/primitives';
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
