import { updateAccount } from '../../database/accountRepository';
import { saveBankBalance } from '../../database/balanceRepository';
import { getLogin, updateLogin } from '../../database/loginRepository';
import { findLastBookingDate } from '../../database/transactionRepository';
import { getLocalDate } from '../../domain/dates';
import { hasErrorCode, KontorError } from '../../domain/errors';
import type { AggregationAccount, AggregationLogin } from '../../platform/aggregationService';
import type { Account } from '../../types/account';
import { renewEntitlements } from '../purchases/managePurchases';
import { getFetchStartDate } from '../sync/fetchStartDate';
import { syncEachAccount, type SyncResult } from '../sync/syncEachAccount';
import type { SyncOptions } from '../sync/syncLogin';
import { importTransactions } from '../transactions/importTransactions';
import { matchesAccount } from './onlineAccounts';
import { openSession, type OnlineServiceContext } from './onlineSession';

interface OnlineSyncOptions extends Pick<SyncOptions, 'onProgress'> {
  isAutomatic?: boolean;
  /** The session of a consent that was just approved. Only then does a bank serve all history. */
  freshSession?: AggregationLogin;
}

/** Stores the data and the cursor in one SQL transaction. Returns the number of new transactions. */
async function syncAccount(
  { aggregationService, clock, database }: OnlineServiceContext,
  account: Account,
  remoteAccounts: AggregationAccount[],
  includesAllHistory: boolean,
): Promise<number> {
  const remoteAccount = remoteAccounts.find(candidate => matchesAccount(candidate, account));
  if (!remoteAccount) {
    throw new KontorError(
      'onlineService.accountNotShared',
      `the consent lacks account ${account.id}`,
    );
  }
  const since = includesAllHistory
    ? null
    : getFetchStartDate(account, await findLastBookingDate(database, account.id));
  const fetchedAt = clock.getTimestamp();
  const date = getLocalDate(fetchedAt);
  const { entries, balance } = await aggregationService.fetchTransactions(remoteAccount, since);

  return database.runAtomically(async scope => {
    const { insertedCount } = await importTransactions(
      { database: scope, clock },
      { accountId: account.id, entries, source: 'onlineService', origin: 'refresh' },
    );
    await updateAccount(scope, account.id, {
      currency: balance.currency,
      fetchedThroughDate: date,
    });
    await saveBankBalance(scope, account.id, {
      balanceMinor: balance.amountMinor,
      date,
      fetchedAt,
    });
    return insertedCount;
  });
}

async function syncAccounts(
  context: OnlineServiceContext,
  loginId: string,
  { freshSession, isAutomatic, onProgress }: OnlineSyncOptions,
): Promise<SyncResult> {
  const { aggregationService, database } = context;
  const session =
    freshSession ?? (await openSession(context, await getLogin(database, loginId), !isAutomatic));
  const remoteAccounts = await aggregationService.listAccounts(session);
  return syncEachAccount(context, loginId, {
    fetchAccount: account =>
      syncAccount(context, account, remoteAccounts, freshSession !== undefined),
    affectsOneAccount: error =>
      hasErrorCode(error, 'onlineService.accountNotShared', 'onlineService.bankRefused'),
    onProgress,
  });
}

/** Fetches the accounts of a login of the online service. A connection error changes nothing. */
export function syncOnlineLogin(
  context: OnlineServiceContext,
  loginId: string,
  options: OnlineSyncOptions = {},
): Promise<SyncResult> {
  return context.loginMutex.runExclusively(loginId, async () => {
    try {
      return await context.session.suspendAutoLock(() => syncAccounts(context, loginId, options));
    } catch (error) {
      if (hasErrorCode(error, 'onlineService.consentExpired', 'onlineService.historyUnavailable')) {
        await updateLogin(context.database, loginId, { status: 'needsConsent', lastError: null });
      } else if (hasErrorCode(error, 'onlineService.entitlementRefused')) {
        await renewEntitlements(context);
      }
      throw error;
    }
  });
}
