import { PBKDF2_ITERATION_COUNT, SALT_BYTE_COUNT } from '../../constants/security';
import type { Database } from '../../database/database';
import { openDatabase } from '../../database/openDatabase';
import type { AppContext } from '../context';
import { eraseVault } from './eraseVault';
import { assertPasswordLength, hasVault, SALT_FILE_NAME } from './vaultKey';

/**
 * Creates the encrypted database, lets `fillDatabase` write its first rows, and leaves it open.
 * After a failure or a crash there is no vault, and the first run starts again.
 */
export async function createVault(
  context: AppContext,
  password: string,
  fillDatabase: (database: Database) => Promise<void>,
): Promise<void> {
  assertPasswordLength(password);
  if (await hasVault(context)) {
    throw new Error('createVault must not overwrite an existing vault');
  }
  // Removes what an interrupted first run left, and a keychain item that survived a reinstall.
  await eraseVault(context);
  const salt = context.crypto.getRandomBytes(SALT_BYTE_COUNT);
  const key = await context.crypto.deriveKey(password, salt, PBKDF2_ITERATION_COUNT);
  const database = await openDatabase(context.databaseDriver, key);
  try {
    await fillDatabase(database);
    await context.fileStore.put(SALT_FILE_NAME, salt);
  } catch (error) {
    await database.close();
    throw error;
  }
  context.session.setVault({ database, key });
}
