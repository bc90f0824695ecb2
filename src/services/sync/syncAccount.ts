import { updateAccount } from '../../database/accountRepository';
import { saveBankBalance } from '../../database/balanceRepository';
import type { Database } from '../../database/database';
import { replaceHoldings } from '../../database/holdingRepository';
import { findLastBookingDate } from '../../database/transactionRepository';
import { buildConversion, sumConverted } from '../../domain/currencyConversion';
import { getLocalDate } from '../../domain/dates';
import { isJobOffered } from '../../fints/dialog/clientState';
import { createJobNotOfferedError, type Dialog } from '../../fints/dialog/dialog';
import { fetchBalance, type AccountBalance } from '../../fints/jobs/fetchBalance';
import { fetchHoldings } from '../../fints/jobs/fetchHoldings';
import { fetchTransactions } from '../../fints/jobs/fetchTransactions';
import { HKSAL } from '../../fints/segments/balance';
import { HKWPD } from '../../fints/segments/depot';
import type { Account } from '../../types/account';
import type { Money, Timestamp } from '../../types/primitives';
import type { Holding } from '../../types/statement';
import type { UnlockedContext } from '../context';
import { getAccountReference } from '../logins/discoverAccounts';
import { loadExchangeRates } from '../rates/exchangeRates';
import { importTransactions } from '../transactions/importTransactions';
import { getFetchStartDate } from './fetchStartDate';

type SyncContext = Pick<UnlockedContext, 'database' | 'clock'>;

async function storeBalance(
  database: Database,
  accountId: string,
  balance: AccountBalance,
  fetchedAt: Timestamp,
): Promise<void> {
  // The user parameters need not name a currency, but a balance always does.
  await updateAccount(database, accountId, { currency: balance.booked.currency });
  await saveBankBalance(database, accountId, {
    balanceMinor: balance.booked.amountMinor,
    availableMinor: balance.available?.amountMinor ?? null,
    creditLineMinor: balance.creditLine?.amountMinor ?? null,
    date: getLocalDate(fetchedAt),
    fetchedAt,
  });
}

async function sumHoldings(
  database: Database,
  holdings: Holding[],
  currency: string,
): Promise<Money> {
  const values = holdings.map(holding => ({
    amountMinor: holding.valueMinor,
    currency: holding.currency,
  }));
  return sumConverted(values, buildConversion(await loadExchangeRates(database), currency));
}

async function syncDepot(
  { database, clock }: SyncContext,
  dialog: Dialog,
  account: Account,
): Promise<void> {
  const { holdings, total } = await fetchHoldings(dialog, getAccountReference(account));
  const booked = total ?? (await sumHoldings(database, holdings, account.currency));
  await database.runAtomically(async scope => {
    await replaceHoldings(scope, account.id, holdings);
    await storeBalance(scope, account.id, { booked }, clock.getTimestamp());
  });
}

async function syncBookings(
  { database, clock }: SyncContext,
  dialog: Dialog,
  account: Account,
): Promise<number> {
  const reference = { ...getAccountReference(account), currency: account.currency };
  const startDate = getFetchStartDate(account, await findLastBookingDate(database, account.id));
  const fetchedAt = clock.getTimestamp();
  const transactions = await fetchTransactions(dialog, reference, startDate);
  const balance = isJobOffered(dialog.session.state, HKSAL, reference)
    ? await fetchBalance(dialog, reference)
    : transactions?.balance && { booked: transactions.balance };
  if (!transactions && !balance) {
    throw createJobNotOfferedError(dialog.session.bankName, HKSAL.code);
  }

  return database.runAtomically(async scope => {
    let insertedCount = 0;
    if (transactions) {
      const request = { ...transactions, accountId: account.id, origin: 'refresh' } as const;
      ({ insertedCount } = await importTransactions({ database: scope, clock }, request));
      await updateAccount(scope, account.id, { fetchedThroughDate: getLocalDate(fetchedAt) });
    }
    if (balance) {
      await storeBalance(scope, account.id, balance, fetchedAt);
    }
    return insertedCount;
  });
}

/**
 * Fetches `account` and stores its data and its cursor in one SQL transaction.
 * Returns the number of new transactions.
 */
export async function syncAccount(
  context: SyncContext,
  dialog: Dialog,
  account: Account,
): Promise<number> {
  const { state } = dialog.session;
  const reference = getAccountReference(account);
  const isDepot = account.type === 'depot' || !isJobOffered(state, HKSAL, reference);
  if (isDepot && isJobOffered(state, HKWPD, reference)) {
    await syncDepot(context, dialog, account);
    return 0;
  }
  return syncBookings(context, dialog, account);
}
