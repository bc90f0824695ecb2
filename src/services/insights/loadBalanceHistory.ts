import { listAccounts } from '../../database/accountRepository';
import { listSnapshots, sumDaysAfter } from '../../database/balanceRepository';
import type { Database } from '../../database/database';
import { getBalance, hasBookings } from '../../domain/accounts';
import { sumConverted } from '../../domain/currencyConversion';
import { listDates } from '../../domain/dates';
import type { Account } from '../../types/account';
import type { BalancePoint } from '../../types/forecast';
import type { DateRange, IsoDate, Money } from '../../types/primitives';
import { groupBy } from '../../utils/collections';
import { loadConversion } from '../rates/exchangeRates';

export interface BalanceHistoryQuery {
  accountIds: string[];
  /** Must end today. */
  dateRange: DateRange;
}

/** An account without bookings, such as a depot, changes from one fetched balance to the next. */
async function listSnapshotChanges(
  database: Database,
  account: Account,
): Promise<(Money & { date: IsoDate })[]> {
  const snapshots = await listSnapshots(database, account.id);
  return snapshots.slice(1).map(({ date, balanceMinor }, index) => ({
    date,
    amountMinor: balanceMinor - snapshots[index].balanceMinor,
    currency: account.currency,
  }));
}

/** Returns the accounts' total at the end of each day, counted back from today at today's rates. */
export async function loadBalanceHistory(
  database: Database,
  { accountIds, dateRange }: BalanceHistoryQuery,
): Promise<BalancePoint[]> {
  const { startDate, endDate } = dateRange;
  const conversion = await loadConversion(database);
  const accounts = (await listAccounts(database)).filter(({ id }) => accountIds.includes(id));
  const changes = await sumDaysAfter(
    database,
    accounts.filter(hasBookings).map(({ id }) => id),
    startDate,
  );
  for (const account of accounts.filter(candidate => !hasBookings(candidate))) {
    changes.push(...(await listSnapshotChanges(database, account)));
  }
  // Today's balance already includes what the bank has booked under a later date.
  const changesByDate = groupBy(changes, ({ date }) => (date < endDate ? date : endDate));
  const points: BalancePoint[] = [];
  let { amountMinor } = sumConverted(accounts.map(getBalance), conversion);
  for (const date of listDates(dateRange).reverse()) {
    points.push({ date, amountMinor });
    amountMinor -= sumConverted(changesByDate.get(date) ?? [], conversion).amountMinor;
  }
  return points.reverse();
}
