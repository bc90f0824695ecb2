import type { CurrencyCode, DateRange, IsoDate, Money } from './primitives';
import type { EntrySource, EntryStatus } from './statement';

export type TransactionId = number;

/** The fields of a transaction that its source provides. */
export interface Booking {
  bookingDate: IsoDate;
  valueDate: IsoDate;
  amountMinor: number;
  currency: CurrencyCode;
  status: EntryStatus;
  source: EntrySource;
  counterpartyName: string;
  counterpartyIban: string | null;
  counterpartyBic: string | null;
  purpose: string;
  bookingText: string | null;
  bankReference: string | null;
  endToEndId: string | null;
  batchReference: string | null;
  mandateId: string | null;
  creditorId: string | null;
  returnReason: string | null;
  originalAmount: Money | null;
}

export interface Transaction extends Booking {
  id: TransactionId;
  accountId: string;
  categoryId: string | null;
  /** The rule that assigned `categoryId`. It may have been deleted since. */
  ruleId: string | null;
  /** Set if the user chose the category or split the transaction; rules then leave it alone. */
  isManualCategory: boolean;
  hasSplits: boolean;
  /** A transfer between own accounts is neither income nor expense. */
  isTransfer: boolean;
  /** Set if the user decided `isTransfer`; detection then leaves it alone. */
  isManualTransfer: boolean;
  /** Set if the user's edits came from a pending entry that may not be this booking. */
  needsReview: boolean;
  note: string;
}

export interface SplitLine {
  categoryId: string | null;
  amountMinor: number;
  note: string;
}

export type MoneyFlow = 'income' | 'expense' | 'transfer';

export interface TransactionFilter {
  accountIds?: string[];
  dateRange?: DateRange;
  searchText?: string;
  counterpartyName?: string;
  /** `null` stands for uncategorised. A split transaction matches with its matching lines. */
  categoryIds?: (string | null)[];
  flow?: MoneyFlow;
  needsReview?: boolean;
}

/** The sort key of the last row of a page. */
export type TransactionCursor = Pick<Transaction, 'bookingDate' | 'id'>;

export interface TransactionListItem extends Pick<
  Transaction,
  | 'id'
  | 'accountId'
  | 'bookingDate'
  | 'amountMinor'
  | 'currency'
  | 'status'
  | 'counterpartyName'
  | 'counterpartyIban'
  | 'purpose'
  | 'bookingText'
  | 'categoryId'
  | 'hasSplits'
  | 'isTransfer'
  | 'needsReview'
> {
  /** `amountMinor`, or the sum of the split lines that match the filter. */
  matchedMinor: number;
  /** `matchedMinor` in the default currency; `null` if the rate is missing. */
  convertedMinor: number | null;
}

export interface TransactionSummary {
  transactionCount: number;
  total: Money;
  /** Transactions that are left out of `total` because their rate is missing. */
  unconvertedCount: number;
}
