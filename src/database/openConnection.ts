import { KontorError } from '../domain/errors';
import type { DatabaseConnection, DatabaseDriver, DatabaseSlot } from '../platform/databaseDriver';

const PAGE_CACHE_KIB = 32 * 1024;

/** Returns `null` if `key` does not decrypt the file. */
async function connectWithKey(
  driver: DatabaseDriver,
  key: Uint8Array,
  slot?: DatabaseSlot,
): Promise<DatabaseConnection | null> {
  let connection: DatabaseConnection | undefined;
  try {
    connection = await driver.open(key, slot);
    await connection.execute('SELECT count(*) FROM sqlite_schema');
    await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    await connection.execute('PRAGMA foreign_keys = ON');
    // Temporary files would not be encrypted.
    await connection.execute('PRAGMA temp_store = MEMORY');
    return connection;
  } catch (error) {
    await connection?.close();
    if (String(error).includes('file is not a database')) {
      return null;
    }
    throw error;
  }
}

/**
 * Opens a configured connection whose `changeKey` verifies its outcome. Rejects with
 * `unlock.wrongPassword` if `key` does not fit.
 */
export async function openConnection(
  driver: DatabaseDriver,
  key: Uint8Array,
  slot?: DatabaseSlot,
): Promise<DatabaseConnection> {
  let currentKey = key;
  let connection = await connectWithKey(driver, key, slot);
  if (!connection) {
    throw new KontorError('unlock.wrongPassword', 'key does not decrypt the database');
  }

  function getConnection(): DatabaseConnection {
    if (!connection) {
      throw new KontorError('common.storageFailed', 'the database did not reopen after a rekey');
    }
    return connection;
  }

  async function closeConnection(): Promise<void> {
    await connection?.close();
    connection = null;
  }

  // SQLCipher reports success even if the commit of a rekey fails. After any failure its connection
  // writes pages with the new key, which can leave a file that neither key opens. So the connection
  // is always discarded, and only a new one tells the outcome.
  async function changeKey(newKey: Uint8Array): Promise<void> {
    await Promise.allSettled([getConnection().changeKey(newKey)]);
    await closeConnection();
    connection = await connectWithKey(driver, newKey, slot).catch(() => {
      throw new KontorError('unlock.passwordUncertain', 'the database is unreadable after a rekey');
    });
    if (!connection) {
      connection = await connectWithKey(driver, currentKey, slot);
      throw new KontorError('unlock.passwordUnchanged', 'newKey does not decrypt the database');
    }
    currentKey = newKey;
  }

  return {
    execute: async (sql, parameters) => getConnection().execute(sql, parameters),
    changeKey,
    close: closeConnection,
  };
}
