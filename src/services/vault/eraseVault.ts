import type { AppContext } from '../context';
import { clearFailures } from './lockout';
import { SALT_FILE_NAME } from './vaultKey';

/** Deletes the database, its key and every stored file. */
export async function eraseVault(context: AppContext): Promise<void> {
  const { session, keystore, fileStore, databaseDriver } = context;
  await session.closeVault();
  await keystore.removeKey();
  // Without the salt the rest is unreadable, so an interruption from here on leaks nothing.
  await fileStore.remove(SALT_FILE_NAME);
  await databaseDriver.remove('primary');
  await databaseDriver.remove('secondary');
  for (const name of await fileStore.list()) {
    await fileStore.remove(name);
  }
  await clearFailures(context);
}
