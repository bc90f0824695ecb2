import { addDays } from '../../../src/domain/dates';
import { sumAmounts } from '../../../src/domain/money';
import type { StatementContent } from '../../../src/formats/accountStatement';
import type { FakeAccount } from '../data/accounts';
import { RETENTION_DAY_COUNT } from '../data/ledger';
import { OrderRejection, type ReturnCode } from '../protocol/reply';
import { getDate, getText } from '../protocol/values';
import { TEST_LOGINS } from '../testLogins';
import type { JobContext } from './job';

/** The element numbers of a transaction query. */
export interface QueryLayout {
  startDate: number;
  endDate: number;
  touchdown: number;
}

export interface EntryPage {
  booked: StatementContent;
  /** Pending entries come with the last page. */
  pending: StatementContent | null;
  returnCode: ReturnCode;
}

export function getPageOffset(
  { dialog, order }: JobContext,
  layout: Pick<QueryLayout, 'touchdown'>,
): number {
  const touchdown = getText(order, layout.touchdown);
  const offset = touchdown ? dialog.touchdownOffsets.get(touchdown) : 0;
  if (offset === undefined) {
    throw new OrderRejection('9210', 'Aufsetzpunkt ungültig.');
  }
  return offset;
}

export function issueTouchdown({ state, dialog }: JobContext, offset: number): ReturnCode {
  const touchdown = state.createId('PAGE');
  dialog.touchdownOffsets.set(touchdown, offset);
  return ['3040', 'Es liegen weitere Informationen vor.', touchdown];
}

/** Returns `null` if the account has no entries for the query. */
export function getEntryPage(
  context: JobContext,
  account: FakeAccount,
  layout: QueryLayout,
): EntryPage | null {
  const { ledger, clock } = context.state;
  const { bank, login } = context.dialog;
  if (login === TEST_LOGINS.bankError) {
    throw new OrderRejection('9010', 'Die Umsatzabfrage ist zurzeit nicht möglich.');
  }
  const today = ledger.getToday();
  const startDate =
    getDate(context.order, layout.startDate) ?? addDays(today, -RETENTION_DAY_COUNT);
  const endDate = getDate(context.order, layout.endDate) ?? today;
  const entriesSinceStart = ledger
    .listBookedEntries(account)
    .filter(entry => entry.bookingDate >= startDate);
  const matches = entriesSinceStart.filter(entry => entry.bookingDate <= endDate);
  const pendingEntries = endDate >= today ? ledger.listPendingEntries(account) : [];
  if (matches.length + pendingEntries.length === 0) {
    return null;
  }
  const offset = getPageOffset(context, layout);
  const pageSize =
    login === TEST_LOGINS.tanForFetch ? Math.ceil(matches.length / 3) : bank.entriesPerPage;
  const entries = matches.slice(offset, offset + pageSize);
  const isLastPage = offset + pageSize >= matches.length;
  const booked = {
    account: { ...account, bic: bank.bic, bankCode: bank.code },
    period: {
      startDate: entries[0]?.bookingDate ?? startDate,
      endDate: isLastPage ? endDate : entries[entries.length - 1].bookingDate,
    },
    openingBalanceMinor: ledger.getBalance(account) - sumAmounts(entriesSinceStart.slice(offset)),
    entries,
    createdAt: clock.getTimestamp(),
  };
  return {
    booked,
    pending:
      isLastPage && pendingEntries.length > 0
        ? { ...booked, openingBalanceMinor: ledger.getBalance(account), entries: pendingEntries }
        : null,
    returnCode: isLastPage
      ? ['0020', 'Auftrag ausgeführt.']
      : issueTouchdown(context, offset + pageSize),
  };
}
