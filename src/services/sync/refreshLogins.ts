import { listAccounts } from '../../database/accountRepository';
import { listLogins, type Login } from '../../database/loginRepository';
import { describeError, type ErrorDescriptor } from '../../domain/errors';
import type { Timestamp } from '../../types/primitives';
import { allowsAutomaticRefresh } from '../logins/loginStatus';
import type { DialogContext } from '../logins/runInDialog';
import type { OnlineServiceContext } from '../onlineService/onlineSession';
import { syncOnlineLogin } from '../onlineService/syncOnlineLogin';
import type { SyncProgress, SyncResult } from './syncEachAccount';
import { syncLogin } from './syncLogin';

/** Some banks ask for an approval at every login, so a quick second unlock does not refresh. */
const MIN_AUTOMATIC_INTERVAL_MS = 30 * 60_000;
/** PSD2 allows four fetches a day that the user has not started. */
const MIN_ONLINE_SERVICE_INTERVAL_MS = 6 * 3_600_000;

export type RefreshState =
  | { status: 'running'; progress?: SyncProgress }
  | { status: 'completed'; result: SyncResult }
  | { status: 'failed'; error: ErrorDescriptor };

export type BankRefresh = RefreshState & { loginId: string; bankName: string };

export interface RefreshOptions {
  /** Limits the refresh to the logins that allow it and are due. */
  isAutomatic?: boolean;
  includesLogin?(loginId: string): boolean;
  onChange?(refresh: BankRefresh): void;
}

function isDue(login: Login, now: Timestamp): boolean {
  const minIntervalMs =
    login.securityMethod === 'consent' ? MIN_ONLINE_SERVICE_INTERVAL_MS : MIN_AUTOMATIC_INTERVAL_MS;
  return allowsAutomaticRefresh(login) && now - (login.lastSyncAt ?? 0) >= minIntervalMs;
}

async function refreshLogin(
  context: DialogContext & OnlineServiceContext,
  login: Login,
  { isAutomatic, onChange }: RefreshOptions,
): Promise<BankRefresh> {
  function reportState(state: RefreshState): BankRefresh {
    const refresh = { ...state, loginId: login.id, bankName: login.bankName };
    onChange?.(refresh);
    return refresh;
  }

  reportState({ status: 'running' });
  try {
    const onProgress = (progress: SyncProgress): unknown =>
      reportState({ status: 'running', progress });
    const result =
      login.securityMethod === 'consent'
        ? await syncOnlineLogin(context, login.id, { isAutomatic, onProgress })
        : await syncLogin(context, login.id, { onProgress });
    return reportState({ status: 'completed', result });
  } catch (error) {
    context.log.recordError('syncLogin', error);
    return reportState({ status: 'failed', error: describeError(error) });
  }
}

/** Refreshes the logins that have accounts, in parallel. One bank's failure affects no other. */
export async function refreshLogins(
  context: DialogContext & OnlineServiceContext,
  options: RefreshOptions = {},
): Promise<BankRefresh[]> {
  const accounts = await listAccounts(context.database);
  const logins = (await listLogins(context.database))
    .filter(login => accounts.some(account => account.loginId === login.id && !account.isArchived))
    .filter(login => options.includesLogin?.(login.id) ?? true)
    .filter(login => !options.isAutomatic || isDue(login, context.clock.getTimestamp()));
  return Promise.all(logins.map(login => refreshLogin(context, login, options)));
}
