import type { IsoDate, Money } from '../../types/primitives';
import type { StatementEntry } from '../../types/statement';
import { findJobParameters } from '../dialog/bankParameters';
import { addressAccount, isJobOffered } from '../dialog/clientState';
import type { Dialog } from '../dialog/dialog';
import { DIKKU, DIKKUS, DKKKU, HIKKU, HIKKUS, HKKKU } from '../segments/creditCard';
import type { AccountReference } from '../segments/groups';
import type { SegmentValues } from '../syntax/defineSegment';
import { getQueryRange } from './queryRange';

type CardResult = SegmentValues<typeof DIKKU>;

export interface CardStatement {
  entries: StatementEntry[];
  balance: Money | null;
}

function buildEntry(values: CardResult['entries'][number]): StatementEntry {
  const { amount, originalAmount, reference } = values;
  const [merchantName = '', ...otherLines] = values.lines;
  return {
    ...amount,
    bookingDate: values.bookingDate,
    valueDate: values.purchaseDate ?? values.bookingDate,
    status: 'booked',
    counterpartyName: merchantName,
    purpose: otherLines.join(' '),
    ...(reference && { bankReference: reference }),
    ...(originalAmount && originalAmount.currency !== amount.currency && { originalAmount }),
  };
}

export function readCardStatement(results: readonly CardResult[]): CardStatement {
  return {
    entries: results.flatMap(result => result.entries).map(buildEntry),
    balance: results.find(result => result.balance)?.balance ?? null,
  };
}

/** Uses HKKKU if the bank offers it for `account`, otherwise DKKKU. */
export async function fetchCardTransactions(
  dialog: Dialog,
  account: AccountReference,
  startDate: IsoDate | null,
): Promise<CardStatement> {
  const { state } = dialog.session;
  const isStandardJob = isJobOffered(state, HKKKU, account);
  const parameters = findJobParameters(state.bankParameters, isStandardJob ? HIKKUS : DIKKUS);
  const order = {
    account: addressAccount(state, account),
    cardNumber: account.number,
    startDate: getQueryRange(dialog, startDate, parameters?.retentionDayCount).startDate,
  };
  return readCardStatement(
    isStandardJob
      ? await dialog.runReadJob(HKKKU, order, HIKKU)
      : await dialog.runReadJob(DKKKU, order, DIKKU),
  );
}
