import { RETENTION_DAY_COUNT } from '../data/ledger';
import type { DatedEntry } from '../data/series';
import { buildSegment, buildSuccessReply, OrderRejection, type Reply } from '../protocol/reply';
import {
  formatAmount,
  formatBalance,
  formatDate,
  getDate,
  getMark,
  getText,
} from '../protocol/values';
import { getOrderAccount } from './accountReference';
import type { Job, JobContext } from './job';

function formatCardEntry(cardNumber: string, entry: DatedEntry): string[] {
  const { amountMinor, currency } = entry;
  const dates = [
    formatDate(entry.valueDate ?? entry.bookingDate),
    formatDate(entry.bookingDate),
    '',
  ];
  const amount = [formatAmount(amountMinor, currency), currency, getMark(amountMinor)];
  const textLines = [entry.counterpartyName, entry.purpose, ...Array(7).fill('')];
  return [
    cardNumber,
    ...dates,
    ...amount,
    '1,',
    ...amount,
    ...textLines,
    'J',
    entry.bankReference ?? '',
  ];
}

function answerCardQuery(context: JobContext): Reply {
  const { ledger } = context.state;
  const account = getOrderAccount(context, 'national', ['creditCard']);
  if (getText(context.order, 2) !== account.number) {
    throw new OrderRejection('9210', 'Kartennummer ungültig.');
  }
  const startDate = getDate(context.order, 4) ?? '';
  const entries = ledger
    .listBookedEntries(account)
    .filter(entry => entry.bookingDate >= startDate)
    .map(entry => formatCardEntry(account.number, entry));
  const balance = formatBalance(ledger.getBalance(account), account.currency, ledger.getToday());
  return buildSuccessReply(
    buildSegment('DIKKU', 2, [account.number, '', balance, '', '', ...entries]),
  );
}

export const CARD_JOBS: Job[] = [
  {
    code: 'DKKKU',
    versions: { musterbank: [2] },
    accountKinds: ['creditCard'],
    parameters: [String(RETENTION_DAY_COUNT), 'N', 'J'],
    tanPolicy: 'none',
    execute: answerCardQuery,
  },
];
