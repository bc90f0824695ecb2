import { updateLogin } from '../../database/loginRepository';
import { describeError, hasErrorCode } from '../../domain/errors';
import type { Dialog } from '../../fints/dialog/dialog';
import { getFailureChanges } from '../logins/loginStatus';
import { runInDialog, type DialogContext, type DialogOptions } from '../logins/runInDialog';
import { syncPayments } from '../payments/plannedPayments';
import { syncAccount } from './syncAccount';
import { syncEachAccount, type SyncProgress, type SyncResult } from './syncEachAccount';

export interface SyncOptions extends Pick<DialogOptions, 'pinEntry'> {
  /** Called before each account. */
  onProgress?(progress: SyncProgress): void;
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
  try {
    return await syncEachAccount(context, loginId, {
      async fetchAccount(account) {
        const insertedCount = await syncAccount(context, dialog, account);
        await syncPayments(context, dialog, account);
        return insertedCount;
      },
      affectsOneAccount: error => dialog.isOpen() && affectsOneAccount(error),
      onProgress,
    });
  } catch (error) {
    await updateLogin(context.database, loginId, getFailureChanges(error));
    throw error;
  }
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
