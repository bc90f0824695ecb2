import { listAccounts } from '../../database/accountRepository';
import { updateLogin } from '../../database/loginRepository';
import { describeError, hasErrorCode, type ErrorDescriptor } from '../../domain/errors';
import type { Dialog } from '../../fints/dialog/dialog';
import { getFailureChanges } from '../logins/loginStatus';
import { runInDialog, type DialogContext, type DialogOptions } from '../logins/runInDialog';
import { syncPayments } from '../payments/plannedPayments';
import { syncAccount } from './syncAccount';

export interface SyncProgress {
  completedCount: number;
  accountCount: number;
}

export interface SyncOptions extends Pick<DialogOptions, 'pinEntry'> {
  /** Called before each account. */
  onProgress?(progress: SyncProgress): void;
}

export interface AccountFailure {
  accountName: string;
  error: ErrorDescriptor;
}

export interface SyncResult {
  insertedCount: number;
  accountFailures: AccountFailure[];
}

/** A refused job or an unreadable statement says nothing about the login's other accounts. */
function affectsOneAccount(error: unknown): boolean {
  return (
    hasErrorCode(error, 'fints.orderRejected', 'fints.jobNotOffered', 'fints.responseUnreadable') ||
    describeError(error).code.startsWith('formats.')
  );
}

/** Fetches the unarchived accounts of the login `loginId` in its open `dialog`. */
export async function syncAccounts(
  context: DialogContext,
  loginId: string,
  dialog: Dialog,
  { onProgress }: SyncOptions = {},
): Promise<SyncResult> {
  const { database, clock } = context;
  const accounts = (await listAccounts(database)).filter(
    account => account.loginId === loginId && !account.isArchived,
  );
  const accountFailures: AccountFailure[] = [];
  let insertedCount = 0;

  for (const [index, account] of accounts.entries()) {
    onProgress?.({ completedCount: index, accountCount: accounts.length });
    try {
      insertedCount += await syncAccount(context, dialog, account);
      await syncPayments(context, dialog, account);
    } catch (error) {
      if (!dialog.isOpen() || !affectsOneAccount(error)) {
        await updateLogin(database, loginId, getFailureChanges(error));
        throw error;
      }
      context.log.recordError('syncAccount', error);
      accountFailures.push({ accountName: account.name, error: describeError(error) });
    }
  }

  await updateLogin(database, loginId, {
    lastError: accountFailures[0]?.error ?? null,
    lastSyncAt: accountFailures.length < accounts.length ? clock.getTimestamp() : undefined,
  });
  return { insertedCount, accountFailures };
}

/** Fetches all accounts of the login `loginId` in one dialog. */
export function syncLogin(
  context: DialogContext,
  loginId: string,
  options: SyncOptions = {},
): Promise<SyncResult> {
  return runInDialog(
    context,
    loginId,
    dialog => syncAccounts(context, loginId, dialog, options),
    options,
  );
}
