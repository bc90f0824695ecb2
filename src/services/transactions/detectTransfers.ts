import { listAccounts } from '../../database/accountRepository';
import type { Database } from '../../database/database';
import {
  clearDetectedTransfers,
  listTransferCandidates,
  markDetectedTransfers,
  markTransfersToOwnIbans,
} from '../../database/transferRepository';
import { addDays } from '../../domain/dates';
import { MAX_TRANSFER_DAYS, selectTransferIds } from '../../domain/transactions/transfers';
import type { DateRange } from '../../types/primitives';
import { indexById } from '../../utils/collections';

const ALL_DATES: DateRange = { startDate: '1900-01-01', endDate: '2999-12-31' };
/** Reaches a side's counterpart, and the other sides that compete for that counterpart. */
const CANDIDATE_MARGIN_DAYS = 2 * MAX_TRANSFER_DAYS;

/** Marks the transfers between own accounts that have a side in `dateRange`. */
export async function detectTransfers(database: Database, dateRange: DateRange): Promise<void> {
  await markTransfersToOwnIbans(database, dateRange);
  const candidates = await listTransferCandidates(database, {
    startDate: addDays(dateRange.startDate, -CANDIDATE_MARGIN_DAYS),
    endDate: addDays(dateRange.endDate, CANDIDATE_MARGIN_DAYS),
  });
  if (candidates.length > 0) {
    const accountsById = indexById(await listAccounts(database));
    await markDetectedTransfers(database, selectTransferIds(candidates, accountsById));
  }
}

/** Repeats the detection for all transactions, after the set of own accounts has changed. */
export async function redetectTransfers(database: Database): Promise<void> {
  await clearDetectedTransfers(database);
  await detectTransfers(database, ALL_DATES);
}
