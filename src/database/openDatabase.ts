import type { DatabaseDriver, DatabaseSlot } from '../platform/databaseDriver';
import { createDatabase, translateSqlError, type OpenDatabase } from './database';
import { migrateDatabase } from './migrateDatabase';
import { openConnection } from './openConnection';
import { markInterruptedOrders } from './orderRepository';

/** Opens and migrates the database. Rejects with `unlock.wrongPassword` if `key` does not fit. */
export async function openDatabase(
  driver: DatabaseDriver,
  key: Uint8Array,
  slot?: DatabaseSlot,
): Promise<OpenDatabase> {
  const database = createDatabase(await openConnection(driver, key, slot).catch(translateSqlError));
  try {
    await migrateDatabase(database);
    await markInterruptedOrders(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
