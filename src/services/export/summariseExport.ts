import { getAccount } from '../../database/accountRepository';
import {
  type BookedTotals,
  findFirstBookingDate,
  findOpeningBalance,
  getBookedTotals,
} from '../../database/bookedHistoryRepository';
import { findLastBookingDate } from '../../database/transactionRepository';
import { getLocalDate } from '../../domain/dates';
import type { Account } from '../../types/account';
import type { DateRange } from '../../types/primitives';
import type { UnlockedContext } from '../context';

export type ExportContext = Pick<UnlockedContext, 'database' | 'clock'>;

export interface ExportScope {
  accountId: string;
  dateRange: DateRange;
}

export interface ExportSummary extends BookedTotals {
  account: Account;
  /** The part of the date range that the stored history covers. The balances carry its dates. */
  period: DateRange;
  /** `null` if the bank has never reported a balance. */
  openingBalanceMinor: number | null;
}

async function getCoveredPeriod(
  { database, clock }: ExportContext,
  account: Account,
  dateRange: DateRange,
): Promise<DateRange> {
  const firstDate = account.isManual ? null : await findFirstBookingDate(database, account.id);
  const lastBookingDate = (await findLastBookingDate(database, account.id)) ?? '';
  const updateDate = account.fetchedThroughDate ?? getLocalDate(clock.getTimestamp());
  const lastDate = lastBookingDate > updateDate ? lastBookingDate : updateDate;
  const startDate = firstDate && firstDate > dateRange.startDate ? firstDate : dateRange.startDate;
  const endDate = lastDate < dateRange.endDate ? lastDate : dateRange.endDate;
  return startDate <= endDate ? { startDate, endDate } : dateRange;
}

export async function summariseExport(
  context: ExportContext,
  { accountId, dateRange }: ExportScope,
): Promise<ExportSummary> {
  const { database } = context;
  const account = await getAccount(database, accountId);
  const period = await getCoveredPeriod(context, account, dateRange);
  return {
    ...(await getBookedTotals(database, account, period)),
    account,
    period,
    openingBalanceMinor: await findOpeningBalance(database, account, period.startDate),
  };
}
