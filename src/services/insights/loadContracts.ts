import { listAccounts } from '../../database/accountRepository';
import { listContractRecords, listPayments } from '../../database/contractRepository';
import type { Database } from '../../database/database';
import { selectActiveAccounts } from '../../domain/accounts';
import { mergeContracts } from '../../domain/insights/contracts';
import { detectContracts } from '../../domain/insights/detectContracts';
import { getPeriod, shiftPeriod } from '../../domain/periods';
import type { Contract, Payment } from '../../types/contract';
import type { IsoDate } from '../../types/primitives';
import { indexById } from '../../utils/collections';
import { createTimeSlicer } from '../../utils/scheduling';

/** Holds two payments of a yearly contract at any time of the year. */
const HISTORY_MONTH_COUNT = 26;

/** Reads month by month, so that the queries of a screen need not wait for all of it. */
async function loadPayments(database: Database, today: IsoDate): Promise<Payment[]> {
  const slicer = createTimeSlicer();
  const months: Payment[][] = [];
  // Starts with the next month: on a weekend, banks book under the next bank day.
  for (let stepCount = 1; stepCount >= -HISTORY_MONTH_COUNT; stepCount--) {
    months.push(await listPayments(database, shiftPeriod(getPeriod('month', today), stepCount)));
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return months.flat();
}

/** Returns the contracts of the accounts that are not archived, dismissed ones included. */
export async function loadContracts(database: Database, today: IsoDate): Promise<Contract[]> {
  const accountsById = indexById(selectActiveAccounts(await listAccounts(database)));
  const payments = (await loadPayments(database, today)).filter(payment =>
    accountsById.has(payment.accountId),
  );
  const records = (await listContractRecords(database)).flatMap(record => {
    const account = accountsById.get(record.accountId);
    return account ? { ...record, currency: account.currency } : [];
  });
  return mergeContracts(await detectContracts(payments), records, today);
}
