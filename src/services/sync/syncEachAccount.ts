import { listAccounts } from '../../database/accountRepository';
import { updateLogin } from '../../database/loginRepository';
import { describeError, type ErrorDescriptor } from '../../domain/errors';
import type { Account } from '../../types/account';
import type { UnlockedContext } from '../context';

export interface SyncProgress {
  completedCount: number;
  accountCount: number;
}

export interface AccountFailure {
  accountName: string;
  error: ErrorDescriptor;
}

export interface SyncResult {
  insertedCount: number;
  accountFailures: AccountFailure[];
}

interface AccountSync {
  /** Returns the number of new transactions. */
  fetchAccount(account: Account): Promise<number>;
  /** Any other error ends the sync. */
  affectsOneAccount(error: unknown): boolean;
  onProgress?(progress: SyncProgress): void;
}

/** Fetches the unarchived accounts of the login `loginId`, and records the outcome on the login. */
export async function syncEachAccount(
  { database, clock, log }: Pick<UnlockedContext, 'database' | 'clock' | 'log'>,
  loginId: string,
  { fetchAccount, affectsOneAccount, onProgress }: AccountSync,
): Promise<SyncResult> {
  const accounts = (await listAccounts(database)).filter(
    account => account.loginId === loginId && !account.isArchived,
  );
  const accountFailures: AccountFailure[] = [];
  let insertedCount = 0;

  for (const [index, account] of accounts.entries()) {
    onProgress?.({ completedCount: index, accountCount: accounts.length });
    try {
      insertedCount += await fetchAccount(account);
    } catch (error) {
      if (!affectsOneAccount(error)) {
        throw error;
      }
      log.recordError('syncAccount', error);
      accountFailures.push({ accountName: account.name, error: describeError(error) });
    }
  }

  await updateLogin(database, loginId, {
    status: 'ok',
    lastError: accountFailures[0]?.error ?? null,
    lastSyncAt: accountFailures.length < accounts.length ? clock.getTimestamp() : undefined,
  });
  return { insertedCount, accountFailures };
}
