import { KontorError } from '../domain/errors';
import type { DatabaseDriver, DatabaseSlot } from '../platform/databaseDriver';
import { createDatabase, type OpenDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';
import { markInterruptedOrders } from './orderRepository';

const PAGE_CACHE_KIB = 32 * 1024;

/** Opens and migrates the database. Rejects with `unlock.wrongPassword` if `key` does not fit. */
export async function openDatabase(
  driver: DatabaseDriver,
  key: Uint8Array,
  slot?: DatabaseSlot,
): Promise<OpenDatabase> {
  let database: OpenDatabase | undefined;
  try {
    database = createDatabase(await driver.open(key, slot));
    await database.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    await database.execute('PRAGMA foreign_keys = ON');
    // Temporary files would not be encrypted.
    await database.execute('PRAGMA temp_store = MEMORY');
    await migrateDatabase(database);
    await markInterruptedOrders(database);
    return database;
  } catch (error) {
    await database?.close();
    if (String(error).includes('file is not a database')) {
      throw new KontorError('unlock.wrongPassword', 'key does not decrypt the database');
    }
    throw error;
  }
}
