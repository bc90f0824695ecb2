import { listAccounts } from '../../database/accountRepository';
import { listPayments } from '../../database/contractRepository';
import type { Database } from '../../database/database';
import { listPlannedPayments } from '../../database/plannedPaymentRepository';
import {
  findFirstBookingDate,
  listPendingTransactions,
} from '../../database/transactionRepository';
import { selectActiveAccounts } from '../../domain/accounts';
import { addDays, countDaysBetween } from '../../domain/dates';
import {
  buildPendingItem,
  listContractItems,
  listPlannedItems,
  mergeExpectedItems,
} from '../../domain/insights/expectedItems';
import {
  buildOutlook,
  FORECAST_DAY_COUNT,
  listOverdraftWarnings,
} from '../../domain/insights/forecast';
import type { Contract } from '../../types/contract';
import type { Forecast } from '../../types/forecast';
import type { IsoDate } from '../../types/primitives';
import { loadConversion } from '../rates/exchangeRates';
import { loadContracts } from './loadContracts';

/** Every monthly payment has then occurred twice. */
const MIN_HISTORY_DAYS = 62;

export interface Insights extends Forecast {
  contracts: Contract[];
}

export async function loadInsights(database: Database, today: IsoDate): Promise<Insights> {
  const accounts = selectActiveAccounts(await listAccounts(database));
  const allContracts = await loadContracts(database, today);
  const contracts = allContracts.filter(contract => contract.status !== 'dismissed');
  const endDate = addDays(today, FORECAST_DAY_COUNT);
  const pending = await Promise.all(
    accounts.map(account => listPendingTransactions(database, account.id)),
  );
  const plannedPayments = await listPlannedPayments(database);
  const todaysPayments = await listPayments(database, { startDate: today, endDate: today });
  const items = mergeExpectedItems([
    pending.flat().map(transaction => buildPendingItem(transaction, today)),
    plannedPayments.flatMap(payment => listPlannedItems(payment, todaysPayments, today, endDate)),
    contracts.flatMap(contract => listContractItems(contract, today, endDate)),
  ]);
  const input = { today, accounts, contracts, items, conversion: await loadConversion(database) };
  const historyDays = countDaysBetween((await findFirstBookingDate(database)) ?? today, today);
  return {
    contracts: allContracts,
    outlook:
      historyDays < MIN_HISTORY_DAYS ? 'tooLittleHistory' : (buildOutlook(input) ?? 'noPayday'),
    warnings: listOverdraftWarnings(input),
  };
}
