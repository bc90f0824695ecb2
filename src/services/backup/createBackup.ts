import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { deflateSync } from 'fflate';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../../constants/limits';
import { SCHEMA_VERSION } from '../../database/migrateDatabase';
import { findSetting, saveSetting } from '../../database/settingsRepository';
import { listStatements, STATEMENT_TABLE_NAME } from '../../database/statementRepository';
import { dumpTable, listTables } from '../../database/tableDump';
import { getLocalDate } from '../../domain/dates';
import { hasErrorCode, KontorError } from '../../domain/errors';
import { type Backup, writeBackupFile } from '../../formats/backup/backupFile';
import { createProgressCounter, type ProgressOptions } from '../../formats/progress';
import type { Timestamp } from '../../types/primitives';
import type { UnlockedContext } from '../context';
import { verifyPassword } from '../vault/changePassword';
import { getEncryptedFileStore } from '../vault/encryptedFileStore';
import { assertPasswordLength } from '../vault/vaultKey';

export interface BackupRequest extends ProgressOptions {
  /** A backup contains the saved PINs, so an unlocked app alone must not be enough to make one. */
  appPassword: string;
  /** Defaults to `appPassword`. */
  backupPassword?: string;
  omitsStatements?: boolean;
}

/** The fastest level: the higher ones save little on rows and take several times as long. */
const COMPRESSION_LEVEL = 1;

/** A file that can no longer be decrypted must not prevent a backup of everything else. */
function skipDamagedFile(error: unknown): null {
  if (!hasErrorCode(error, 'platform.decryptionFailed')) {
    throw error;
  }
  return null;
}

/** `context.database` must be a transaction, so that all tables and files are of one moment. */
async function collectBackup(context: UnlockedContext, request: BackupRequest): Promise<Backup> {
  const { database, clock } = context;
  const fileStore = getEncryptedFileStore(context);
  let tables = await listTables(database);
  let fileNames = await fileStore.list();
  if (request.omitsStatements) {
    const omittedNames = new Set((await listStatements(database)).map(({ fileRef }) => fileRef));
    tables = tables.filter(table => table.name !== STATEMENT_TABLE_NAME);
    fileNames = fileNames.filter(name => !omittedNames.has(name));
  }

  const itemCount = tables.reduce((count, table) => count + table.rowCount, fileNames.length);
  const countItems = createProgressCounter(itemCount, request);
  const backup: Backup = {
    schemaVersion: SCHEMA_VERSION,
    createdAt: clock.getTimestamp(),
    tables: [],
    files: [],
  };
  for (const table of tables) {
    const pages: Uint8Array[] = [];
    await dumpTable(database, table.name, (rowsJson, rowCount) => {
      pages.push(deflateSync(utf8fromStringLoose(rowsJson), { level: COMPRESSION_LEVEL }));
      return countItems(rowCount);
    });
    backup.tables.push({ ...table, pages });
  }
  for (const name of fileNames) {
    const content = await fileStore.get(name).catch(skipDamagedFile);
    if (content) {
      backup.files.push({ name, content });
    }
    await countItems(1);
  }
  return backup;
}

/** Returns every table and stored file as one encrypted file. */
export async function createBackup(
  context: UnlockedContext,
  request: BackupRequest,
): Promise<Uint8Array> {
  const { appPassword, backupPassword = appPassword } = request;
  await verifyPassword(context, appPassword);
  assertPasswordLength(backupPassword);
  const backup = await context.database.runAtomically(database =>
    collectBackup({ ...context, database }, request),
  );
  const content = await writeBackupFile(context.crypto, backup, backupPassword);
  if (content.length > MAX_FILE_BYTES) {
    throw new KontorError(
      'backup.tooLarge',
      `backup has ${content.length} bytes, a restore accepts ${MAX_FILE_BYTES}`,
      { megabyteCount: MAX_FILE_MEGABYTES },
    );
  }
  return content;
}

/** Offers a new backup in the share sheet. It counts as made unless the user dismisses the sheet. */
export async function shareBackup(
  context: UnlockedContext,
  request: BackupRequest,
): Promise<boolean> {
  const createdAt = context.clock.getTimestamp();
  const isShared = await context.sharing.shareFile({
    name: `Kontor_${getLocalDate(createdAt)}.kontor`,
    mimeType: 'application/octet-stream',
    content: await createBackup(context, request),
  });
  if (isShared) {
    await saveSetting(context.database, 'lastBackupAt', String(createdAt));
  }
  return isShared;
}

export async function findLastBackupTime({
  database,
}: Pick<UnlockedContext, 'database'>): Promise<Timestamp | null> {
  const value = await findSetting(database, 'lastBackupAt');
  return value === null ? null : Number(value);
}
