import { KontorError } from '../domain/errors';
import type { DatabaseConnection, DatabaseDriver, DatabaseSlot } from '../platform/databaseDriver';

/** 32 MB and 256 MB. */
const MIN_CACHED_PAGE_COUNT = 8192;
const MAX_CACHED_PAGE_COUNT = 65_536;

/** The search index is a quarter of the file. If it did not fit, each search would decrypt it. */
async function setCacheSize(connection: DatabaseConnection): Promise<void> {
  const [{ page_count: pageCount }] = await connection.execute('PRAGMA page_count');
  const cachedCount = Math.max(Math.round(Number(pageCount) / 3), MIN_CACHED_PAGE_COUNT);
  await connection.execute(`PRAGMA cache_size = ${Math.min(cachedCount, MAX_CACHED_PAGE_COUNT)}`);
}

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
    await setCacheSize(connection);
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
