import { utf8toString } from '@exodus/bytes/utf8.js';
import { inflateSync } from 'fflate';
import type { Database } from '../../database/database';
import { listLogins } from '../../database/loginRepository';
import { SCHEMA_VERSION } from '../../database/migrateDatabase';
import { markRestoredOrders } from '../../database/orderRepository';
import { findSetting, saveSetting } from '../../database/settingsRepository';
import { insertDumpedRows, rebuildDatabase } from '../../database/tableDump';
import { KontorError } from '../../domain/errors';
import { type Backup, readBackupFile } from '../../formats/backup/backupFile';
import { createProgressCounter, type ProgressOptions } from '../../formats/progress';
import type { AppContext, UnlockedContext } from '../context';
import { createVault } from '../vault/createVault';
import { getEncryptedFileStore, listUserFiles } from '../vault/encryptedFileStore';
import { replaceVault } from '../vault/replaceVault';
import { hasVault } from '../vault/vaultKey';

/** Decrypts and authenticates a whole backup file. Changes nothing. */
export async function openBackup(
  { crypto }: Pick<AppContext, 'crypto'>,
  content: Uint8Array,
  password: string,
): Promise<Backup> {
  const backup = await readBackupFile(crypto, content, password);
  if (backup.schemaVersion > SCHEMA_VERSION) {
    throw new KontorError(
      'backup.newerVersion',
      `schemaVersion ${backup.schemaVersion} is above ${SCHEMA_VERSION}`,
    );
  }
  return backup;
}

/** Writes the tables and files of `backup`. The files are in place before the tables commit. */
function writeContent(
  context: AppContext,
  database: Database,
  { schemaVersion, createdAt, tables, files }: Backup,
  options: ProgressOptions,
): Promise<void> {
  const itemCount = tables.reduce((count, table) => count + table.pages.length, files.length);
  const countItems = createProgressCounter(itemCount, options);
  return database.runAtomically(async scope => {
    const currentFileKey = await findSetting(scope, 'fileKey');
    await rebuildDatabase(scope, schemaVersion, async () => {
      for (const table of tables) {
        for (const page of table.pages) {
          await insertDumpedRows(scope, table, utf8toString(inflateSync(page)));
          await countItems(1);
        }
      }
    });
    await markRestoredOrders(scope);
    await saveSetting(scope, 'lastBackupAt', String(createdAt));
    // With the same key, a crash before the commit leaves every current file readable.
    if (currentFileKey) {
      await saveSetting(scope, 'fileKey', currentFileKey);
    }
    const fileStore = getEncryptedFileStore({ ...context, database: scope });
    for (const { name, content } of files) {
      await fileStore.put(name, content);
      await countItems(1);
    }
  });
}

/** Puts the current files back if `restore` fails, and otherwise removes those not in `backup`. */
async function runWithFileRollback(
  { fileStore, log }: AppContext,
  backup: Backup,
  restore: () => Promise<void>,
): Promise<void> {
  const previousFiles = new Map<string, Uint8Array | null>();
  for (const { name } of backup.files) {
    previousFiles.set(name, await fileStore.get(name));
  }
  const obsoleteNames = (await listUserFiles(fileStore)).filter(name => !previousFiles.has(name));
  const logFailure = (error: unknown): void => log.recordError('restoreBackup', error);
  try {
    await restore();
  } catch (error) {
    for (const [name, content] of previousFiles) {
      await (content ? fileStore.put(name, content) : fileStore.remove(name)).catch(logFailure);
    }
    throw error;
  }
  for (const name of obsoleteNames) {
    await fileStore.remove(name).catch(logFailure);
  }
}

/** Replaces the content of the open vault, all or nothing. Its password stays. */
export async function restoreIntoOpenVault(
  context: UnlockedContext,
  backup: Backup,
  options: ProgressOptions = {},
): Promise<void> {
  // A running fetch would advance the restored cursor past bookings that the backup lacks.
  function restoreAfterDialogs([loginId, ...otherIds]: string[]): Promise<void> {
    return loginId === undefined
      ? runWithFileRollback(context, backup, () =>
          writeContent(context, context.database, backup, options),
        )
      : context.loginMutex.runExclusively(loginId, () => restoreAfterDialogs(otherIds));
  }
  return restoreAfterDialogs((await listLogins(context.database)).map(login => login.id));
}

/** Restores into a new vault with `password`, in place of any locked one, and leaves it open. */
export async function restoreIntoNewVault(
  context: AppContext,
  backup: Backup,
  password: string,
  options: ProgressOptions = {},
): Promise<void> {
  const setUpVault = (await hasVault(context)) ? replaceVault : createVault;
  await runWithFileRollback(context, backup, () =>
    setUpVault(context, password, database => writeContent(context, database, backup, options)),
  );
}
