import { formatDecimal, negateAmount, parseDecimal } from '../../domain/money';
import type { Money } from '../../types/primitives';
import type { DatedBalance } from '../../types/statement';
import { date, group, mapField, optional, text, unused, type Field } from '../syntax/fields';
import { createSyntaxError } from '../syntax/syntaxError';

const GERMANY_COUNTRY_CODE = '280';

/** The identity of an account, also across logins. IBANs can be missing or shared. */
export interface AccountKey {
  bankCode: string;
  number: string;
  subaccount: string;
}

export interface AccountReference extends AccountKey {
  iban: string | null;
  bic: string | null;
}

/** An account in an order. Both account groups take it, so a job is independent of its version. */
export interface AccountAddress extends AccountReference {
  /** Leaves the national members of the international group empty. */
  isIbanOnly?: boolean;
}

export const bankIdentifier: Field<string> = mapField(group({ country: text, bankCode: text }), {
  decode: ({ bankCode }) => bankCode,
  encode: bankCode => ({ country: GERMANY_COUNTRY_CODE, bankCode }),
});

const accountKey = group({ number: text, subaccount: text, bankCode: bankIdentifier });

/** KTV. */
export const nationalAccount: Field<AccountAddress> = mapField(accountKey, {
  decode: (key): AccountAddress => ({ ...key, iban: null, bic: null }),
  encode: account => account,
});

/** KTI. */
export const internationalAccount: Field<AccountAddress> = mapField(
  group({ iban: text, bic: text, key: optional(accountKey) }),
  {
    decode: ({ iban, bic, key }): AccountAddress => ({
      ...(key ?? { bankCode: '', number: '', subaccount: '' }),
      iban: iban || null,
      bic: bic || null,
    }),
    encode: account =>
      account.iban
        ? {
            iban: account.iban,
            bic: account.bic ?? '',
            key: account.isIbanOnly ? undefined : account,
          }
        : { iban: '', bic: '', key: account },
  },
);

/** An unsigned amount. The decimal comma is mandatory and trailing zeros are not allowed. */
export const money: Field<Money> = mapField(group({ amount: text, currency: text }), {
  decode: ({ amount, currency }) => ({ amountMinor: parseDecimal(amount, currency), currency }),
  encode({ amountMinor, currency }) {
    const [integerDigits, fractionDigits = ''] = formatDecimal(amountMinor, currency).split('.');
    return { amount: `${integerDigits},${fractionDigits.replace(/0+$/, '')}`, currency };
  },
});

/** `D` for a debit, `C` for a credit. */
const debitMark: Field<boolean> = mapField(text, {
  decode(mark) {
    if (mark !== 'C' && mark !== 'D') {
      throw createSyntaxError('debit mark is neither C nor D');
    }
    return mark === 'D';
  },
  encode: isDebit => (isDebit ? 'D' : 'C'),
});

interface MarkedMoney {
  magnitude: Money;
  isDebit: boolean;
}

function applySign({ magnitude, isDebit }: MarkedMoney): Money {
  return isDebit ? { ...magnitude, amountMinor: negateAmount(magnitude.amountMinor) } : magnitude;
}

function splitSign({ amountMinor, currency }: Money): MarkedMoney {
  return { magnitude: { amountMinor: Math.abs(amountMinor), currency }, isDebit: amountMinor < 0 };
}

export const signedMoney: Field<Money> = mapField(group({ magnitude: money, isDebit: debitMark }), {
  decode: applySign,
  encode: splitSign,
});

export const balance: Field<DatedBalance> = mapField(
  group({ isDebit: debitMark, magnitude: money, date: optional(date), time: unused() }),
  {
    decode: values => ({ ...applySign(values), date: values.date ?? null }),
    encode: value => ({ ...splitSign(value), date: value.date ?? undefined }),
  },
);

/** The last two elements of a read order. */
export const PAGING_FIELDS = { maxEntryCount: unused(), touchdown: optional(text) };

/** The elements that precede the parameter group in a job's announcement. */
export const ANNOUNCEMENT_FIELDS = {
  maxOrderCount: unused(),
  minSignatureCount: unused(),
  securityClass: unused(),
};

/** Job versions that date from HBCI 2.2 are announced without a security class. */
export const LEGACY_ANNOUNCEMENT_FIELDS = { ...ANNOUNCEMENT_FIELDS, securityClass: unused(0) };
