import { describeError } from '../../src/domain/errors';
import { createAppContext, getUnlockedContext } from '../../src/services/context';
import { createVault } from '../../src/services/vault/createVault';
import { eraseVault } from '../../src/services/vault/eraseVault';
import { openVaultWithPassword } from '../../src/services/vault/openVault';
import { createBankContext } from '../helpers/bankContext';
import { TEST_PASSWORD } from '../helpers/testContext';
import { createFaultyStorage } from './faultyStorage';

/** Like `createBankContext`, on storage that `faults` controls. `appContext` outlives a lock. */
export async function createFaultContext(bankOptions) {
  const { context: services, bank, exchangeMessage } = await createBankContext(bankOptions);
  await eraseVault(services);
  const { faults, ...storage } = createFaultyStorage(services);
  // These tests unlock hundreds of times.
  const deriveKey = (password, salt) => services.crypto.deriveKey(password, salt, 1);
  const crypto = { ...services.crypto, deriveKey };
  const appContext = createAppContext({ ...services, ...storage, crypto });
  await createVault(appContext, TEST_PASSWORD, async () => {});
  return { appContext, context: getUnlockedContext(appContext), bank, exchangeMessage, faults };
}

export async function reopenVault(appContext, password = TEST_PASSWORD) {
  await appContext.session.closeVault();
  await openVaultWithPassword(appContext, password);
  return getUnlockedContext(appContext);
}

/** Returns the schema, every row and every stored file. */
export async function dumpVault({ database, fileStore }) {
  const schema = await database.execute('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
  const dump = { schema, tables: {}, files: {} };
  for (const { name } of schema.filter(({ type }) => type === 'table')) {
    dump.tables[name] = await database.execute(`SELECT * FROM ${name}`);
  }
  for (const name of await fileStore.list()) {
    dump.files[name] = await fileStore.get(name);
  }
  return dump;
}

/**
 * Calls `injectFault(index)` and `run` for index 0, 1, 2 and so on, until a run ends before its
 * fault. After each fault, `verify` receives the error code, or `null` if `run` resolved.
 */
export async function runWithEachFault({
  faults,
  injectFault = faults.failStatement,
  run,
  verify,
}) {
  for (let index = 0; ; index++) {
    await injectFault(index);
    const errorCode = await run().then(
      () => null,
      error => describeError(error).code,
    );
    if (!faults.reset()) {
      expect(errorCode).toBeNull();
      expect(index).toBeGreaterThan(0);
      return;
    }
    await verify(errorCode);
  }
}
