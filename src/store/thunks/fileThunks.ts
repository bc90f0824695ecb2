import { MAX_FILE_BYTES } from '../../constants/limits';
import type { Backup } from '../../formats/backup/backupFile';
import type { ProgressOptions } from '../../formats/progress';
import type { PickedFile } from '../../platform/documentPicker';
import type { SharedFile } from '../../platform/sharing';
import { type BackupRequest, shareBackup } from '../../services/backup/createBackup';
import { restoreIntoNewVault, restoreIntoOpenVault } from '../../services/backup/restoreBackup';
import { getUnlockedContext, type UnlockedContext } from '../../services/context';
import { type ExportRequest, exportTransactions } from '../../services/export/exportTransactions';
import {
  type HistoryAssignment,
  type HistoryResult,
  importHistory,
} from '../../services/import/importHistory';
import type { SepaFile } from '../../services/import/readSepaFile';
import { prepareSepaPart } from '../../services/import/sepaParts';
import { type OpenedStatement, openStatement } from '../../services/statements/openStatement';
import { type StatementSyncResult, syncStatements } from '../../services/statements/syncStatements';
import { baseApi } from '../api/baseApi';
import { filesApi } from '../api/filesApi';
import { paymentsApi } from '../api/paymentsApi';
import type { AppThunk } from '../index';
import { setLockStatus } from '../slices/lockSlice';

/**
 * Runs `work` with auto-lock suspended, and with its arguments and result outside Redux.
 * `invalidation` is dispatched afterwards, also after a failure.
 */
export function runFileTask<Result>(
  work: (context: UnlockedContext) => Promise<Result>,
  invalidation?: { type: string },
): AppThunk<Result> {
  return async (dispatch, _getState, context) => {
    try {
      return await context.session.suspendAutoLock(() => work(getUnlockedContext(context)));
    } finally {
      if (invalidation) {
        dispatch(invalidation);
      }
    }
  };
}

/** Also works while the app is locked. */
export function pickFile(): AppThunk<PickedFile | null> {
  return (_dispatch, _getState, { documentPicker, session }) =>
    session.suspendAutoLock(() => documentPicker.pickFile(MAX_FILE_BYTES));
}

export function shareFile(file: SharedFile): AppThunk<boolean> {
  return runFileTask(({ sharing }) => sharing.shareFile(file));
}

export function shareExport(request: ExportRequest): AppThunk<boolean> {
  return runFileTask(async context =>
    context.sharing.shareFile(await exportTransactions(context, request)),
  );
}

export function saveHistory(
  assignments: HistoryAssignment[],
  options: ProgressOptions,
): AppThunk<HistoryResult> {
  return runFileTask(
    context => importHistory(context, assignments, options),
    baseApi.util.invalidateTags(['Account', 'Transaction']),
  );
}

export function saveSepaDraft(file: SepaFile, sourceKey: string): AppThunk<string> {
  return runFileTask(
    context => prepareSepaPart(context, file, sourceKey),
    paymentsApi.util.invalidateTags(['Order']),
  );
}

export function fetchNewStatements(
  options: ProgressOptions & { accountId?: string },
): AppThunk<StatementSyncResult> {
  return runFileTask(
    context => syncStatements(context, options),
    filesApi.util.invalidateTags(['Login', 'Statement']),
  );
}

export function loadStatement(statementId: string): AppThunk<OpenedStatement> {
  return runFileTask(
    context => openStatement(context, statementId),
    filesApi.util.invalidateTags(['Statement']),
  );
}

export function saveBackup(request: BackupRequest): AppThunk<boolean> {
  return runFileTask(
    context => shareBackup(context, request),
    filesApi.util.invalidateTags(['Backup']),
  );
}

/** An unlocked app keeps its password. Otherwise `backupPassword` becomes the app's password. */
export function restoreBackup(
  backup: Backup,
  backupPassword: string,
  options: ProgressOptions,
): AppThunk {
  return async (dispatch, getState, context) => {
    if (getState().lock.status === 'unlocked') {
      await dispatch(runFileTask(unlocked => restoreIntoOpenVault(unlocked, backup, options)));
    } else {
      await restoreIntoNewVault(context, backup, backupPassword, options);
    }
    dispatch(baseApi.util.resetApiState());
    dispatch(setLockStatus('unlocked'));
  };
}
