import type { CurrencyCode } from '../../../src/types/primitives';
import { BANK_PROFILES, type BankId } from '../bankProfiles';
import { buildIban } from './identifiers';

/** Balances are fixed for the end of this day, so they do not depend on when the bank starts. */
export const REFERENCE_DATE = '2026-12-31';

/** The account type of HIUPD. */
export const ACCOUNT_TYPE_CODES = {
  current: 1,
  savings: 10,
  fixedTerm: 20,
  depot: 30,
  loan: 40,
  creditCard: 50,
  buildingSavings: 70,
};

export type AccountKind = keyof typeof ACCOUNT_TYPE_CODES;

export interface FakeAccount {
  bankId: BankId;
  kind: AccountKind;
  number: string;
  iban: string | null;
  productName: string;
  holderName: string;
  currency: CurrencyCode;
  referenceBalanceMinor: number;
  creditLineMinor: number;
}

type RequiredKey = 'bankId' | 'kind' | 'number' | 'productName' | 'referenceBalanceMinor';

function defineAccount(
  account: Pick<FakeAccount, RequiredKey> & Partial<FakeAccount>,
): FakeAccount {
  const hasIban = account.kind !== 'creditCard' && account.kind !== 'depot';
  return {
    iban: hasIban ? buildIban(BANK_PROFILES[account.bankId].code, account.number) : null,
    holderName: account.bankId === 'buergerbank' ? 'SV Lindental 1921 e.V.' : 'Erika Mustermann',
    currency: 'EUR',
    creditLineMinor: 0,
    ...account,
  };
}

export const FAKE_ACCOUNTS = {
  current: defineAccount({
    bankId: 'musterbank',
    kind: 'current',
    number: '1004471100',
    productName: 'Girokonto',
    referenceBalanceMinor: 6_212_37,
    creditLineMinor: 2_000_00,
  }),
  savings: defineAccount({
    bankId: 'musterbank',
    kind: 'savings',
    number: '1004471110',
    productName: 'Tagesgeld',
    referenceBalanceMinor: 14_250_80,
  }),
  creditCard: defineAccount({
    bankId: 'musterbank',
    kind: 'creditCard',
    number: '4999990000004821',
    productName: 'Visa Karte',
    referenceBalanceMinor: -412_60,
    creditLineMinor: 3_000_00,
  }),
  buildingSavings: defineAccount({
    bankId: 'musterbank',
    kind: 'buildingSavings',
    number: '1004471170',
    productName: 'Bausparvertrag',
    referenceBalanceMinor: 7_840_00,
  }),
  loan: defineAccount({
    bankId: 'musterbank',
    kind: 'loan',
    number: '1004471140',
    productName: 'Autokredit',
    referenceBalanceMinor: -9_450_00,
  }),
  household: defineAccount({
    bankId: 'nordbank',
    kind: 'current',
    number: '2208150000',
    productName: 'Haushaltskonto',
    referenceBalanceMinor: 1_186_42,
  }),
  fixedTerm: defineAccount({
    bankId: 'nordbank',
    kind: 'fixedTerm',
    number: '2208150020',
    productName: 'Festgeld',
    referenceBalanceMinor: 10_550_00,
  }),
  depot: defineAccount({
    bankId: 'nordbank',
    kind: 'depot',
    number: '2208150030',
    productName: 'Depot',
    referenceBalanceMinor: 0,
  }),
  dollar: defineAccount({
    bankId: 'nordbank',
    kind: 'current',
    number: '2208150090',
    productName: 'Währungskonto USD',
    currency: 'USD',
    referenceBalanceMinor: 3_420_15,
  }),
  club: defineAccount({
    bankId: 'buergerbank',
    kind: 'current',
    number: '3019210000',
    productName: 'Vereinskonto',
    referenceBalanceMinor: 8_934_18,
  }),
  clubReserve: defineAccount({
    bankId: 'buergerbank',
    kind: 'savings',
    number: '3019210010',
    productName: 'Rücklage',
    referenceBalanceMinor: 21_500_00,
  }),
};

export function listAccounts(bankId: BankId): FakeAccount[] {
  return Object.values(FAKE_ACCOUNTS).filter(account => account.bankId === bankId);
}
