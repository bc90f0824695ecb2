import fc from 'fast-check';
import { deflateSync } from 'fflate';
import { acceptPayees, createPaymentContext } from '../../../test/helpers/paymentContext';
import {
  createTestContext,
  createTestServices,
  TEST_PASSWORD,
} from '../../../test/helpers/testContext';
import {
  createAccount,
  createCategory,
  createRule,
  importEntries,
  listAllTransactions,
} from '../../../test/helpers/testData';
import { saveSplitLines } from '../../database/splitRepository';
import { listStatements } from '../../database/statementRepository';
import { deleteTransactions } from '../../database/transactionRepository';
import { createAppContext, getUnlockedContext } from '../context';
import { submitOrder } from '../payments/submitOrder';
import { syncStatements } from '../statements/syncStatements';
import { getEncryptedFileStore } from '../vault/encryptedFileStore';
import { openVaultWithPassword } from '../vault/openVault';
import { hasVault } from '../vault/vaultKey';
import { createBackup } from './createBackup';
import { openBackup, restoreIntoNewVault, restoreIntoOpenVault } from './restoreBackup';

const REQUEST = { appPassword: TEST_PASSWORD };
const OTHER_PASSWORD = 'another password';

async function addData(
  context,
  { entries = [{}], perUsd = 1 / 3, files = { key: Uint8Array.of(1) } } = {},
) {
  const { database } = context;
  const account = await createAccount(context, { isManual: true, openingBalanceMinor: 500 });
  const { id: categoryId } = await createCategory(context);
  await createRule(context, { value: 'kaufhaus', categoryId });
  await importEntries(context, account, [...entries, {}]);
  const [deleted, split] = (await listAllTransactions(context)).reverse();
  await deleteTransactions(database, [deleted.id]);
  await saveSplitLines(database, split.id, [
    { amountMinor: split.amountMinor - 1, categoryId, note: '' },
    { amountMinor: 1, categoryId: null, note: '[1]' },
  ]);
  await database.execute("REPLACE INTO rate_overrides VALUES ('CHF', ?, '2027-03-18')", [perUsd]);
  for (const [name, content] of Object.entries(files)) {
    await getEncryptedFileStore(context).put(name, content);
  }
  return context;
}

/** Reads the schema, all rows and all files without the backup's own code. */
async function readVault(appContext) {
  const context = getUnlockedContext(appContext);
  const schema = await context.database.execute(
    'SELECT type, name, sql FROM sqlite_schema ORDER BY name',
  );
  const tables = {};
  for (const { name } of schema.filter(({ type }) => type === 'table')) {
    tables[name] = await context.database.execute(`SELECT * FROM ${name}`);
  }
  tables.settings = tables.settings.filter(
    ({ name }) => !['fileKey', 'lastBackupAt'].includes(name),
  );
  const files = {};
  for (const name of await getEncryptedFileStore(context).list()) {
    files[name] = await getEncryptedFileStore(context).get(name);
  }
  return { schema, tables, files };
}

async function createOpenedBackup(context, options) {
  return openBackup(
    context,
    await createBackup(context, { ...REQUEST, ...options }),
    TEST_PASSWORD,
  );
}

/** Returns a vault with other content than the backup's, whose nth statement from now can fail. */
async function createTarget() {
  const { databaseDriver } = createTestServices();
  let remainingCount = Infinity;
  async function open(key, slot) {
    const connection = await databaseDriver.open(key, slot);
    return {
      ...connection,
      execute: (sql, parameters) =>
        remainingCount-- === 0
          ? Promise.reject(new Error('disk I/O error'))
          : connection.execute(sql, parameters),
    };
  }
  const context = await createTestContext({ databaseDriver: { ...databaseDriver, open } });
  await addData(context, {
    entries: [{ amountMinor: 7 }],
    files: { key: Uint8Array.of(2), other: Uint8Array.of(3) },
  });
  return { context, failStatement: index => (remainingCount = index) };
}

let source;
let backup;

beforeAll(async () => {
  source = await addData(await createTestContext(), {
    files: { key: Uint8Array.of(1), added: Uint8Array.of(4) },
  });
  backup = await createOpenedBackup(source);
});

describe('backup followed by restore', () => {
  const arbitraryData = fc.record({
    entries: fc.array(
      fc.record({
        amountMinor: fc.integer(),
        purpose: fc.oneof(fc.json(), fc.string({ unit: 'grapheme' })),
      }),
      { minLength: 1 },
    ),
    perUsd: fc.double({ min: 1e-6, max: 1e6, noNaN: true }),
    files: fc.dictionary(fc.stringMatching(/^file-[a-z]{1,8}$/), fc.uint8Array()),
  });

  it('returns every table and file', () =>
    fc.assert(
      fc.asyncProperty(arbitraryData, async data => {
        const original = await addData(await createTestContext(), data);
        const target = createAppContext(createTestServices());

        await restoreIntoNewVault(target, await createOpenedBackup(original), TEST_PASSWORD);

        expect(await readVault(target)).toEqual(await readVault(original));
      }),
      { seed: 5, numRuns: 8 },
    ));

  it('returns a connected bank with its history, orders and statements', async () => {
    const { context, sendNewOrder } = await createPaymentContext({ historyDayCount: 400 });
    await sendNewOrder();
    await syncStatements(context);
    const { context: target } = await createTarget();

    await restoreIntoOpenVault(target, await createOpenedBackup(context));

    expect(await readVault(target)).toEqual(await readVault(context));
  });

  it('migrates a backup of an older schema', async () => {
    const table = {
      name: 'account_groups',
      columnNames: ['id', 'name', 'sort_index'],
      rowCount: 1,
      pages: [deflateSync(Buffer.from('[["1","Club",0]]'))],
    };
    const { context } = await createTarget();

    await restoreIntoOpenVault(context, { ...backup, schemaVersion: 3, tables: [table] });

    expect(await readVault(context)).toMatchObject({
      schema: (await readVault(source)).schema,
      tables: { account_groups: [{ name: 'Club' }], transactions: [] },
    });
  });

  it('refuses to send a restored draft without a warning', async () => {
    const { context, createDraft } = await createPaymentContext();
    const orderId = await createDraft();

    await restoreIntoOpenVault(context, await createOpenedBackup(context));

    await expect(
      submitOrder(context, orderId, { confirmPayees: acceptPayees }),
    ).rejects.toMatchObject({ code: 'payments.restoreUnconfirmed' });
  });

  it('leaves out the statements on request', async () => {
    const { context } = await createPaymentContext();
    await syncStatements(context);

    await restoreIntoOpenVault(
      context,
      await createOpenedBackup(context, { omitsStatements: true }),
    );

    expect(await listStatements(context.database)).toEqual([]);
    expect(await getEncryptedFileStore(context).list()).toEqual([]);
  });

  it('replaces a locked vault, which then opens with the new password', async () => {
    const { context } = await createTarget();
    await context.session.closeVault();

    await restoreIntoNewVault(context, backup, OTHER_PASSWORD);
    await context.session.closeVault();
    await openVaultWithPassword(context, OTHER_PASSWORD);

    expect(await readVault(context)).toEqual(await readVault(source));
  });
});

describe('a failed restore', () => {
  it('changes nothing, whichever statement fails', async () => {
    const { context, failStatement } = await createTarget();
    const expected = await readVault(context);
    const tryRestore = () =>
      restoreIntoOpenVault(context, backup).then(
        () => true,
        () => false,
      );

    let statementIndex = 0;
    failStatement(statementIndex);
    while (!(await tryRestore())) {
      expect(await readVault(context)).toEqual(expected);
      failStatement(++statementIndex);
    }

    expect(statementIndex).toBeGreaterThan(50);
  });

  it('leaves a locked vault intact if a file cannot be written', async () => {
    const { context } = await createTarget();
    const expected = await readVault(context);
    await context.session.closeVault();
    const { put } = context.fileStore;
    jest
      .spyOn(context.fileStore, 'put')
      .mockImplementationOnce(put)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(restoreIntoNewVault(context, backup, OTHER_PASSWORD)).rejects.toThrow('ENOSPC');

    await openVaultWithPassword(context, TEST_PASSWORD);
    expect(await readVault(context)).toEqual(expected);
  });

  it('leaves a fresh install without a vault', async () => {
    const context = createAppContext(createTestServices());
    const tables = backup.tables.filter(table => table.name !== 'accounts');

    await expect(
      restoreIntoNewVault(context, { ...backup, tables }, TEST_PASSWORD),
    ).rejects.toThrow('FOREIGN KEY');

    expect(await hasVault(context)).toBe(false);
  });
});
