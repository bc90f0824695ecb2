import type { CurrencyCode, IsoDate, Timestamp } from './primitives';

export const ACCOUNT_TYPES = [
  'current',
  'savings',
  'fixedTerm',
  'creditCard',
  'depot',
  'buildingSavings',
  'loan',
  'foreignCurrency',
  'paypal',
  'cash',
  'offline',
] as const;

export type AccountType = (typeof ACCOUNT_TYPES)[number];

export interface Account {
  id: string;
  loginId: string | null;
  groupId: string | null;
  name: string;
  type: AccountType;
  currency: CurrencyCode;
  iban: string | null;
  bic: string | null;
  bankName: string | null;
  /** `bankCode`, `number` and `subaccount` identify a bank's account across logins. */
  bankCode: string | null;
  number: string | null;
  subaccount: string;
  holderName: string | null;
  creditorId: string | null;
  /** If set, the balance is `openingBalanceMinor` plus the booked transactions. */
  isManual: boolean;
  openingBalanceMinor: number;
  balanceMinor: number;
  /** When the bank last reported the balance; `null` before the first fetch and if manual. */
  balanceUpdatedAt: Timestamp | null;
  availableMinor: number | null;
  creditLineMinor: number | null;
  /** The day of the last committed fetch of transactions. */
  fetchedThroughDate: IsoDate | null;
  isArchived: boolean;
  sortIndex: number;
}
