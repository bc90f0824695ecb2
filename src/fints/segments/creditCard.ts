import { defineSegment, repeated } from '../syntax/defineSegment';
import { date, group, integer, optional, text, unused, type Field } from '../syntax/fields';
import {
  ANNOUNCEMENT_FIELDS,
  balance,
  internationalAccount,
  nationalAccount,
  PAGING_FIELDS,
  signedMoney,
} from './groups';

/** `lineCount` members of text. Empty lines are skipped. */
function textLines(lineCount: number): Field<string[]> {
  return {
    memberCount: lineCount,
    decode: members => members.map(member => text.decode([member]).trim()).filter(Boolean),
    encode: lines => Array.from({ length: lineCount }, (_, index) => lines[index] ?? ''),
  };
}

const QUERY_FIELDS = {
  cardNumber: text,
  cardSubaccount: unused(),
  startDate: optional(date),
  endDate: unused(),
  ...PAGING_FIELDS,
};

const STATEMENT_FIELDS = {
  cardNumber: unused(),
  cardSubaccount: unused(),
  balance: optional(balance),
  lastBillingDate: unused(),
  nextBillingDate: unused(),
};

const DATE_FIELDS = { cardNumber: unused(), purchaseDate: optional(date), bookingDate: date };

const AMOUNT_FIELDS = {
  originalAmount: optional(signedMoney),
  exchangeRate: unused(),
  amount: signedMoney,
};

const PARAMETER_FIELDS = {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({ retentionDayCount: integer }),
};

/** Credit card transactions. */
export const HKKKU = defineSegment('HKKKU', [1], {
  account: internationalAccount,
  ...QUERY_FIELDS,
});

export const HIKKU = defineSegment('HIKKU', [1], {
  ...STATEMENT_FIELDS,
  entries: repeated(
    group({
      ...DATE_FIELDS,
      billingDate: unused(),
      valueDate: unused(),
      ...AMOUNT_FIELDS,
      lines: textLines(8),
    }),
  ),
});

export const HIKKUS = defineSegment('HIKKUS', [1], PARAMETER_FIELDS);

/** The Sparkassen's own credit card job. Open-source clients disagree about its end date. */
export const DKKKU = defineSegment('DKKKU', [2], { account: nationalAccount, ...QUERY_FIELDS });

export const DIKKU = defineSegment('DIKKU', [2], {
  ...STATEMENT_FIELDS,
  entries: repeated(
    group({
      ...DATE_FIELDS,
      billingDate: unused(),
      ...AMOUNT_FIELDS,
      lines: textLines(9),
      isBilled: unused(),
      reference: optional(text),
    }),
  ),
});

export const DIKKUS = defineSegment('DIKKUS', [2], PARAMETER_FIELDS);
