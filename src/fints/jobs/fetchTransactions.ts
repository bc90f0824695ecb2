import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { AccountStatement } from '../../formats/accountStatement';
import { readCamt } from '../../formats/camt/readCamt';
import { readMt940 } from '../../formats/mt940/readMt940';
import type { CurrencyCode, IsoDate, Money } from '../../types/primitives';
import type { EntrySource, StatementEntry } from '../../types/statement';
import { concatenateBytes } from '../../utils/concatenateBytes';
import { findJobParameters } from '../dialog/bankParameters';
import { addressAccount, isJobOffered } from '../dialog/clientState';
import type { Dialog } from '../dialog/dialog';
import { DKKKU, HKKKU } from '../segments/creditCard';
import type { AccountReference } from '../segments/groups';
import { HICAZ, HICAZS, HIKAZ, HIKAZS, HKCAZ, HKKAZ } from '../segments/transactions';
import type { SegmentValues } from '../syntax/defineSegment';
import { fetchCardTransactions } from './fetchCardTransactions';
import { getQueryRange } from './queryRange';

const PREFERRED_CAMT_VERSION = 'camt.052.001.08';
const SPACE = 0x20;

type QueriedAccount = AccountReference & { currency: CurrencyCode };

export interface FetchedTransactions {
  source: EntrySource;
  entries: StatementEntry[];
  /** Set by the card jobs, whose accounts often have no balance job. */
  balance?: Money | null;
}

async function readEntries(
  documents: { booked: Uint8Array[]; pending: Uint8Array[] },
  readDocument: (content: Uint8Array) => Promise<AccountStatement[]>,
): Promise<StatementEntry[]> {
  async function readAll(contents: Uint8Array[]): Promise<StatementEntry[]> {
    const statements: AccountStatement[][] = [];
    for (const content of contents.filter(bytes => bytes.some(byte => byte > SPACE))) {
      statements.push(await readDocument(content));
    }
    return statements.flat().flatMap(statement => statement.entries);
  }

  // A pending block that is repeated on every page must count once.
  const distinctPending = new Map(documents.pending.map(bytes => [latin1toString(bytes), bytes]));
  const bookedEntries = await readAll(documents.booked);
  const pendingEntries = await readAll([...distinctPending.values()]);
  return bookedEntries.concat(pendingEntries.map(entry => ({ ...entry, status: 'pending' })));
}

/** A page can end inside a statement, so the pages are concatenated before they are read. */
export function readMt940Pages(
  pages: SegmentValues<typeof HIKAZ>[],
  defaultCurrency?: CurrencyCode,
): Promise<StatementEntry[]> {
  const booked = [concatenateBytes(pages.map(page => page.booked))];
  const pending = pages.map(page => page.pending);
  return readEntries({ booked, pending }, content => readMt940(content, { defaultCurrency }));
}

export function readCamtPages(pages: SegmentValues<typeof HICAZ>[]): Promise<StatementEntry[]> {
  const booked = pages.flatMap(page => page.bookedDocuments);
  const pending = pages.flatMap(page => page.pendingDocuments);
  return readEntries({ booked, pending }, readCamt);
}

async function fetchCamtEntries(
  dialog: Dialog,
  account: QueriedAccount,
  startDate: IsoDate | null,
): Promise<StatementEntry[]> {
  const { state } = dialog.session;
  const { descriptors = [], retentionDayCount } =
    findJobParameters(state.bankParameters, HICAZS) ?? {};
  // Atruvia rejects a list that contains a version that it does not deliver, so one is requested.
  const descriptor = descriptors.find(value => value.includes(PREFERRED_CAMT_VERSION));
  const order = {
    account: addressAccount(state, account),
    descriptors: descriptor ? [descriptor] : descriptors.slice(0, 1),
    includesAllAccounts: false,
    ...getQueryRange(dialog, startDate, retentionDayCount),
  };
  return readCamtPages(await dialog.runReadJob(HKCAZ, order, HICAZ));
}

async function fetchMt940Entries(
  dialog: Dialog,
  account: QueriedAccount,
  startDate: IsoDate | null,
): Promise<StatementEntry[]> {
  const { state } = dialog.session;
  const parameters = findJobParameters(state.bankParameters, HIKAZS);
  const order = {
    account: addressAccount(state, account),
    includesAllAccounts: false,
    ...getQueryRange(dialog, startDate, parameters?.retentionDayCount),
  };
  return readMt940Pages(await dialog.runReadJob(HKKAZ, order, HIKAZ), account.currency);
}

/**
 * Fetches the entries since `startDate`, or for `null` all that the bank retains, with the best job
 * that the bank offers for `account`. Returns `null` if it offers none.
 */
export async function fetchTransactions(
  dialog: Dialog,
  account: QueriedAccount,
  startDate: IsoDate | null,
): Promise<FetchedTransactions | null> {
  const { state } = dialog.session;
  if (isJobOffered(state, HKCAZ, account)) {
    return { source: 'camt', entries: await fetchCamtEntries(dialog, account, startDate) };
  }
  if (isJobOffered(state, HKKAZ, account)) {
    return { source: 'mt940', entries: await fetchMt940Entries(dialog, account, startDate) };
  }
  if (isJobOffered(state, HKKKU, account) || isJobOffered(state, DKKKU, account)) {
    return { source: 'card', ...(await fetchCardTransactions(dialog, account, startDate)) };
  }
  return null;
}
