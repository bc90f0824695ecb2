import { getAccount } from '../../database/accountRepository';
import { listBookedAmounts, listSnapshots } from '../../database/balanceRepository';
import type { Database } from '../../database/database';
import { hasBookings } from '../../domain/accounts';
import { addDays } from '../../domain/dates';
import { reconcileBalances, type Reconciliation } from '../../domain/insights/reconciliation';

/** About a year of daily refreshes. */
const MAX_SNAPSHOT_COUNT = 366;
/** How far before a balance a late card entry may be dated. */
const LATE_ENTRY_DAYS = 35;

export async function reconcileAccount(
  database: Database,
  accountId: string,
): Promise<Reconciliation> {
  const snapshots = (await listSnapshots(database, accountId)).slice(-MAX_SNAPSHOT_COUNT);
  if (snapshots.length === 0 || !hasBookings(await getAccount(database, accountId))) {
    return { status: 'unchecked' };
  }
  return reconcileBalances(
    snapshots,
    await listBookedAmounts(database, accountId, addDays(snapshots[0].date, -LATE_ENTRY_DAYS)),
  );
}
