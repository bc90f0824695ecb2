import type { Database } from '../../database/database';
import { openDatabase } from '../../database/openDatabase';
import type { AppContext } from '../context';
import { activateSlot, getActiveSlot } from './databaseSlot';
import { clearFailures } from './lockout';
import { assertPasswordLength, deriveVaultKey } from './vaultKey';

/**
 * Replaces a locked vault, whose password may be lost, and leaves the new one open. The new
 * database is filled in the other slot, so the old vault is intact after a failure or a crash.
 */
export async function replaceVault(
  context: AppContext,
  password: string,
  fillDatabase: (database: Database) => Promise<void>,
): Promise<void> {
  assertPasswordLength(password);
  const { databaseDriver, keystore, session } = context;
  const oldSlot = await getActiveSlot(context);
  const newSlot = oldSlot === 'primary' ? 'secondary' : 'primary';
  const key = await deriveVaultKey(context, password);
  await databaseDriver.remove(newSlot);
  const database = await openDatabase(databaseDriver, key, newSlot);
  try {
    await fillDatabase(database);
    await activateSlot(context, newSlot);
  } catch (error) {
    await database.close();
    await databaseDriver.remove(newSlot);
    throw error;
  }
  session.setVault({ database, key });
  // The replacement is complete, whether or not the remains of the old vault can be removed.
  await Promise.allSettled([
    databaseDriver.remove(oldSlot),
    keystore.removeKey(),
    clearFailures(context),
  ]);
}
