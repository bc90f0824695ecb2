import type { CurrencyCode, IsoDate } from './primitives';
import type { Transaction } from './transaction';

export const CONTRACT_INTERVALS = [1, 2, 3, 6, 12] as const;

export type ContractInterval = (typeof CONTRACT_INTERVALS)[number];

/** The fields of a booked transaction that contract detection reads. */
export type Payment = Pick<
  Transaction,
  | 'id'
  | 'accountId'
  | 'bookingDate'
  | 'amountMinor'
  | 'currency'
  | 'counterpartyName'
  | 'counterpartyIban'
  | 'purpose'
  | 'bookingText'
  | 'creditorId'
  | 'mandateId'
  | 'categoryId'
  | 'isTransfer'
>;

/** What the user can enter or correct. */
export interface ContractTerms {
  accountId: string;
  name: string;
  /** Negative for an expense, in the currency of the account. */
  amountMinor: number;
  intervalMonths: ContractInterval;
  nextDate: IsoDate;
  categoryId: string | null;
}

/** The user's decision on a detected contract, or a contract that the user added. */
export interface ContractRecord extends ContractTerms {
  id: string;
  status: 'confirmed' | 'dismissed';
  /** The latest payment when the record was saved. It identifies the detected contract. */
  lastPayment: Payment | null;
}

export interface Contract extends ContractTerms {
  id: string;
  status: 'detected' | ContractRecord['status'];
  currency: CurrencyCode;
  /** Set for a regular transfer between own accounts. */
  isTransfer: boolean;
  /** The day of the month on which it is due before a shift to a bank day. */
  dueDay: number;
  /** Set if a payment that is due on a closing day comes earlier instead of later. */
  shiftsBackward: boolean;
  /** Newest first. Empty for a contract that the user added. */
  payments: Payment[];
}
